import type {TFunction} from 'i18next';
import {
  formatDate,
  formatMonth,
  formatTime,
  formatWeekday,
} from '../dateFormat';
import type {DateRange, HoursInterval, Resource} from '../resource';
import {formatService} from '../resourceFormat';
import {capitalizeText, formatList, joinParts} from '../textFormat';

/** The intervals of one weekday that repeat in the same way, or of one single date. */
export type HoursRow = {
  key: string;
  dayLabel: string;
  recurrenceLabel: string;
  intervals: HoursInterval[];
};

const LAST_WEEK = -1;
/** A listing may close on every holiday for years ahead. */
const MAX_LISTED_CLOSURES = 3;

export function formatTimeRange(
  t: TFunction,
  {open, close}: Pick<HoursInterval, 'open' | 'close'>,
): string {
  if (open === '00:00' && close === '24:00') {
    return t('schedule.allDay');
  }
  return `${formatTime(t, open)} – ${formatTime(t, close)}`;
}

/** The time range, followed by its service when it has one. */
export function formatInterval(t: TFunction, interval: HoursInterval): string {
  const range = formatTimeRange(t, interval);
  return interval.service
    ? `${range} (${formatService(t, interval.service)})`
    : range;
}

export function formatWeekOfMonth(t: TFunction, week: number): string {
  return week === LAST_WEEK
    ? t('schedule.lastWeek')
    : t('schedule.weekOrdinals', {returnObjects: true})[week - 1];
}

export function formatDateRange(
  t: TFunction,
  {startDate, endDate}: DateRange,
): string {
  const end = formatDate(t, endDate, 'monthDayYear');
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  return startDate === endDate
    ? end
    : `${formatDate(t, startDate, isSameYear ? 'monthDay' : 'monthDayYear')} – ${end}`;
}

/** Monday to Sunday, then the single dates. */
export function buildHoursRows(
  t: TFunction,
  hours: readonly HoursInterval[],
): HoursRow[] {
  const rows = new Map<string, HoursRow>();
  for (const interval of [...hours].sort((first, second) =>
    getSortKey(first) < getSortKey(second) ? -1 : 1,
  )) {
    const dayLabel = capitalizeText(
      interval.date
        ? formatDate(t, interval.date, 'weekdayMonthDay')
        : formatWeekday(t, interval.day, 'long'),
    );
    const recurrenceLabel = formatRecurrence(t, interval);
    const key = `${interval.date ?? interval.day} ${recurrenceLabel}`;
    rows.set(key, {
      key,
      dayLabel,
      recurrenceLabel,
      intervals: [...(rows.get(key)?.intervals ?? []), interval],
    });
  }
  return [...rows.values()];
}

/** One line of plain text per row. Consecutive weekdays with the same hours share a line. */
export function formatHoursLines(
  t: TFunction,
  hours: readonly HoursInterval[],
): string[] {
  const runs: {first: HoursRow; last: HoursRow; suffix: string}[] = [];
  for (const row of buildHoursRows(t, hours)) {
    const times = row.intervals
      .map(interval => formatInterval(t, interval))
      .join(', ');
    const suffix = row.recurrenceLabel
      ? ` (${row.recurrenceLabel}): ${times}`
      : `: ${times}`;
    const run = runs.at(-1);
    if (
      run?.suffix === suffix &&
      isNextWeekday(run.last.intervals[0], row.intervals[0])
    ) {
      run.last = row;
    } else {
      runs.push({first: row, last: row, suffix});
    }
  }
  return runs.map(
    ({first, last, suffix}) =>
      (first === last
        ? first.dayLabel
        : `${first.dayLabel} – ${last.dayLabel}`) + suffix,
  );
}

/** Leaves out single dates before `today`. */
export function getUpcomingHours(
  hours: readonly HoursInterval[],
  today: string,
): HoursInterval[] {
  return hours.filter(({date}) => !date || date >= today);
}

/** Everything that qualifies the hours or stands in for them: the note, the season and the closures that have not ended. */
export function formatHoursNotes(
  t: TFunction,
  {hours, hoursNote, season, closures = []}: Resource,
  today: string,
): string[] {
  const notes = hoursNote ? [hoursNote] : [];
  if (hours.length === 0 && !hoursNote) {
    notes.push(t('schedule.notListed'));
  }
  if (hours.length > 0 && getUpcomingHours(hours, today).length === 0) {
    notes.push(t('schedule.noUpcomingDates'));
  }
  if (season) {
    notes.push(t('schedule.season', {dates: formatDateRange(t, season)}));
  }
  const upcomingClosures = closures.filter(({endDate}) => endDate >= today);
  if (upcomingClosures.length > 0) {
    notes.push(formatClosures(t, upcomingClosures));
  }
  return notes;
}

function formatClosures(t: TFunction, closures: readonly DateRange[]): string {
  const ranges = [...closures]
    .sort((first, second) => (first.startDate < second.startDate ? -1 : 1))
    .slice(0, MAX_LISTED_CLOSURES)
    .map(range => formatDateRange(t, range));
  return t('schedule.closures', {
    dates: joinParts(
      [
        ...ranges,
        closures.length > ranges.length && t('schedule.laterClosures'),
      ],
      '; ',
    ),
  });
}

function getSortKey({date, day, open}: HoursInterval): string {
  return date ? `date ${date} ${open}` : `${(day + 6) % 7} ${open}`;
}

function isNextWeekday(previous: HoursInterval, next: HoursInterval): boolean {
  return !previous.date && !next.date && (previous.day + 1) % 7 === next.day;
}

function formatRecurrence(
  t: TFunction,
  {weeksOfMonth, months}: HoursInterval,
): string {
  return joinParts(
    [
      weeksOfMonth && formatWeeksOfMonth(t, weeksOfMonth),
      months && formatMonths(t, months),
    ],
    ', ',
  );
}

function formatWeeksOfMonth(
  t: TFunction,
  weeksOfMonth: readonly number[],
): string {
  const weeks = [1, 2, 3, 4, 5, LAST_WEEK].filter(week =>
    weeksOfMonth.includes(week),
  );
  return t('schedule.weeksOfMonth', {
    weeks: formatList(
      t,
      weeks.map(week => formatWeekOfMonth(t, week)),
    ),
  });
}

/** Writes runs of consecutive months as ranges, also across the new year: "Sep–May only". */
function formatMonths(t: TFunction, months: readonly number[]): string {
  const runStarts = months.filter(
    month => !months.includes(month === 1 ? 12 : month - 1),
  );
  const runs = runStarts
    .sort((first, second) => first - second)
    .map(start => {
      let end = start;
      while (months.includes((end % 12) + 1)) {
        end = (end % 12) + 1;
      }
      return start === end
        ? formatMonth(t, start)
        : `${formatMonth(t, start)}–${formatMonth(t, end)}`;
    });
  return runs.length === 0
    ? ''
    : t('schedule.months', {months: formatList(t, runs)});
}
