import {useState} from 'react';
import {keepPreviousData, queryOptions, useQuery} from '@tanstack/react-query';
import {adminApi} from '../api/adminApi';
import type {QueueQuery} from '../api/adminTypes';
import {DIRECTORY_KEY} from '../api/queryClient';

export const FIRST_QUEUE_PAGE: QueueQuery = {filter: 'all', page: 1};
const REFRESH_INTERVAL_MS = 60_000;

export type Queue = ReturnType<typeof useQueue>;

export function buildQueueQuery(params: QueueQuery) {
  return queryOptions({
    queryKey: [DIRECTORY_KEY, 'queue', params],
    queryFn: () => adminApi.getQueue(params),
    placeholderData: keepPreviousData,
    refetchInterval: REFRESH_INTERVAL_MS,
    // A cached page could open a suggestion that is no longer pending.
    gcTime: 0,
  });
}

export function useQueue() {
  const [params, setParams] = useState(FIRST_QUEUE_PAGE);
  const query = useQuery(buildQueueQuery(params));
  const groups = query.isPlaceholderData ? undefined : query.data?.items;
  // Decisions have emptied the last page.
  if (groups?.length === 0 && params.page > 1) {
    setParams({...params, page: params.page - 1});
  }
  const serverIds = (groups ?? []).flatMap(group =>
    group.suggestions.map(({serverId}) => serverId),
  );
  return {params, setParams, query, serverIds};
}
