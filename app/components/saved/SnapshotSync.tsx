import {useEffect, useState} from 'react';
import {useQueries, type UseQueryResult} from '@tanstack/react-query';
import {millisecondsInHour} from 'date-fns/constants';
import type {Resource} from '../../common/resource';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {
  selectSavedResourceIds,
  snapshotRefreshed,
} from '../../redux/savedSlice';
import {useApiClient} from '../../services/api/useApiClient';
import {buildResourceQuery} from '../resource/resourceQuery';

/** Leaves the network to the first search. */
const START_DELAY_MS = 5_000;

function selectLoadedResources(
  results: UseQueryResult<Resource | null>[],
): Resource[] {
  return results.flatMap(({data}) => data ?? []);
}

/** Keeps the saved snapshots current, so that they are right when the device goes offline. */
export function SnapshotSync() {
  const api = useApiClient();
  const dispatch = useAppDispatch();
  const resourceIds = useAppSelector(selectSavedResourceIds);
  const [isStarted, setIsStarted] = useState(false);
  const resources = useQueries({
    queries: resourceIds.map(resourceId => ({
      ...buildResourceQuery(api, resourceId),
      enabled: isStarted,
      staleTime: millisecondsInHour,
    })),
    combine: selectLoadedResources,
  });

  useEffect(() => {
    const timer = setTimeout(() => setIsStarted(true), START_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    resources.forEach(resource => dispatch(snapshotRefreshed(resource)));
  }, [dispatch, resources]);

  return null;
}
