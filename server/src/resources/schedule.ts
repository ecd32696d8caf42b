import type {CalendarDay, LocalTime} from './calendar.js';
import type {
  DateRange,
  HoursInterval,
  ResourceFields,
} from './resource-schemas.js';

export type Schedule = Pick<ResourceFields, 'hours' | 'season' | 'closures'>;

export function isOvernight({open, close}: HoursInterval): boolean {
  return close < open;
}

function containsDate({startDate, endDate}: DateRange, date: string): boolean {
  return startDate <= date && date <= endDate;
}

function startsOnDay(interval: HoursInterval, day: CalendarDay): boolean {
  const {date, months, weeksOfMonth} = interval;
  return (
    interval.day === day.weekday &&
    (!date || date === day.date) &&
    (!months || months.includes(day.month)) &&
    (!weeksOfMonth ||
      weeksOfMonth.includes(day.weekOfMonth) ||
      (day.isLastWeekOfMonth && weeksOfMonth.includes(-1)))
  );
}

/** The intervals that start on `day`. Seasons and closures apply by that date. */
export function listIntervalsOn(
  {hours, season, closures}: Schedule,
  day: CalendarDay,
): HoursInterval[] {
  const isOperating =
    (!season || containsDate(season, day.date)) &&
    !closures?.some(closure => containsDate(closure, day.date));
  return isOperating
    ? hours.filter(interval => startsOnDay(interval, day))
    : [];
}

function isOpenSinceYesterday(
  schedule: Schedule,
  {yesterday, time}: LocalTime,
): boolean {
  return listIntervalsOn(schedule, yesterday).some(
    interval => isOvernight(interval) && time < interval.close,
  );
}

function listRemainingIntervals(
  schedule: Schedule,
  {today, time}: LocalTime,
): HoursInterval[] {
  return listIntervalsOn(schedule, today).filter(
    interval => isOvernight(interval) || time < interval.close,
  );
}

export function isOpenAt(schedule: Schedule, localTime: LocalTime): boolean {
  return (
    listRemainingIntervals(schedule, localTime).some(
      interval => interval.open <= localTime.time,
    ) || isOpenSinceYesterday(schedule, localTime)
  );
}

/** When `day` is today at `localTime`, only what has not closed yet counts. */
export function isOpenOn(
  schedule: Schedule,
  day: CalendarDay,
  localTime: LocalTime,
): boolean {
  if (day.date !== localTime.today.date) {
    return listIntervalsOn(schedule, day).length > 0;
  }
  return (
    listRemainingIntervals(schedule, localTime).length > 0 ||
    isOpenSinceYesterday(schedule, localTime)
  );
}

/** The end of the season or the last single date; undefined when there is no end. */
export function findEndDate({hours, season}: Schedule): string | undefined {
  const dates = hours.map(interval => interval.date);
  const lastSingleDate = dates.every(Boolean) ? dates.sort().at(-1) : undefined;
  // Sorting puts undefined last.
  return [lastSingleDate, season?.endDate].sort()[0];
}
