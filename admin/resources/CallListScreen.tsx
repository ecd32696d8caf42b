import {useState} from 'react';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {adminApi} from '../api/adminApi';
import type {CallListQuery} from '../api/adminTypes';
import {getErrorCode} from '../api/errorMessages';
import {DIRECTORY_KEY} from '../api/queryClient';
import {CenteredState} from '../ui/CenteredState';
import {ChipGroup} from '../ui/ChipGroup';
import {FilterField} from '../ui/FilterField';
import {Page} from '../ui/Page';
import {PageHeader} from '../ui/PageHeader';
import {QueryView} from '../ui/QueryView';
import {ResourceList} from './ResourceList';
import {useListFilter} from './useListFilter';

const REASONS = [
  {value: 'oldest', label: 'Oldest listings'},
  {value: 'unknown_hours', label: 'Hours unknown'},
] as const;

const emptyState = (
  <CenteredState
    tone="success"
    icon="call-outline"
    title="No one to call here"
    message="Try another state or ZIP code."
  />
);

export function CallListScreen() {
  const {
    text,
    changeText,
    debouncedText: area,
    page,
    setPage,
  } = useListFilter();
  const [reason, setReason] = useState<CallListQuery['reason']>('oldest');
  const query = useQuery({
    queryKey: [DIRECTORY_KEY, 'callList', reason, area, page],
    queryFn: () => adminApi.getCallList({reason, area, page}),
    placeholderData: keepPreviousData,
  });
  const isAreaUnknown = getErrorCode(query.error) === 'invalid_request';

  function changeReason(nextReason: typeof reason) {
    setReason(nextReason);
    setPage(1);
  }

  return (
    <Page>
      <PageHeader
        title="Needs a call"
        subtitle="Longest unchecked first. After a call, open the listing and mark it as checked."
      />
      <FilterField
        label="State or ZIP code"
        placeholder="Anywhere in the US"
        value={text}
        onChangeText={changeText}
        errorMessage={
          isAreaUnknown
            ? 'Use a state, such as Ohio or OH, or 5 digits'
            : undefined
        }
      />
      <ChipGroup
        accessibilityLabel="Listings to show"
        options={REASONS}
        value={reason}
        onChange={changeReason}
      />
      {!isAreaUnknown && (
        <QueryView query={query} subject="the call list">
          {result => (
            <ResourceList
              result={result}
              page={page}
              onPageChange={setPage}
              emptyState={emptyState}
            />
          )}
        </QueryView>
      )}
    </Page>
  );
}
