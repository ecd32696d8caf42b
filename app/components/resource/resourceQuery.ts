import {queryOptions} from '@tanstack/react-query';
import {RECOVERY_INTERVAL_MS} from '../../config/limits';
import type {ApiClient} from '../../services/api/apiClient';
import {isNotFoundError} from '../../services/api/apiErrors';

/** A 404 is an answer, and gives null. A failure therefore means that the server is out of reach. */
export function buildResourceQuery(api: ApiClient, resourceId: string) {
  return queryOptions({
    queryKey: ['resource', resourceId],
    queryFn: ({signal}) =>
      api
        .getResource(resourceId, signal)
        .catch(error =>
          isNotFoundError(error) ? null : Promise.reject(error),
        ),
    refetchInterval: ({state}) =>
      state.status === 'error' && RECOVERY_INTERVAL_MS,
  });
}
