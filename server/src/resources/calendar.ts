import {
  millisecondsInDay,
  millisecondsInMinute,
  minutesInHour,
} from 'date-fns/constants';

export interface CalendarDay {
  /** YYYY-MM-DD */
  date: string;
  /** 0 is Sunday. */
  weekday: number;
  /** 1 to 12 */
  month: number;
  /** Which occurrence of its weekday in the month: 1 to 5. */
  weekOfMonth: number;
  isLastWeekOfMonth: boolean;
}

export interface LocalTime {
  today: CalendarDay;
  yesterday: CalendarDay;
  /** HH:MM */
  time: string;
}

const DAYS_PER_WEEK = 7;

/** Building a formatter costs far more than using one. */
const offsetFormatters = new Map<string, Intl.DateTimeFormat>();

function getUtcOffsetMs(instant: Date, timeZone: string): number {
  const formatter =
    offsetFormatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {timeZone, timeZoneName: 'longOffset'});
  offsetFormatters.set(timeZone, formatter);
  const [, sign = '+', hours = 0, minutes = 0] =
    /GMT([+-])(\d\d):(\d\d)/.exec(formatter.format(instant)) ?? [];
  const offsetMinutes = Number(hours) * minutesInHour + Number(minutes);
  return (sign === '-' ? -1 : 1) * offsetMinutes * millisecondsInMinute;
}

/** `wallTimeMs` is a local date and time, encoded as if it were UTC. */
function toCalendarDay(wallTimeMs: number): CalendarDay {
  const day = new Date(wallTimeMs);
  const nextWeek = new Date(wallTimeMs + DAYS_PER_WEEK * millisecondsInDay);
  return {
    date: day.toISOString().split('T')[0],
    weekday: day.getUTCDay(),
    month: day.getUTCMonth() + 1,
    weekOfMonth: Math.ceil(day.getUTCDate() / DAYS_PER_WEEK),
    isLastWeekOfMonth: nextWeek.getUTCMonth() !== day.getUTCMonth(),
  };
}

export function parseCalendarDay(date: string): CalendarDay {
  return toCalendarDay(Date.parse(date));
}

export function getLocalTime(instant: Date, timeZone: string): LocalTime {
  const wallTimeMs = instant.getTime() + getUtcOffsetMs(instant, timeZone);
  return {
    today: toCalendarDay(wallTimeMs),
    yesterday: toCalendarDay(wallTimeMs - millisecondsInDay),
    time: new Date(wallTimeMs).toISOString().split('T')[1].slice(0, 5),
  };
}

/** The epoch milliseconds of `wallTimeMs`, a local time encoded as if it were UTC. */
export function toEpochMs(wallTimeMs: number, timeZone: string): number {
  const estimateMs =
    wallTimeMs - getUtcOffsetMs(new Date(wallTimeMs), timeZone);
  // The second look-up corrects for a daylight saving change in between.
  return wallTimeMs - getUtcOffsetMs(new Date(estimateMs), timeZone);
}
