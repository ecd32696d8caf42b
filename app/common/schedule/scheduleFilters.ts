import type {Category, HoursInterval, Resource} from '../resource';
import {getCalendarDay} from './calendarDay';
import {getLocalTime} from './localTime';
import {getIntervalsOnDate, type Schedule} from './openingStatus';

const SERVICES_BY_CATEGORY: Record<Category, readonly string[]> = {
  meals: ['meals', 'breakfast', 'lunch', 'dinner', 'snacks', 'kids_meals'],
  groceries: ['groceries', 'produce'],
  kids: ['kids_meals'],
};

/** Keeps the intervals that count under the category filters. */
export function restrictToCategories(
  resource: Resource,
  categories: readonly Category[],
): Schedule {
  // Every meal of a kids' program is for kids, whatever its service code.
  const isForKids =
    resource.type === 'school_program' || resource.audience === 'kids';
  if (categories.length === 0 || (isForKids && categories.includes('kids'))) {
    return resource;
  }
  const hours = resource.hours.filter(
    ({service}) =>
      !service ||
      categories.some(category =>
        SERVICES_BY_CATEGORY[category].includes(service),
      ),
  );
  return {...resource, hours};
}

/** The intervals of `date` that have not ended at `timeMs`. Today includes one that is still open from last night. */
export function getRemainingIntervals(
  schedule: Schedule,
  date: string,
  timeMs: number,
): HoursInterval[] {
  const now = getLocalTime(timeMs, schedule.timeZone);
  const intervals = getIntervalsOnDate(schedule, date);
  if (date !== now.date) {
    return intervals;
  }
  const previousIntervals = getIntervalsOnDate(
    schedule,
    getCalendarDay(date).previousDate,
  );
  return [
    ...previousIntervals.filter(
      ({open, close}) => close < open && now.time < close,
    ),
    ...intervals.filter(({open, close}) => close < open || now.time < close),
  ];
}
