import {useState} from 'react';
import {View} from 'react-native';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {AppText} from '../../app/ui/AppText';
import {Card} from '../../app/ui/Card';
import {adminApi} from '../api/adminApi';
import type {StoredResource} from '../api/adminTypes';
import {DIRECTORY_KEY} from '../api/queryClient';
import {Heading} from '../ui/Heading';
import {PagedList} from '../ui/PagedList';
import {QueryView} from '../ui/QueryView';
import {RevisionCard} from './RevisionCard';

type Props = {stored: StoredResource};

export function History({stored}: Props) {
  const {resource, correctedFields} = stored;
  const [page, setPage] = useState(1);
  const query = useQuery({
    queryKey: [DIRECTORY_KEY, 'revisions', resource.id, page],
    queryFn: () => adminApi.getRevisions(resource.id, page),
    placeholderData: keepPreviousData,
  });
  return (
    <>
      <View>
        <Heading level={2}>History</Heading>
        {resource.source && correctedFields.length > 0 && (
          <AppText variant="detail" color="textSecondary">
            Imports leave the fields that a moderator changed as they are.
          </AppText>
        )}
      </View>
      <QueryView query={query} subject="the history">
        {({items, hasNextPage}) => (
          <PagedList
            page={page}
            hasNextPage={hasNextPage}
            onPageChange={setPage}>
            {items.map(revision => (
              <RevisionCard
                key={revision.id}
                revision={revision}
                stored={stored}
              />
            ))}
            {items.length === 0 && (
              <Card>
                <AppText color="textSecondary">
                  Nothing has changed since this listing was imported.
                </AppText>
              </Card>
            )}
          </PagedList>
        )}
      </QueryView>
    </>
  );
}
