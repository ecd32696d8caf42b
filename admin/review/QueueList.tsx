import {useNavigation} from '@react-navigation/native';
import {Button} from '../../app/ui/Button';
import type {QueueQuery} from '../api/adminTypes';
import {formatNumber} from '../format';
import {buildOpenAction} from '../routes';
import {CenteredState} from '../ui/CenteredState';
import {ChipGroup} from '../ui/ChipGroup';
import {Page} from '../ui/Page';
import {PagedList} from '../ui/PagedList';
import {PageHeader} from '../ui/PageHeader';
import {QueryView} from '../ui/QueryView';
import {QueueGroupCard} from './QueueGroupCard';
import type {Queue} from './useQueue';

type Props = {
  queue: Queue;
  openId?: string;
  onParamsChange: (params: QueueQuery) => void;
};

const FILTERS = [
  {value: 'all', label: 'All'},
  {value: 'flagged', label: 'Reports'},
  {value: 'new', label: 'New sites'},
] as const;

export function QueueList({
  queue: {params, query},
  openId,
  onParamsChange,
}: Props) {
  const navigation = useNavigation();
  const counts = query.data?.counts;
  return (
    <Page>
      <PageHeader
        title="Review queue"
        subtitle="Grouped by site, oldest first"
      />
      <ChipGroup
        accessibilityLabel="Suggestions to show"
        options={FILTERS.map(({value, label}) => ({
          value,
          label: counts ? `${label} · ${formatNumber(counts[value])}` : label,
        }))}
        value={params.filter}
        onChange={filter => onParamsChange({filter, page: 1})}
      />
      <QueryView query={query} subject="the queue">
        {({items, hasNextPage}) =>
          items.length === 0 ? (
            <CenteredState
              tone="success"
              icon="checkmark-done"
              title="Nothing to review"
              message="New suggestions appear here as people send them.">
              <Button
                variant="secondary"
                label="See which sites need a call"
                onPress={() => navigation.dispatch(buildOpenAction('CallList'))}
              />
            </CenteredState>
          ) : (
            <PagedList
              page={params.page}
              hasNextPage={hasNextPage}
              onPageChange={page => onParamsChange({...params, page})}>
              {items.map(group => (
                <QueueGroupCard
                  key={group.resource?.id ?? group.suggestions[0].serverId}
                  group={group}
                  openId={openId}
                />
              ))}
            </PagedList>
          )
        }
      </QueryView>
    </Page>
  );
}
