import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Coordinates, Region} from '../common/coordinates';
import type {Category, Resource} from '../common/resource';
import {isApproximateMatch} from '../common/search/approximateMatch';
import {
  containsPosition,
  exceedsSearchLimit,
  getSpanKm,
  hasLeftRegion,
  type Size,
} from '../common/search/region';
import {STATE_SPAN_KM} from '../config/search';
import type {GeocodeResult} from '../services/api/apiTypes';
import type {RecordData} from '../services/storage/recordFormat';
import type {PersistedCollection} from './persistedCollection';
import {
  centerCamera,
  initialSearchState,
  moveCamera,
  searchAround,
  searchVisibleRegion,
  type LocationFailure,
  type PendingRequest,
  type SearchState,
  type Selection,
} from './searchState';

export const searchSlice = createSlice({
  name: 'search',
  initialState: initialSearchState,
  reducers: {
    lastCenterRestored(state, {payload}: PayloadAction<Coordinates>) {
      state.lastCenter = payload;
    },
    mapOpened(state) {
      state.hasOpenedMap = true;
      if (state.lastCenter) {
        centerCamera(state, state.lastCenter);
      }
    },
    mapResized(state, {payload}: PayloadAction<Size>) {
      const isFirstLayout = !state.mapSize;
      state.mapSize = payload;
      // A search that started before the first layout assumed a square map.
      if (isFirstLayout && state.search) {
        centerCamera(
          state,
          state.search.center,
          getSpanKm(state.search.region),
        );
        state.search.region = state.visibleRegion;
      }
    },
    visibleRegionChanged(state, {payload: region}: PayloadAction<Region>) {
      const {search, hasOpenedMap, pendingRequest} = state;
      const hasZoomedIn =
        exceedsSearchLimit(state.visibleRegion) && !exceedsSearchLimit(region);
      const isUnsearched = !search || hasLeftRegion(region, search.region);
      state.visibleRegion = region;
      // "Zoom in to see food sites" promises results with no further press.
      if (hasZoomedIn && isUnsearched && hasOpenedMap && !pendingRequest) {
        searchVisibleRegion(state);
      }
    },
    cameraMoved(state, {payload}: PayloadAction<Region>) {
      moveCamera(state, payload);
    },
    resourceFocused(state, {payload: resource}: PayloadAction<Resource>) {
      const {visibleRegion} = state;
      state.selection = {resourceId: resource.id, source: 'list'};
      if (
        exceedsSearchLimit(visibleRegion) ||
        !containsPosition(visibleRegion, resource)
      ) {
        centerCamera(state, resource);
      }
    },
    selectionChanged(state, {payload}: PayloadAction<Selection | undefined>) {
      state.selection = payload;
    },

    visibleRegionSearched: searchVisibleRegion,
    searchWidened(state, {payload: spanKm}: PayloadAction<number>) {
      if (state.search) {
        searchAround(state, state.search.center, spanKm);
      }
    },
    textChanged(state, {payload}: PayloadAction<string>) {
      state.text = payload;
      if (state.pendingRequest?.kind === 'geocode') {
        state.pendingRequest = undefined;
      }
      if (state.notice?.kind !== 'location') {
        state.notice = undefined;
      }
    },
    requestStarted(state, {payload}: PayloadAction<PendingRequest>) {
      state.pendingRequest = payload;
      // The offline banner stays until a repeated request succeeds.
      if (state.notice?.kind !== 'geocodeFailed') {
        state.notice = undefined;
      }
    },
    geocodeSucceeded(state, {payload}: PayloadAction<GeocodeResult>) {
      const {lat, lng, label, precision} = payload;
      if (precision === 'state') {
        centerCamera(state, payload, STATE_SPAN_KM);
        state.search = undefined;
        state.pendingRequest = undefined;
        state.notice = {kind: 'state', label};
      } else {
        searchAround(state, {lat, lng, label, source: 'geocode'});
        if (isApproximateMatch(state.text, payload)) {
          state.notice = {kind: 'approximate', label};
        }
      }
      // The label shows which of several towns of one name was found.
      state.text = label;
    },
    geocodeFailed(state, {payload}: PayloadAction<{isNotFound: boolean}>) {
      state.pendingRequest = undefined;
      state.notice = {kind: payload.isNotFound ? 'notFound' : 'geocodeFailed'};
    },
    locationFound(state, {payload}: PayloadAction<Coordinates>) {
      state.userLocation = payload;
      searchAround(state, {...payload, source: 'userLocation'});
    },
    locationFailed(state, {payload: failure}: PayloadAction<LocationFailure>) {
      if (!state.search && state.lastCenter) {
        searchAround(state, {...state.lastCenter, source: 'lastCenter'});
      }
      state.pendingRequest = undefined;
      state.userLocation = undefined;
      state.notice = {kind: 'location', failure};
    },
    noticeDismissed(state) {
      state.notice = undefined;
    },

    openNowToggled({filters}) {
      filters.isOpenNow = !filters.isOpenNow;
      filters.date = undefined;
    },
    dateSelected({filters}, {payload}: PayloadAction<string | undefined>) {
      filters.date = payload;
      filters.isOpenNow &&= payload === undefined;
    },
    categoryToggled({filters}, {payload}: PayloadAction<Category>) {
      filters.categories = filters.categories.includes(payload)
        ? filters.categories.filter(category => category !== payload)
        : [...filters.categories, payload];
    },
    languageSelected({filters}, {payload}: PayloadAction<string | undefined>) {
      filters.language = payload;
    },
    filtersCleared(state) {
      state.filters = initialSearchState.filters;
    },
  },
  selectors: {
    selectSearchCenter: (state): Coordinates | undefined =>
      state.search?.center ?? state.lastCenter,
  },
});

export const searchActions = searchSlice.actions;
export const {selectSearchCenter} = searchSlice.selectors;

function isCoordinates(data: RecordData): data is Coordinates {
  const {lat, lng} = data;
  return (
    typeof lat === 'number' &&
    typeof lng === 'number' &&
    Math.abs(lat) <= 90 &&
    Math.abs(lng) <= 180
  );
}

export const searchCollection: PersistedCollection<{search: SearchState}> = {
  name: 'search',
  selectRecords: ({search: {lastCenter}}) => ({
    ...(lastCenter && {lastCenter}),
  }),
  createRestoreAction: data =>
    isCoordinates(data) ? searchActions.lastCenterRestored(data) : undefined,
};
