import {getLocalTime, parseCalendarDay, type LocalTime} from './calendar.js';
import {offersCategory} from './categories.js';
import type {Resource} from './resource-schemas.js';
import {isOpenAt, isOpenOn} from './schedule.js';
import {encodeTime, encodeWeekday} from './search-keys.js';
import type {SearchFilters} from './search-schemas.js';

export interface ScheduleFilter {
  /** The bits of `encodeHours` that every match in `timeZone` has. */
  getHoursMask(timeZone: string): bigint;
  matchesResource(resource: Resource): boolean;
}

/** Undefined when `filters` holds neither open_now nor open_on. */
export function createScheduleFilter(
  {isOpenNow, openDates, categories}: SearchFilters,
  referenceTime: Date,
): ScheduleFilter | undefined {
  if (!isOpenNow && openDates.length === 0) {
    return undefined;
  }
  const openDays = openDates.map(parseCalendarDay);
  const localTimes = new Map<string, LocalTime>();

  function resolveLocalTime(timeZone: string): LocalTime {
    const localTime =
      localTimes.get(timeZone) ?? getLocalTime(referenceTime, timeZone);
    localTimes.set(timeZone, localTime);
    return localTime;
  }

  function getHoursMask(timeZone: string): bigint {
    const {today, time} = resolveLocalTime(timeZone);
    return openDays.reduce(
      (mask, day) => mask | encodeWeekday(day.weekday),
      isOpenNow ? encodeWeekday(today.weekday) | encodeTime(time) : 0n,
    );
  }

  function matchesResource(resource: Resource): boolean {
    const localTime = resolveLocalTime(resource.timeZone);
    const hours = resource.hours.filter(
      interval =>
        categories.length === 0 ||
        offersCategory(resource, interval, categories),
    );
    const schedule = {
      hours,
      season: resource.season,
      closures: resource.closures,
    };
    return (
      (!isOpenNow || isOpenAt(schedule, localTime)) &&
      openDays.every(day => isOpenOn(schedule, day, localTime))
    );
  }

  return {getHoursMask, matchesResource};
}
