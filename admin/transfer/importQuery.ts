import {queryOptions} from '@tanstack/react-query';
import {adminApi} from '../api/adminApi';
import type {ImportJob} from '../api/adminTypes';
import {DIRECTORY_KEY, queryClient} from '../api/queryClient';

const POLL_INTERVAL_MS = 700;

export function isJobRunning(job: ImportJob | undefined): boolean {
  return job?.state === 'checking' || job?.state === 'importing';
}

export const importQuery = queryOptions({
  queryKey: [DIRECTORY_KEY, 'import'],
  queryFn: adminApi.getLatestImport,
  refetchInterval: ({state}) =>
    isJobRunning(state.data?.job) && POLL_INTERVAL_MS,
});

export function refreshImport(): Promise<void> {
  return queryClient.invalidateQueries({queryKey: importQuery.queryKey});
}
