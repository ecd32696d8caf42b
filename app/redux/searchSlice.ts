import {createSlice} from '@reduxjs/toolkit';
import type {Coordinates} from '../common/coordinates';
import type {PersistedCollection} from './persistedCollection';

type SearchState = {searchCenter?: Coordinates};
const initialState: SearchState = {};
export const searchSlice = createSlice({
  name: 'search',
  initialState,
  reducers: {},
  selectors: {selectSearchCenter: state => state.searchCenter},
});
export const {selectSearchCenter} = searchSlice.selectors;
export const searchCollection: PersistedCollection<{search: SearchState}> = {
  name: 'search',
  selectRecords: () => ({}),
  createRestoreAction: () => undefined,
};
