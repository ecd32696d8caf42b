import type {ReactNode} from 'react';
import type {UseQueryResult} from '@tanstack/react-query';
import {SkeletonList} from '../../app/ui/SkeletonList';
import {describeError} from '../api/errorMessages';
import {ErrorState} from './ErrorState';

type Props<Data> = {
  query: UseQueryResult<Data>;
  /** Completes "We couldn’t load …". */
  subject: string;
  placeholder?: ReactNode;
  children: (data: Data) => ReactNode;
};

/** The loading, error and loaded states of a query. A failed refetch keeps the data, and any form built on it. */
export function QueryView<Data>({
  query,
  subject,
  placeholder = <SkeletonList />,
  children,
}: Props<Data>) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.error ? (
    <ErrorState
      title={`We couldn’t load ${subject}`}
      message={describeError(query.error)}
      onRetry={query.refetch}
    />
  ) : (
    placeholder
  );
}
