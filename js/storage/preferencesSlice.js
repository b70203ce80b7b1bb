import {createSlice} from '@reduxjs/toolkit';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {},
  reducers: {
    setPreference(preferences, {payload: {key, value}}) {
      if (value === null) {
        delete preferences[key];
      } else {
        preferences[key] = value;
      }
    },
  },
});

export const {setPreference} = preferencesSlice.actions;
