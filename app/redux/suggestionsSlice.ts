import {createSlice} from '@reduxjs/toolkit';
import type {PersistedCollection} from './persistedCollection';

export const suggestionsSlice = createSlice({
  name: 'suggestions',
  initialState: {},
  reducers: {},
  selectors: {selectDraftCount: (): number => 0},
});
export const {selectDraftCount} = suggestionsSlice.selectors;
export const suggestionsCollection: PersistedCollection<object> = {
  name: 'suggestions',
  selectRecords: () => ({}),
  createRestoreAction: () => undefined,
};
