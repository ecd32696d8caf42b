import {
  millisecondsInDay,
  millisecondsInMinute,
  minutesInDay,
  minutesInHour,
} from 'date-fns/constants';
import {parseCalendarDay, toEpochMs} from './calendar.js';
import {
  CATEGORIES,
  type Category,
  type HoursInterval,
  type Resource,
} from './resource-schemas.js';
import {findEndDate, isOvernight, listIntervalsOn} from './schedule.js';

const MINUTES_PER_SLOT = 30;
const SLOTS_PER_DAY = minutesInDay / MINUTES_PER_SLOT;

function toMinutes(time: string): number {
  return Number(time.slice(0, 2)) * minutesInHour + Number(time.slice(3));
}

export function encodeWeekday(weekday: number): bigint {
  return 1n << BigInt(SLOTS_PER_DAY + (weekday % 7));
}

export function encodeTime(time: string): bigint {
  return 1n << BigInt(Math.floor(toMinutes(time) / MINUTES_PER_SLOT));
}

function encodeTimeRange(open: string, close: string): bigint {
  const endSlot = Math.ceil(toMinutes(close) / MINUTES_PER_SLOT);
  return (1n << BigInt(endSlot)) - encodeTime(open);
}

function encodeInterval(interval: HoursInterval): bigint {
  const {day, open, close} = interval;
  return isOvernight(interval)
    ? encodeWeekday(day) |
        encodeTimeRange(open, '24:00') |
        encodeWeekday(day + 1) |
        encodeTimeRange('00:00', close)
    : encodeWeekday(day) | encodeTimeRange(open, close);
}

/**
 * One bit for each local half hour (0 to 47) and each weekday (48 to 54) in
 * which the resource is ever open. A missing bit proves that it is closed.
 */
export function encodeHours(hours: HoursInterval[]): bigint {
  return hours.reduce((mask, interval) => mask | encodeInterval(interval), 0n);
}

export function encodeCategories(categories: Category[]): number {
  return categories.reduce(
    (mask, category) => mask | (1 << CATEGORIES.indexOf(category)),
    0,
  );
}

function toSortedLanguageKeys(tags: string[]): string[] {
  return [...new Set(tags.map(tag => `<${tag.toLowerCase()}>`))].sort();
}

/** Each tag with its prefixes: `es-MX` gives `<es-mx><es>`. */
export function encodeLanguages(tags: string[]): string {
  const prefixes = tags.flatMap(tag =>
    tag
      .split('-')
      .map((_, index, subtags) => subtags.slice(0, index + 1).join('-')),
  );
  return toSortedLanguageKeys(prefixes).join('');
}

/** A LIKE pattern for encoded languages that include all of `tags`. */
export function createLanguagePattern(tags: string[]): string {
  return ['', ...toSortedLanguageKeys(tags), ''].join('%');
}

/** The epoch milliseconds from which searches leave `resource` out. */
export function getListedUntil(resource: Resource): number {
  if (resource.status === 'closed') {
    return Number.MIN_SAFE_INTEGER;
  }
  const endDate = findEndDate(resource);
  if (endDate === undefined) {
    return Number.MAX_SAFE_INTEGER;
  }
  const overnightMinutes = listIntervalsOn(resource, parseCalendarDay(endDate))
    .filter(isOvernight)
    .map(interval => toMinutes(interval.close));
  const wallTimeMs =
    Date.parse(endDate) +
    millisecondsInDay +
    Math.max(0, ...overnightMinutes) * millisecondsInMinute;
  return toEpochMs(wallTimeMs, resource.timeZone);
}
