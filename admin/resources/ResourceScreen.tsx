import {useQuery} from '@tanstack/react-query';
import {buildResourceUrl} from '../../app/common/links';
import {useDeviceServices} from '../../app/services/device/useDeviceServices';
import {TextButton} from '../../app/ui/TextButton';
import {adminApi} from '../api/adminApi';
import {DIRECTORY_KEY} from '../api/queryClient';
import type {ScreenProps} from '../routes';
import {Columns} from '../ui/Columns';
import {Page} from '../ui/Page';
import {QueryView} from '../ui/QueryView';
import {FieldListCard} from './FieldListCard';
import {History} from './History';
import {LocationCard} from './LocationCard';
import {ResourceHeader} from './ResourceHeader';

export function ResourceScreen({route}: ScreenProps<'Resource'>) {
  const {resourceId} = route.params;
  const {links, websiteUrl} = useDeviceServices();
  const query = useQuery({
    queryKey: [DIRECTORY_KEY, 'resource', resourceId],
    queryFn: () => adminApi.getResource(resourceId),
  });
  return (
    <Page>
      <QueryView query={query} subject="this listing">
        {stored => (
          <>
            <ResourceHeader stored={stored} />
            <Columns
              side={
                <LocationCard resource={stored.resource}>
                  <TextButton
                    icon="open-outline"
                    label="Public page"
                    onPress={() =>
                      links.openWebsite(
                        buildResourceUrl(websiteUrl, resourceId),
                      )
                    }
                  />
                </LocationCard>
              }>
              <FieldListCard title="Details" fields={stored.resource} />
            </Columns>
            <History stored={stored} />
          </>
        )}
      </QueryView>
    </Page>
  );
}
