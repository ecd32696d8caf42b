import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Resource} from '../common/resource';
import type {StatusScope} from '../common/schedule/statusFormat';

/** The list that a handout is picked from. It is not a route parameter, because those appear in the page URL. */
export type HandoutSource = {resources?: Resource[]; scope?: StatusScope};

const initialState: HandoutSource = {};

export const handoutSlice = createSlice({
  name: 'handout',
  initialState,
  reducers: {
    handoutOpened: (_state, {payload}: PayloadAction<HandoutSource>) => payload,
  },
});

export const {handoutOpened} = handoutSlice.actions;
