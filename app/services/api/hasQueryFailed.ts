import type {UseQueryResult} from '@tanstack/react-query';

/** Unlike `isError`, stays true during each new attempt of a query that has no data. */
export function hasQueryFailed({
  isError,
  dataUpdatedAt,
  errorUpdateCount,
}: UseQueryResult): boolean {
  return isError || (dataUpdatedAt === 0 && errorUpdateCount > 0);
}
