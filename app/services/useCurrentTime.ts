import {createContext} from 'react';
import {useRequiredContext} from '../common/useRequiredContext';

export const CurrentTimeContext = createContext<number | null>(null);

/** The start of the current minute, in milliseconds since the Unix epoch. The caller re-renders each minute. */
export function useCurrentTime(): number {
  return useRequiredContext(CurrentTimeContext, 'CurrentTimeContext');
}
