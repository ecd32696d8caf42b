import {useMemo} from 'react';
import {createSelector} from '@reduxjs/toolkit';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {
  filterByCategoryAndLanguage,
  type Filters,
} from '../../common/search/filters';
import {containsPosition} from '../../common/search/region';
import {sortByDistance} from '../../common/search/resultLists';
import {MAX_RESULT_COUNT} from '../../config/search';
import {useAppSelector} from '../../redux/hooks';
import {selectSavedResources} from '../../redux/savedSlice';
import {selectHasGeocodeFailed} from '../../redux/searchSelectors';
import {selectSearchCenter} from '../../redux/searchSlice';
import {hasQueryFailed} from '../../services/api/hasQueryFailed';
import {useIsOnline} from '../../services/useIsOnline';
import {useSearchQueryOptions} from './useSearchQueryOptions';

const selectActiveSnapshots = createSelector(selectSavedResources, saved =>
  saved.map(({snapshot}) => snapshot).filter(({status}) => status === 'active'),
);

/**
 * The resources of the current search or, while offline, the saved ones, nearest first.
 * The caller applies the schedule filters again, because their result changes with the clock.
 */
export function useResourceSearch(filters: Filters, isEnabled = true) {
  const {categories, language} = filters;
  const region = useAppSelector(state => state.search.search?.region);
  const center = useAppSelector(selectSearchCenter);
  const snapshots = useAppSelector(selectActiveSnapshots);
  const hasGeocodeFailed = useAppSelector(selectHasGeocodeFailed);
  const isOnline = useIsOnline();
  const query = useQuery({
    ...useSearchQueryOptions(filters, isEnabled),
    // The previous results that still match stay on screen while the next ones load.
    placeholderData: keepPreviousData,
  });

  const hasReply = query.dataUpdatedAt > 0;
  const isOffline =
    !isOnline || hasGeocodeFailed || (query.isEnabled && hasQueryFailed(query));
  const reply = query.isEnabled ? query.data : undefined;

  const resources = useMemo(() => {
    const candidates = isOffline
      ? snapshots
      : (reply ?? []).filter(
          resource =>
            hasReply || (region && containsPosition(region, resource)),
        );
    const matches = filterByCategoryAndLanguage(candidates, {
      categories,
      language,
    });
    return center ? sortByDistance(matches, center) : matches;
  }, [
    categories,
    center,
    hasReply,
    isOffline,
    language,
    region,
    reply,
    snapshots,
  ]);

  return {
    resources,
    isOffline,
    isLoading: query.isEnabled && !hasReply && !isOffline,
    isTruncated: hasReply && !isOffline && reply?.length === MAX_RESULT_COUNT,
    /** Undefined when no request may be sent. */
    refetch: query.isEnabled && isOnline ? query.refetch : undefined,
  };
}
