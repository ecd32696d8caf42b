import {formatISO} from 'date-fns/formatISO';
import {useCurrentTime} from './useCurrentTime';

/** Today in the device's time zone, as `YYYY-MM-DD`. */
export function useCurrentDate(): string {
  return formatISO(useCurrentTime(), {representation: 'date'});
}
