import {useMemo, type PropsWithChildren} from 'react';
import {
  filterBySchedule,
  hasAnyFilter,
  hasScheduleFilter,
} from '../../common/search/filters';
import {
  listOpeningNext,
  listWithUnknownHours,
} from '../../common/search/resultLists';
import {useAppSelector} from '../../redux/hooks';
import {selectFilters, selectSearchBlocker} from '../../redux/searchSelectors';
import {useCurrentDate} from '../../services/useCurrentDate';
import {useCurrentTime} from '../../services/useCurrentTime';
import {useResourceSearch} from './useResourceSearch';
import {SearchResultsContext, type SearchStatus} from './useSearchResults';

/** Runs the current search once for the map and the list, which a wide layout renders in separate trees. */
export function SearchProvider({children}: PropsWithChildren) {
  const timeMs = useCurrentTime();
  const filters = useAppSelector(selectFilters);
  const blocker = useAppSelector(selectSearchBlocker);
  const {categories, language, date} = filters;
  const today = useCurrentDate();

  const filtered = useResourceSearch(filters);
  const matches = useMemo(
    () => filterBySchedule(filtered.resources, filters, timeMs),
    [filtered.resources, filters, timeMs],
  );

  const hasNoMatch = matches.length === 0 && !filtered.isLoading;
  const needsUnscheduled =
    hasScheduleFilter(filters) && (hasNoMatch || date !== undefined);
  const unscheduled = useResourceSearch(
    {categories, language},
    needsUnscheduled && !filtered.isOffline,
  );
  const hasUnscheduled =
    needsUnscheduled &&
    [filtered, unscheduled].every(
      ({isLoading, isOffline}) => !isLoading && !isOffline,
    );

  const lists = useMemo(() => {
    const candidates = hasUnscheduled ? unscheduled.resources : [];
    // A resource that has opened since the filtered reply is only among the candidates.
    const resources =
      matches.length > 0
        ? matches
        : filterBySchedule(candidates, filters, timeMs);
    const isEmpty = resources.length === 0;
    // What opens next from now says nothing about a later day.
    const isAboutToday = (filters.date ?? today) === today;
    return {
      resources,
      openingNext:
        isEmpty && isAboutToday
          ? listOpeningNext(candidates, filters.categories, timeMs)
          : [],
      withUnknownHours:
        isEmpty || filters.date
          ? listWithUnknownHours(candidates, filters.categories)
          : [],
    };
  }, [filters, hasUnscheduled, matches, timeMs, today, unscheduled.resources]);

  function getStatus(): SearchStatus {
    if (filtered.isOffline) {
      return 'offline';
    }
    if (blocker) {
      return blocker;
    }
    if (filtered.isLoading || (hasNoMatch && unscheduled.isLoading)) {
      return 'loading';
    }
    if (lists.resources.length > 0) {
      return 'found';
    }
    if (lists.openingNext.length > 0 || lists.withUnknownHours.length > 0) {
      return 'nothingOpen';
    }
    return hasAnyFilter(filters) ? 'noMatches' : 'noResults';
  }

  const {isTruncated, refetch} = filtered;
  return (
    <SearchResultsContext
      value={{...lists, status: getStatus(), isTruncated, refetch}}>
      {children}
    </SearchResultsContext>
  );
}
