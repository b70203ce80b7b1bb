import {createSlice} from '@reduxjs/toolkit';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {},
  reducers: {
    setPreference(preferences, {payload: {key, value}}) {
      preferences[key] = value;
    },
  },
});

export const {setPreference} = preferencesSlice.actions;
