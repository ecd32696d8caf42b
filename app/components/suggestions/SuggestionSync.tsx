import {useEffect} from 'react';
import {useQuery} from '@tanstack/react-query';
import {RECOVERY_INTERVAL_MS} from '../../config/limits';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {
  resetInterruptedSends,
  sendQueuedDrafts,
} from '../../redux/suggestionsSending';
import {selectQueuedLocalIds} from '../../redux/suggestionsSlice';

/** Sends the queued drafts. It is part of start-up, so it must not import the form's libraries. */
export function SuggestionSync() {
  const dispatch = useAppDispatch();
  const hasQueuedDrafts = useAppSelector(
    state => selectQueuedLocalIds(state).length > 0,
  );

  useEffect(() => dispatch(resetInterruptedSends()), [dispatch]);

  // A query pauses while offline, and runs again on reconnection, in the foreground and after each interval.
  useQuery({
    queryKey: ['suggestionQueue'],
    queryFn: () => dispatch(sendQueuedDrafts()).then(() => null),
    enabled: hasQueuedDrafts,
    refetchInterval: RECOVERY_INTERVAL_MS,
  });

  return null;
}
