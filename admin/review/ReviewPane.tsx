import {useQuery} from '@tanstack/react-query';
import {Button} from '../../app/ui/Button';
import {LoadingIndicator} from '../../app/ui/LoadingIndicator';
import {adminApi} from '../api/adminApi';
import {DIRECTORY_KEY} from '../api/queryClient';
import {CenteredState} from '../ui/CenteredState';
import {QueryView} from '../ui/QueryView';
import {PendingReview} from './PendingReview';

type Props = {serverId: string; onDone: () => Promise<void>};

export function ReviewPane({serverId, onDone}: Props) {
  const query = useQuery({
    queryKey: [DIRECTORY_KEY, 'review', serverId],
    queryFn: () => adminApi.getReview(serverId),
    // A silent refetch would let the moderator decide on values that they have not read.
    staleTime: Infinity,
    gcTime: 0,
  });
  return (
    <QueryView
      query={query}
      subject="this suggestion"
      placeholder={<LoadingIndicator />}>
      {review => {
        const {state, version, reviewedBy} = review.suggestion;
        return state === 'pending' ? (
          <PendingReview
            key={version}
            review={review}
            onDone={onDone}
            onReload={query.refetch}
          />
        ) : (
          <CenteredState
            tone="neutral"
            icon="checkmark-done"
            title="This suggestion needs no review"
            message={`It was ${state} by ${reviewedBy ?? 'its sender'}.`}>
            <Button label="Go on" onPress={onDone} />
          </CenteredState>
        );
      }}
    </QueryView>
  );
}
