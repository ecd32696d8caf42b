import {addDays, formatISO, isExists, parseISO, startOfWeek} from 'date-fns';
import type {DateRange} from '../../resources/resource-schemas.js';
import {listHolidayDates} from './holidays.js';
import type {ClosureToken, OpeningRule} from './rules.js';
import type {CalendarDate, CalendarRange} from './tokens.js';
import {assertReadable} from './unreadable-hours.js';

/** Closures without a year are listed for this many calendar years, from that of the import. */
const CLOSURE_YEAR_COUNT = 3;

function formatDate(date: Date): string {
  return formatISO(date, {representation: 'date'});
}

function resolveDate({month, day}: CalendarDate, year: number): string {
  assertReadable(
    isExists(year, month - 1, day),
    `${year}-${month}-${day} is not a date`,
  );
  return formatDate(new Date(year, month - 1, day));
}

/** A range that ends earlier in the year than it starts runs into the next year. */
export function resolveDateRange(
  {start, end = start, isWholeWeek}: CalendarRange,
  year = start.year,
): DateRange {
  assertReadable(year, 'A date has no year');
  const startDate = resolveDate(start, year);
  if (isWholeWeek) {
    const sunday = startOfWeek(parseISO(startDate));
    return {
      startDate: formatDate(addDays(sunday, 1)),
      endDate: formatDate(addDays(sunday, 7)),
    };
  }
  const endDate = resolveDate(
    end,
    end.year ?? (end.month < start.month ? year + 1 : year),
  );
  assertReadable(startDate <= endDate, `${endDate} is before ${startDate}`);
  return {startDate, endDate};
}

export function readSingleDates(ranges: CalendarRange[]): OpeningRule['days'] {
  return ranges.map(range => {
    assertReadable(
      !range.end && !range.isWholeWeek,
      'A range of dates has no weekdays',
    );
    const date = resolveDateRange(range).startDate;
    return {day: parseISO(date).getDay(), date};
  });
}

function getYear(date: string): number {
  return parseISO(date).getFullYear();
}

function listClosureRanges(token: ClosureToken, years: number[]): DateRange[] {
  if (token.kind === 'holiday') {
    return years
      .flatMap(year => listHolidayDates(year, token.name))
      .map(date => ({startDate: date, endDate: date}));
  }
  return token.ranges.flatMap(range =>
    range.start.year
      ? resolveDateRange(range)
      : years.map(year => resolveDateRange(range, year)),
  );
}

/** Sorts `ranges` and joins those that overlap or touch. */
function mergeRanges(ranges: DateRange[]): DateRange[] {
  const merged: DateRange[] = [];
  for (const range of ranges.toSorted((first, second) =>
    first.startDate.localeCompare(second.startDate),
  )) {
    const last = merged.at(-1);
    if (
      !last ||
      range.startDate > formatDate(addDays(parseISO(last.endDate), 1))
    ) {
      merged.push({...range});
    } else if (range.endDate > last.endDate) {
      last.endDate = range.endDate;
    }
  }
  return merged;
}

/** The closed dates within `season`, or else within the years from that of `importDate`. */
export function resolveClosures(
  tokens: ClosureToken[],
  importDate: string,
  season?: DateRange,
): DateRange[] {
  const importYear = getYear(importDate);
  const {startDate, endDate} = season ?? {
    startDate: `${importYear}-01-01`,
    endDate: `${importYear + CLOSURE_YEAR_COUNT - 1}-12-31`,
  };
  const hasPastSingleDate = tokens
    .flatMap(token => (token.kind === 'dates' ? token.ranges : []))
    .some(
      range =>
        range.start.year &&
        !range.end &&
        resolveDateRange(range).endDate < importDate,
    );
  assertReadable(
    season || !hasPastSingleDate,
    '"Closed" on a past date may mean closed since then',
  );

  // The years before and after hold ranges and observed holidays that cross New Year.
  const firstYear =
    Math.max(getYear(startDate), Math.min(importYear, getYear(endDate) - 1)) -
    1;
  const years = Array.from(
    {length: CLOSURE_YEAR_COUNT + 2},
    (_value, index) => firstYear + index,
  );
  return mergeRanges(
    tokens
      .flatMap(token => listClosureRanges(token, years))
      .filter(
        range => range.endDate >= startDate && range.startDate <= endDate,
      ),
  );
}
