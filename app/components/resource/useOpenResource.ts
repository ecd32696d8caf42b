import {useCallback} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import type {Resource} from '../../common/resource';
import {useApiClient} from '../../services/api/useApiClient';
import {buildResourceQuery} from './resourceQuery';

/** Returns a stable function that opens Resource detail on the copy at hand, with no wait for the server. */
export function useOpenResource(): (resource: Resource) => void {
  const api = useApiClient();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return useCallback(
    resource => {
      queryClient.setQueryData(
        buildResourceQuery(api, resource.id).queryKey,
        cached => cached ?? resource,
      );
      navigation.navigate(
        'ResourceDetail',
        {resourceId: resource.id},
        {pop: true},
      );
    },
    [api, navigation, queryClient],
  );
}
