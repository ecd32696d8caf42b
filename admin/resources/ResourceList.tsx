import type {ReactNode} from 'react';
import {useAnnouncement} from '../../app/ui/useAnnouncement';
import type {ResourcePage} from '../api/adminTypes';
import {formatCount} from '../format';
import {PagedList} from '../ui/PagedList';
import {ResourceRow} from './ResourceRow';

type Props = {
  result: ResourcePage;
  page: number;
  onPageChange: (page: number) => void;
  emptyState: ReactNode;
};

export function ResourceList({
  result: {items, hasNextPage},
  page,
  onPageChange,
  emptyState,
}: Props) {
  useAnnouncement(`${formatCount(items.length, 'listing')} on page ${page}`);
  if (items.length === 0 && page === 1) {
    return emptyState;
  }
  return (
    <PagedList
      page={page}
      hasNextPage={hasNextPage}
      onPageChange={onPageChange}>
      {items.map(resource => (
        <ResourceRow key={resource.id} resource={resource} />
      ))}
    </PagedList>
  );
}
