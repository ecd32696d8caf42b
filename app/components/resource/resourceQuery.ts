import {queryOptions} from '@tanstack/react-query';
import {RECOVERY_INTERVAL_MS} from '../../config/limits';
import type {ApiClient} from '../../services/api/apiClient';
import {isNotFoundError} from '../../services/api/apiErrors';

/** A 404 is an answer. Any other failure means that the server is out of reach. */
export function isConnectionFailure(error: unknown): boolean {
  return error !== null && !isNotFoundError(error);
}

export function buildResourceQuery(api: ApiClient, resourceId: string) {
  return queryOptions({
    queryKey: ['resource', resourceId],
    queryFn: ({signal}) => api.getResource(resourceId, signal),
    refetchInterval: ({state}) =>
      isConnectionFailure(state.error) && RECOVERY_INTERVAL_MS,
  });
}
