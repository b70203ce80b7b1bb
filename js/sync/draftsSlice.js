import {createSlice} from '@reduxjs/toolkit';

/** Unsaved form values by form key, each with the base record that it was typed on. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {},
  reducers: {
    setDraft(drafts, {payload: {key, values, base}}) {
      drafts[key] = {values, base};
    },
    deleteDraft(drafts, {payload: key}) {
      delete drafts[key];
    },
  },
});

export const {setDraft, deleteDraft} = draftsSlice.actions;
