import {createSlice} from '@reduxjs/toolkit';

export const syncSlice = createSlice({
  name: 'sync',
  initialState: {
    isConnected: true,
    isServerReachable: true,
    isFirstSync: true,
    progress: null,
    lastSyncAt: null,
    // The upload in progress: {recordId, progress}.
    upload: null,
    // Set after the data of a removed member was erased: {clinicName, unsentCount}.
    removal: null,
  },
  reducers: {
    updateSyncState(state, {payload}) {
      Object.assign(state, payload);
    },
  },
});

export const {updateSyncState} = syncSlice.actions;
