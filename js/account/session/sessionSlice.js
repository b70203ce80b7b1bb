import {createSelector, createSlice} from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  // status is signedOut, signedIn or expired. An expired session keeps its account and its data.
  initialState: {status: 'signedOut', account: null},
  reducers: {
    setSession: (state, {payload: {status, account}}) => ({status, account}),
  },
});

export const {setSession} = sessionSlice.actions;

export const selectSession = createSelector([(state) => state.session], ({status, account}) => {
  const membership = account?.membership ?? null;
  return {
    status,
    account,
    user: account?.user ?? null,
    member: membership && {
      id: membership.id,
      state: membership.state,
      role: membership.role,
      pushOptIn: membership.pushOptIn,
      displayName: account.user.displayName,
    },
    clinic: membership?.clinic ?? null,
    isActive: status === 'signedIn' && membership?.state === 'active',
    isAdmin: membership?.role === 'admin',
    isLab: membership?.clinic.kind === 'lab',
  };
});
