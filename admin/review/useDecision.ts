import {useEffect, useState} from 'react';
import {useMutation} from '@tanstack/react-query';
import {showToast} from '../../app/ui/showToast';
import {adminApi} from '../api/adminApi';
import type {Acceptance, Review, ReviewVersions} from '../api/adminTypes';

/** The next suggestion opens under the same buttons, where the second half of a double click would decide it unread. */
const MIN_DISPLAY_TIME_MS = 500;

type Choice = Omit<Acceptance, keyof ReviewVersions> | 'reject';

export function useDecision(
  {suggestion, current}: Review,
  onDone: () => Promise<void>,
) {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsReady(true), MIN_DISPLAY_TIME_MS);
    return () => clearTimeout(timer);
  }, []);

  const versions = {
    suggestionVersion: suggestion.version,
    resourceVersion: current?.version,
  };
  const {name} = current?.resource ?? suggestion.changes;
  const mutation = useMutation({
    mutationFn: (choice: Choice) =>
      choice === 'reject'
        ? adminApi.rejectSuggestion(suggestion.serverId, versions)
        : adminApi.acceptSuggestion(suggestion.serverId, {
            ...choice,
            ...versions,
          }),
    onSuccess({state}) {
      showToast({
        icon: 'checkmark-circle',
        message: `Suggestion ${state}: ${name}`,
      });
      return onDone();
    },
  });

  return {
    canDecide: isReady && !mutation.isPending,
    sendDecision: mutation.mutate,
    error: mutation.error,
    clearError: mutation.reset,
  };
}
