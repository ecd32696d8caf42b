import {DAY_SOURCE} from './day-tokens.js';
import {
  buildListSource,
  expandRanges,
  LIST_SEPARATOR,
  RANGE_SEPARATOR,
  splitList,
} from './lists.js';
import {
  createTokenRule,
  type CalendarDate,
  type CalendarRange,
  type Token,
  type TokenRule,
} from './tokens.js';
import {assertReadable} from './unreadable-hours.js';
import {WEEKS_SOURCE} from './week-tokens.js';

/** "May" before most words is the verb. */
const MONTH_SOURCES = [
  'january|jan|enero',
  'february|feb|febrero',
  'march|mar|marzo',
  'april|apr|abril',
  `may(?! (?!and |to |thr|until |only|${DAY_SOURCE})[a-z])|mayo`,
  'june|jun|junio',
  'july|jul|julio',
  'august|aug|agosto',
  'september|sept?|septiembre',
  'october|oct|octubre',
  'november|nov|noviembre',
  'december|dec|diciembre',
];
const MONTH_PATTERNS = MONTH_SOURCES.map(
  source => new RegExp(`^(?:${source})$`),
);
export const ALL_MONTHS = MONTH_SOURCES.map((_source, index) => index + 1);

export const MONTH_SOURCE = `(?:${MONTH_SOURCES.join('|')})(?![a-z])`;
const MONTH_PATTERN = new RegExp(MONTH_SOURCE, 'g');

/** Rules out the 9 of "9:30", "9am" and "9-11am". */
const NOT_A_TIME = String.raw`(?!\d|(?:${RANGE_SEPARATOR}\d{0,2})?(?::\d| ?[ap]m?\b|noon))`;
const DAY_NUMBER = String.raw`(\d{1,2})(?:st|nd|rd|th|${NOT_A_TIME})`;
const YEAR = String.raw`(?:(?: ?, ?| de | )(20\d\d))?`;

interface DateFormat {
  source: string;
  /** What each capture group of `source` holds. */
  parts: (keyof CalendarDate)[];
}

const DATE_FORMATS: DateFormat[] = [
  {source: String.raw`(20\d\d)-(\d\d)-(\d\d)`, parts: ['year', 'month', 'day']},
  {
    source: String.raw`(20\d\d) (${MONTH_SOURCE}) ${DAY_NUMBER}`,
    parts: ['year', 'month', 'day'],
  },
  {
    source: String.raw`(\d\d?)/(\d\d?)(?:/((?:20)?\d\d))?`,
    parts: ['month', 'day', 'year'],
  },
  {
    source: String.raw`(${MONTH_SOURCE})\.? ?${DAY_NUMBER}${YEAR}`,
    parts: ['month', 'day', 'year'],
  },
  {
    source: `${DAY_NUMBER} (?:of|de) (${MONTH_SOURCE})${YEAR}`,
    parts: ['day', 'month', 'year'],
  },
  // A spreadsheet's rendering: "4-Jul-27".
  {
    source: String.raw`(\d\d?)-(${MONTH_SOURCE})(?:-(\d\d))?`,
    parts: ['day', 'month', 'year'],
  },
];
/** The 5 of "July 4 & 5", but not the "2nd" of "July 1, 2nd Monday". */
const SAME_MONTH_FORMAT: DateFormat = {
  source: `(?<=[,&-] ?|(?:and|to|through|thru) )(?!${WEEKS_SOURCE} ${DAY_SOURCE})${DAY_NUMBER}${YEAR}`,
  parts: ['day', 'year'],
};
const ITEM_FORMATS = [...DATE_FORMATS, SAME_MONTH_FORMAT];

function joinFormats(formats: DateFormat[]): string {
  return `(?:${formats.map(({source}) => source).join('|')})`;
}

const ITEM_PATTERN = new RegExp(joinFormats(ITEM_FORMATS), 'g');
const ITEM_PARTS = ITEM_FORMATS.flatMap(({parts}) => parts);
const DATE_LIST_SOURCE = `${joinFormats(DATE_FORMATS)}(?:(?:${RANGE_SEPARATOR}|${LIST_SEPARATOR}|; ?)${joinFormats(ITEM_FORMATS)})*`;

function readMonth(name: string): number {
  return MONTH_PATTERNS.findIndex(pattern => pattern.test(name)) + 1;
}

function readDate(
  match: RegExpExecArray,
  previous?: CalendarDate,
): CalendarDate {
  const values: Partial<CalendarDate> = {};
  ITEM_PARTS.forEach((part, index) => {
    const text = match[index + 1];
    if (text) {
      values[part] = Number(text) || readMonth(text);
    }
  });
  const {year, month = previous?.month, day} = values;
  assertReadable(month && day, `${match[0]} is not a date`);
  assertReadable(
    values.month || (previous && day > previous.day),
    `${match[0]} does not continue the dates before it`,
  );
  return {year: year && 2000 + (year % 100), month, day};
}

/** Gives a list's last year to the dates before it: "Dec 20 - Jan 3, 2028". */
function fillYears(dates: CalendarDate[]): void {
  for (let index = dates.length - 2; index >= 0; index--) {
    const {year, month} = dates[index + 1];
    dates[index].year ??=
      year && (dates[index].month > month ? year - 1 : year);
  }
}

function readDateList(text: string): CalendarRange[] {
  const dates: CalendarDate[] = [];
  const ranges: CalendarRange[] = [];
  for (const {match, endsRange} of splitList(text, ITEM_PATTERN)) {
    const date = readDate(match, dates.at(-1));
    const range = ranges.at(-1);
    dates.push(date);
    if (endsRange) {
      assertReadable(range && !range.end, 'A range of dates has two ends');
      range.end = date;
    } else {
      ranges.push({start: date});
    }
  }
  fillYears(dates);
  return ranges;
}

function readDateTokens([, from, list]: RegExpExecArray): Token[] {
  const ranges = readDateList(list);
  assertReadable(!from || ranges[0].end, 'A period has a start but no end');
  return [{kind: 'dates', ranges}];
}

function readMonthTokens([, from, list]: RegExpExecArray): Token[] {
  const items = splitList(list, MONTH_PATTERN).map(({match, endsRange}) => ({
    value: readMonth(match[0]),
    endsRange,
  }));
  assertReadable(
    !from || items[1]?.endsRange,
    'A period has a start but no end',
  );
  return [{kind: 'months', months: expandRanges(items, ALL_MONTHS)}];
}

export const DATE_RULES: TokenRule[] = [
  createTokenRule(`week of (${DATE_LIST_SOURCE})`, ([, list]) => [
    {
      kind: 'dates',
      ranges: readDateList(list).map(range => ({
        ...range,
        isWholeWeek: !range.end,
      })),
    },
  ]),
  // The look-ahead leaves the "3rd" of "Jan-Oct 3rd Saturday" to the week rules.
  createTokenRule(
    String.raw`(from )?(?!${MONTH_SOURCE} ${WEEKS_SOURCE} ${DAY_SOURCE})(${DATE_LIST_SOURCE})`,
    readDateTokens,
  ),
  createTokenRule(
    `(from )?(${buildListSource(String.raw`${MONTH_SOURCE}(?:\.(?=[-,]| -))?`)})`,
    readMonthTokens,
  ),
];
