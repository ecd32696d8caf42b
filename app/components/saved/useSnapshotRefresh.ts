import {useIsFocused} from '@react-navigation/native';
import {useQueries} from '@tanstack/react-query';
import {useAppSelector} from '../../redux/hooks';
import {selectSavedResourceIds} from '../../redux/savedSlice';
import {hasQueryFailed} from '../../services/api/hasQueryFailed';
import {useApiClient} from '../../services/api/useApiClient';
import {useIsOnline} from '../../services/useIsOnline';
import {buildResourceQuery} from '../resource/resourceQuery';

/** Fetches every saved resource each time the screen gains focus. `SnapshotSync` stores the replies. */
export function useSnapshotRefresh() {
  const api = useApiClient();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const resourceIds = useAppSelector(selectSavedResourceIds);
  const results = useQueries({
    queries: resourceIds.map(resourceId => ({
      ...buildResourceQuery(api, resourceId),
      enabled: isFocused,
    })),
  });
  return {
    isOffline: !isOnline || results.some(hasQueryFailed),
    // An offline refetch would not settle until the connection returns.
    refreshSnapshots: () =>
      Promise.all(isOnline ? results.map(({refetch}) => refetch()) : []),
  };
}
