import {STALE_LISTING_DAYS} from '../config/limits';
import type {Resource} from './resource';
import {addDaysToDate} from './schedule/calendarDay';
import {getLocalTime} from './schedule/localTime';

export function isListingStale(
  {lastVerified, timeZone}: Resource,
  timeMs: number,
): boolean {
  return (
    addDaysToDate(lastVerified, STALE_LISTING_DAYS) <
    getLocalTime(timeMs, timeZone).date
  );
}
