import type {TFunction} from 'i18next';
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

/** The short warning in a row or a callout. Undefined for a recent listing. */
export function formatStaleHint(
  t: TFunction,
  resource: Resource,
  timeMs: number,
): string | undefined {
  return isListingStale(resource, timeMs)
    ? t(resource.phone ? 'resource.callFirst' : 'resource.oldListing')
    : undefined;
}
