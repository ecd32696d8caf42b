import {useQuery} from '@tanstack/react-query';
import {useAppSelector} from '../../redux/hooks';
import {selectSavedResource} from '../../redux/savedSlice';
import {isNotFoundError} from '../../services/api/apiErrors';
import {useApiClient} from '../../services/api/useApiClient';
import {useIsOnline} from '../../services/useIsOnline';
import {buildResourceQuery, isConnectionFailure} from './resourceQuery';

export type ResourceResult = ReturnType<typeof useResource>;

/** The server's copy of a resource or, until it arrives, the saved snapshot. */
export function useResource(resourceId: string) {
  const {data, error, refetch} = useQuery(
    buildResourceQuery(useApiClient(), resourceId),
  );
  const snapshot = useAppSelector(
    state => selectSavedResource(state, resourceId)?.snapshot,
  );
  const isOnline = useIsOnline();
  return {
    resource: data ?? snapshot,
    isNotFound: isNotFoundError(error),
    isOffline: !isOnline || isConnectionFailure(error),
    refetch,
  };
}
