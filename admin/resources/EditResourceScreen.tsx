import {useState} from 'react';
import {useQuery} from '@tanstack/react-query';
import {LoadingIndicator} from '../../app/ui/LoadingIndicator';
import {adminApi} from '../api/adminApi';
import type {ResourceEdit} from '../api/adminTypes';
import type {ScreenProps} from '../routes';
import {QueryView} from '../ui/QueryView';
import {ResourceEditor} from './ResourceEditor';

export function EditResourceScreen({route}: ScreenProps<'EditResource'>) {
  const {resourceId} = route.params;
  const [unsavedEdit, setUnsavedEdit] = useState<ResourceEdit>();
  const query = useQuery({
    queryKey: ['editedResource', resourceId],
    queryFn: () => adminApi.getResource(resourceId),
    // The version must stay the one that the form was filled from.
    staleTime: Infinity,
    gcTime: 0,
  });

  function reloadResource(edit: ResourceEdit) {
    setUnsavedEdit(edit);
    query.refetch();
  }

  return (
    <QueryView
      query={query}
      subject="this listing"
      placeholder={<LoadingIndicator />}>
      {({resource, version}) => (
        <ResourceEditor
          key={version}
          current={resource}
          initialEdit={unsavedEdit}
          saveEdit={edit =>
            adminApi.updateResource(resourceId, {...edit, version})
          }
          onReload={reloadResource}
        />
      )}
    </QueryView>
  );
}
