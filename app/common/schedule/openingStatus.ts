import {millisecondsInMinute} from 'date-fns/constants';
import {CLOSING_SOON_MINUTES} from '../../config/limits';
import type {DateRange, HoursInterval, Resource} from '../resource';
import {getCalendarDay} from './calendarDay';
import {getLocalTime, type LocalTime} from './localTime';

export type Schedule = Pick<
  Resource,
  'hours' | 'season' | 'closures' | 'timeZone'
>;

export type OpeningStatus = {now: LocalTime} & (
  | {kind: 'unknown'}
  /** `closesAt` is undefined when the resource stays open for more than a week. */
  | {kind: 'open'; closesAt?: LocalTime; isClosingSoon: boolean}
  | {
      kind: 'closed';
      reason: 'hours' | 'closure' | 'season';
      nextOpening?: LocalTime;
    }
);

/** Long enough to reach next year's season or month. */
const NEXT_OPENING_LOOKAHEAD_DAYS = 400;
const CLOSING_LOOKAHEAD_MINUTES = 7 * 24 * 60;

/** The one rule behind the badge, the filters and the next opening. */
export function getOpeningStatus(
  schedule: Schedule,
  timeMs: number,
): OpeningStatus {
  const now = getLocalTime(timeMs, schedule.timeZone);
  if (schedule.hours.length === 0) {
    return {kind: 'unknown', now};
  }
  if (findCurrentIntervalEnd(schedule, now)) {
    const closesAt = findClosingTime(schedule, now);
    const isClosingSoon =
      closesAt !== undefined &&
      countMinutesBetween(now, closesAt) <= CLOSING_SOON_MINUTES;
    return {kind: 'open', now, closesAt, isClosingSoon};
  }
  const reason = findException(schedule, now.date)?.kind ?? 'hours';
  return {
    kind: 'closed',
    now,
    reason,
    nextOpening: findNextOpening(schedule, now),
  };
}

/** The intervals that start on `date`, earliest first. An overnight interval belongs to the day it starts on. */
export function getIntervalsOnDate(
  schedule: Schedule,
  date: string,
): HoursInterval[] {
  if (findException(schedule, date)) {
    return [];
  }
  return schedule.hours
    .filter(interval => isIntervalOnDate(interval, date))
    .sort((first, second) => (first.open < second.open ? -1 : 1));
}

/** The closure that contains `date`, or the season that does not. */
export function findException(
  {season, closures}: Schedule,
  date: string,
): {kind: 'closure' | 'season'; range: DateRange} | undefined {
  if (season && !isDateInRange(date, season)) {
    return {kind: 'season', range: season};
  }
  const closure = closures?.find(range => isDateInRange(date, range));
  return closure && {kind: 'closure', range: closure};
}

/** Wall-clock minutes, which ignore a daylight saving change in between. */
export function countMinutesBetween(start: LocalTime, end: LocalTime): number {
  return (
    (Date.parse(`${end.date}T${end.time}:00Z`) -
      Date.parse(`${start.date}T${start.time}:00Z`)) /
    millisecondsInMinute
  );
}

function isDateInRange(date: string, {startDate, endDate}: DateRange): boolean {
  return startDate <= date && date <= endDate;
}

function isIntervalOnDate(interval: HoursInterval, date: string): boolean {
  if (interval.date) {
    return interval.date === date;
  }
  const {weekday, month, weekOfMonth, isInLastWeek} = getCalendarDay(date);
  const {day, weeksOfMonth, months} = interval;
  return (
    day === weekday &&
    (!months || months.includes(month)) &&
    (!weeksOfMonth ||
      weeksOfMonth.includes(weekOfMonth) ||
      (isInLastWeek && weeksOfMonth.includes(-1)))
  );
}

function getIntervalEnd(
  {open, close}: HoursInterval,
  startDate: string,
): LocalTime {
  const {nextDate} = getCalendarDay(startDate);
  if (close === '24:00') {
    return {date: nextDate, time: '00:00'};
  }
  return {date: close < open ? nextDate : startDate, time: close};
}

function isBefore(first: LocalTime, second: LocalTime): boolean {
  return first.date === second.date
    ? first.time < second.time
    : first.date < second.date;
}

/** The end of an interval that covers `moment`, or undefined when none does. */
function findCurrentIntervalEnd(
  schedule: Schedule,
  moment: LocalTime,
): LocalTime | undefined {
  for (const date of [getCalendarDay(moment.date).previousDate, moment.date]) {
    for (const interval of getIntervalsOnDate(schedule, date)) {
      const end = getIntervalEnd(interval, date);
      if (
        !isBefore(moment, {date, time: interval.open}) &&
        isBefore(moment, end)
      ) {
        return end;
      }
    }
  }
  return undefined;
}

/** Follows intervals that touch or overlap, so that a 24-hour resource does not "close" at midnight. */
function findClosingTime(
  schedule: Schedule,
  now: LocalTime,
): LocalTime | undefined {
  let moment = now;
  while (countMinutesBetween(now, moment) <= CLOSING_LOOKAHEAD_MINUTES) {
    const end = findCurrentIntervalEnd(schedule, moment);
    if (!end) {
      return moment;
    }
    moment = end;
  }
  return undefined;
}

function findNextOpening(
  schedule: Schedule,
  now: LocalTime,
): LocalTime | undefined {
  let date = now.date;
  for (
    let dayIndex = 0;
    dayIndex < NEXT_OPENING_LOOKAHEAD_DAYS;
    dayIndex += 1
  ) {
    for (const {open} of getIntervalsOnDate(schedule, date)) {
      if (isBefore(now, {date, time: open})) {
        return {date, time: open};
      }
    }
    date = getCalendarDay(date).nextDate;
  }
  return undefined;
}
