import {useQuery} from '@tanstack/react-query';
import {useAppSelector} from '../../redux/hooks';
import {selectSavedResource} from '../../redux/savedSlice';
import {hasQueryFailed} from '../../services/api/hasQueryFailed';
import {useApiClient} from '../../services/api/useApiClient';
import {useIsOnline} from '../../services/useIsOnline';
import {buildResourceQuery} from './resourceQuery';

export type ResourceResult = ReturnType<typeof useResource>;

/** The server's copy of a resource or, until it arrives, the saved snapshot. */
export function useResource(resourceId: string) {
  const query = useQuery(buildResourceQuery(useApiClient(), resourceId));
  const snapshot = useAppSelector(
    state => selectSavedResource(state, resourceId)?.snapshot,
  );
  const isOnline = useIsOnline();
  return {
    resource: query.data ?? snapshot,
    isNotFound: query.data === null,
    isOffline: !isOnline || hasQueryFailed(query),
    refetch: query.refetch,
  };
}
