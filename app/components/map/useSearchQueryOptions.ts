import {queryOptions, skipToken} from '@tanstack/react-query';
import {
  hasScheduleFilter,
  serializeFilters,
  type Filters,
} from '../../common/search/filters';
import {buildSearchBounds} from '../../common/search/region';
import {RECOVERY_INTERVAL_MS} from '../../config/limits';
import {SEARCH_CACHE_DURATION_MS} from '../../config/search';
import {useAppSelector} from '../../redux/hooks';
import {selectSearchBlocker} from '../../redux/searchSelectors';
import {useApiClient} from '../../services/api/useApiClient';
import {useDeviceServices} from '../../services/device/useDeviceServices';

/** The query for the current search with `filters`. */
export function useSearchQueryOptions(filters: Filters, isEnabled: boolean) {
  const api = useApiClient();
  const {clock} = useDeviceServices();
  const search = useAppSelector(state => state.search.search);
  const blocker = useAppSelector(selectSearchBlocker);
  const resourceQuery = search && {
    bbox: buildSearchBounds(search.region),
    center: search.center,
    filters: serializeFilters(filters),
  };
  return queryOptions({
    queryKey: ['search', search?.id, resourceQuery],
    queryFn: resourceQuery
      ? ({signal}) =>
          api.searchResources(resourceQuery, clock.getTime(), signal)
      : skipToken,
    enabled: isEnabled && !blocker,
    staleTime: SEARCH_CACHE_DURATION_MS,
    // A reply to a schedule filter holds only for the time of its request.
    gcTime: hasScheduleFilter(filters) ? 0 : SEARCH_CACHE_DURATION_MS,
    refetchInterval: ({state}) =>
      state.status === 'error' && RECOVERY_INTERVAL_MS,
  });
}
