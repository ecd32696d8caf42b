import {createSelector} from '@reduxjs/toolkit';
import {exceedsSearchLimit} from '../common/search/region';
import {isInUnitedStates} from '../common/search/usBounds';
import type {SearchState} from './searchState';

type State = {search: SearchState};

export type SearchBlocker = 'locating' | 'zoomedOut' | 'noSearch' | 'outsideUs';

export function selectFilters(state: State) {
  return state.search.filters;
}

const selectIsOutsideUs = createSelector(
  (state: State) => state.search.search?.center,
  center => center !== undefined && !isInUnitedStates(center),
);

/** The reason why no search request may be sent. Undefined when one may. */
export function selectSearchBlocker(state: State): SearchBlocker | undefined {
  const {search, pendingRequest, visibleRegion} = state.search;
  if (!search) {
    return pendingRequest?.kind === 'location' ? 'locating' : 'noSearch';
  }
  if (exceedsSearchLimit(visibleRegion)) {
    return 'zoomedOut';
  }
  return selectIsOutsideUs(state) ? 'outsideUs' : undefined;
}

/** True while the search text could not be geocoded because the server is out of reach. */
export function selectHasGeocodeFailed(state: State): boolean {
  return state.search.notice?.kind === 'geocodeFailed';
}

export function selectHasLocationFailed(state: State): boolean {
  return state.search.notice?.kind === 'location';
}

/** True when only a typed address can start the first search. */
export function selectNeedsSearchText(state: State): boolean {
  return selectHasLocationFailed(state) && !state.search.search;
}
