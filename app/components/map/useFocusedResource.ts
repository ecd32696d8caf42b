import {useQuery} from '@tanstack/react-query';
import type {Resource} from '../../common/resource';
import {useAppSelector} from '../../redux/hooks';
import {selectSavedResource} from '../../redux/savedSlice';
import {useApiClient} from '../../services/api/useApiClient';
import {buildResourceQuery} from '../resource/resourceQuery';

/** The copy that the open screen has loaded. Undefined for a closed resource, which is never pinned. */
export function useFocusedResource(resourceId = ''): Resource | undefined {
  const {data} = useQuery({
    ...buildResourceQuery(useApiClient(), resourceId),
    enabled: false,
  });
  const snapshot = useAppSelector(
    state => selectSavedResource(state, resourceId)?.snapshot,
  );
  const resource = data ?? snapshot;
  return resource?.status === 'active' ? resource : undefined;
}
