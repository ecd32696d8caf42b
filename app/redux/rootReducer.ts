import {combineSlices, type Reducer} from '@reduxjs/toolkit';
import {handoutSlice} from './handoutSlice';
import {savedSlice} from './savedSlice';
import {searchSlice} from './searchSlice';
import {dataCleared, settingsSlice} from './settingsSlice';
import {suggestionsSlice} from './suggestionsSlice';

const combinedReducer = combineSlices(
  handoutSlice,
  savedSlice,
  searchSlice,
  settingsSlice,
  suggestionsSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;

export const rootReducer: Reducer<RootState> = (state, action) =>
  combinedReducer(dataCleared.match(action) ? undefined : state, action);
