import {
  roundCoordinate,
  type Coordinates,
  type Region,
} from '../common/coordinates';
import type {Filters} from '../common/search/filters';
import {
  buildRegion,
  getRegionCenter,
  isNearCenter,
  type Size,
} from '../common/search/region';
import {CONTINENTAL_US_REGION, DEFAULT_SPAN_KM} from '../config/search';
import type {LocationPermission} from '../services/device/deviceServices';

type SearchCenter = Coordinates & {
  source: 'userLocation' | 'geocode' | 'mapCenter' | 'lastCenter';
  /** The name of the geocoded locality or address. */
  label?: string;
};

/** `id` differs for each search, so that repeating one asks the server again. */
type Search = {id: number; center: SearchCenter; region: Region};

export type LocationFailure = Exclude<LocationPermission, 'granted'>;

/** The outcome of the last location or geocoding request, when the user needs to know it. */
type SearchNotice =
  | {kind: 'location'; failure: LocationFailure}
  | {kind: 'geocodeFailed'}
  | {kind: 'notFound' | 'approximate' | 'state'; label?: string};

export type PendingRequest = {id: string; kind: 'location' | 'geocode'};

export type Selection = {resourceId: string; source: 'map' | 'list'};

export type SearchState = {
  text: string;
  filters: Filters;
  search?: Search;
  /** The only request whose reply may still move the map. */
  pendingRequest?: PendingRequest;
  notice?: SearchNotice;
  selection?: Selection;
  userLocation?: Coordinates;
  /** False until the Map screen is first shown, and again after the data is cleared. */
  hasOpenedMap: boolean;
  /** The region that the map was last asked to show. */
  cameraRegion: Region;
  visibleRegion: Region;
  mapSize?: Size;
  /** The only part of this state that is stored on the device. */
  lastCenter?: Coordinates;
};

export const initialSearchState: SearchState = {
  text: '',
  filters: {categories: []},
  hasOpenedMap: false,
  cameraRegion: CONTINENTAL_US_REGION,
  visibleRegion: CONTINENTAL_US_REGION,
};

// The functions below are steps of the slice's reducers, and mutate its draft.

/** Also sets `visibleRegion`, so that nothing waits for the map library to load or to report. */
export function moveCamera(state: SearchState, region: Region): void {
  state.cameraRegion = region;
  state.visibleRegion = region;
}

export function centerCamera(
  state: SearchState,
  center: Coordinates,
  spanKm = DEFAULT_SPAN_KM,
): void {
  moveCamera(state, buildRegion(center, spanKm, state.mapSize));
}

function startSearch(state: SearchState, center: SearchCenter): void {
  state.search = {
    id: (state.search?.id ?? 0) + 1,
    center,
    region: state.visibleRegion,
  };
  state.lastCenter = {
    lat: roundCoordinate(center.lat),
    lng: roundCoordinate(center.lng),
  };
  state.pendingRequest = undefined;
  state.notice = undefined;
  state.selection = undefined;
}

export function searchAround(
  state: SearchState,
  center: SearchCenter,
  spanKm?: number,
): void {
  centerCamera(state, center, spanKm);
  startSearch(state, center);
}

/** Distances stay measured from the previous center while that is near the middle of the map. */
export function searchVisibleRegion(state: SearchState): void {
  const {search, visibleRegion} = state;
  if (search && isNearCenter(visibleRegion, search.center)) {
    startSearch(state, search.center);
  } else {
    startSearch(state, {
      ...getRegionCenter(visibleRegion),
      source: 'mapCenter',
    });
    state.text = '';
  }
}
