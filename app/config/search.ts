import type {Region} from '../common/coordinates';

// A span is the length of the map's shorter side.
export const DEFAULT_SPAN_KM = 5;
export const MAX_SEARCH_SPAN_KM = 150;
export const STATE_SPAN_KM = 500;

/** The server refuses a side over 600 km. The margin absorbs rounding. */
export const MAX_BBOX_SIDE_KM = 595;

export const CONTINENTAL_US_REGION: Region = {
  lat: 38,
  lng: -96,
  latDelta: 26,
  lngDelta: 61,
};

/** Fraction of the view by which the map must move before "Search this area" appears. */
export const VIEW_CHANGE_THRESHOLD = 0.3;

/** The server's limit on one reply. */
export const MAX_RESULT_COUNT = 500;
export const MAX_UNCLUSTERED_COUNT = 200;
export const OPENS_NEXT_COUNT = 3;

export const OPEN_NOW_REFRESH_INTERVAL_MS = 5 * 60_000;
export const SEARCH_CACHE_DURATION_MS = 60_000;

export const COMPLETION_DELAY_MS = 200;
export const MIN_COMPLETION_TEXT_LENGTH = 2;

/** The server's limit on a geocoding query. */
export const MAX_SEARCH_TEXT_LENGTH = 200;
