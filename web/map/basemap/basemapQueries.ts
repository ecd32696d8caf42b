import {keepPreviousData, useQuery} from '@tanstack/react-query';
import axios from 'axios';
import {roundCoordinate} from '../../../app/common/coordinates';
import {REQUEST_TIMEOUT_MS} from '../../../app/config/limits';
import type {components} from '../../../app/services/api/schema.generated';
import {getVisibleBounds, type Viewport} from '../viewport';

export type Archive = components['schemas']['Basemap'];
export type Locality = components['schemas']['Locality'];

const NO_ARCHIVE: Archive = {isAvailable: false};

const http = axios.create({timeout: REQUEST_TIMEOUT_MS});

/** The server's tile archive. Undefined while the first request runs; an unreachable server counts as having none. */
export function useArchive(): Archive | undefined {
  const {data, isLoading} = useQuery({
    queryKey: ['basemap'],
    queryFn: async () => (await http.get<Archive>('/basemap')).data,
    staleTime: Infinity,
  });
  return isLoading ? undefined : (data ?? NO_ARCHIVE);
}

/** The largest towns in `viewport`. */
export function useLocalities(
  viewport: Viewport,
  isEnabled: boolean,
): Locality[] | undefined {
  const bbox = getVisibleBounds(viewport).map(roundCoordinate).join(',');
  return useQuery({
    queryKey: ['localities', bbox],
    queryFn: async ({signal}) =>
      (
        await http.get<Locality[]>('/geocode/localities', {
          params: {bbox},
          signal,
        })
      ).data,
    enabled: isEnabled,
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  }).data;
}
