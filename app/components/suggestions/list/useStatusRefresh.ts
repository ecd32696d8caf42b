import {useQuery} from '@tanstack/react-query';
import type {EditSuggestion} from '../../../common/suggestion';
import {RECOVERY_INTERVAL_MS} from '../../../config/limits';
import {useAppDispatch} from '../../../redux/hooks';
import {refreshStatuses} from '../../../redux/suggestionsReview';

/** Fetches the review results when the caller mounts. Only a pending suggestion can have a new one. */
export function useStatusRefresh(suggestions: readonly EditSuggestion[]) {
  const dispatch = useAppDispatch();
  const hasPending = suggestions.some(({state}) => state === 'pending');
  const {isError, refetch} = useQuery({
    queryKey: ['suggestionStatuses'],
    queryFn: ({signal}) => dispatch(refreshStatuses(signal)).then(() => null),
    enabled: hasPending,
    // With data present, the query keeps its error status during a retry.
    initialData: null,
    // A paused query would keep the pull-to-refresh spinner turning while offline.
    networkMode: 'offlineFirst',
    refetchInterval: ({state}) =>
      state.status === 'error' && RECOVERY_INTERVAL_MS,
  });
  return {hasFailed: hasPending && isError, refreshStates: () => refetch()};
}
