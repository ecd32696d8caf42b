import {
  MutationCache,
  QueryCache,
  QueryClient,
  queryOptions,
} from '@tanstack/react-query';
import {HttpStatusCode} from 'axios';
import {getErrorResponse} from '../../app/services/api/apiErrors';
import {adminApi} from './adminApi';

/** Its data is null while no one is logged in. */
export const sessionQuery = queryOptions({
  queryKey: ['session'],
  queryFn: () =>
    adminApi
      .getSession()
      .catch(error => (isUnauthorized(error) ? null : Promise.reject(error))),
  staleTime: Infinity,
});

export const queryClient: QueryClient = new QueryClient({
  queryCache: new QueryCache({onError: detectEndedSession}),
  mutationCache: new MutationCache({onError: detectEndedSession}),
  // An offline request fails at once, where the default would pause it with no sign.
  defaultOptions: {
    queries: {retry: false, networkMode: 'always'},
    mutations: {networkMode: 'always'},
  },
});

function isUnauthorized(error: unknown): boolean {
  return getErrorResponse(error)?.status === HttpStatusCode.Unauthorized;
}

function detectEndedSession(error: Error): void {
  if (isUnauthorized(error)) {
    queryClient.setQueryData(sessionQuery.queryKey, null);
  }
}

/** Starts the key of every query that a moderator's write can outdate. */
export const DIRECTORY_KEY = 'directory';

export function refreshDirectory(): Promise<void> {
  return queryClient.invalidateQueries({queryKey: [DIRECTORY_KEY]});
}
