import {daysInWeek} from 'date-fns/constants';
import type {TFunction} from 'i18next';
import type {Tone} from '../../styles/themes';
import {formatDate, formatTime, formatWeekday} from '../dateFormat';
import type {Category, Resource} from '../resource';
import {capitalizeText} from '../textFormat';
import {addDaysToDate, getCalendarDay} from './calendarDay';
import {formatTimeRange} from './hoursFormat';
import type {LocalTime} from './localTime';
import {getOpeningStatus, type OpeningStatus} from './openingStatus';
import {getRemainingIntervals, restrictToCategories} from './scheduleFilters';

/** `label` is the badge. Unknown hours have none, because they are neither open nor closed. */
export type StatusDescription = {tone: Tone; label?: string; detail?: string};

/** The active filters that change what a status says. */
export type StatusScope = {categories?: readonly Category[]; date?: string};

/** "Open now" + "until 1 PM" or, with `scope.date`, "Saturday" + "9 AM – 11 AM". */
export function describeStatus(
  t: TFunction,
  resource: Resource,
  timeMs: number,
  {categories = [], date}: StatusScope = {},
): StatusDescription {
  if (resource.status === 'closed') {
    return {tone: 'danger', label: t('schedule.reportedClosed')};
  }
  const schedule = restrictToCategories(resource, categories);
  const status = getOpeningStatus(schedule, timeMs);
  if (status.kind === 'unknown') {
    // The listed hours may all be for services that the category filters exclude.
    const note =
      resource.hours.length > 0
        ? t('schedule.notListedForCategory')
        : resource.hoursNote;
    return {tone: 'neutral', detail: note ?? t('schedule.notListed')};
  }
  const intervals = date ? getRemainingIntervals(schedule, date, timeMs) : [];
  if (date && intervals.length > 0) {
    return {
      tone: 'accent',
      label: formatDayName(t, date, status.now.date),
      detail: intervals
        .map(interval => formatTimeRange(t, interval))
        .join(', '),
    };
  }
  return status.kind === 'open'
    ? describeOpenStatus(t, status)
    : describeClosedStatus(t, status);
}

/** "Today", "Tomorrow" or the weekday. */
export function formatDayName(
  t: TFunction,
  date: string,
  today: string,
): string {
  if (date === today) {
    return t('calendar.today');
  }
  if (date === getCalendarDay(today).nextDate) {
    return t('calendar.tomorrow');
  }
  return capitalizeText(formatWeekday(t, getCalendarDay(date).weekday, 'long'));
}

function describeOpenStatus(
  t: TFunction,
  {now, closesAt, isClosingSoon}: Extract<OpeningStatus, {kind: 'open'}>,
): StatusDescription {
  const openNow = {tone: 'success', label: t('schedule.openNow')} as const;
  if (!closesAt) {
    return {...openNow, detail: t('schedule.allDay')};
  }
  const time = formatTime(t, closesAt.time);
  if (isClosingSoon) {
    return {tone: 'warning', label: t('schedule.closesSoon'), detail: time};
  }
  const closesWithinOneDay =
    closesAt.date === now.date ||
    (closesAt.date === getCalendarDay(now.date).nextDate &&
      closesAt.time <= now.time);
  return {
    ...openNow,
    detail: closesWithinOneDay
      ? t('schedule.until', {time})
      : t('schedule.untilWeekday', {
          weekday: formatShortWeekday(t, closesAt),
          time,
        }),
  };
}

function describeClosedStatus(
  t: TFunction,
  {now, reason, nextOpening}: Extract<OpeningStatus, {kind: 'closed'}>,
): StatusDescription {
  return {
    tone: reason === 'closure' ? 'warning' : 'neutral',
    label: t(`schedule.closed.${reason}`),
    detail: nextOpening && formatNextOpening(t, nextOpening, now.date),
  };
}

function formatNextOpening(
  t: TFunction,
  opening: LocalTime,
  today: string,
): string {
  const time = formatTime(t, opening.time);
  if (opening.date === today) {
    return t('schedule.opensToday', {time});
  }
  if (opening.date < addDaysToDate(today, daysInWeek)) {
    return t('schedule.opensOnWeekday', {
      weekday: formatShortWeekday(t, opening),
      time,
    });
  }
  return t('schedule.opensOnDate', {
    date: formatDate(t, opening.date, 'weekdayMonthDay'),
    time,
  });
}

function formatShortWeekday(t: TFunction, {date}: LocalTime): string {
  return formatWeekday(t, getCalendarDay(date).weekday, 'short');
}
