import fc from 'fast-check';
import {expect, it} from 'vitest';
import {resourceFieldsSchema} from '../../resources/resource-schemas.js';
import {WEEKDAY_NAMES} from '../weekdays.js';
import {parseHours} from './parse-hours.js';
import {parseHoursCells} from './parse-hours-cells.js';

const IMPORT_DATE = '2027-01-10';
const RUN_OPTIONS = {seed: 20270110, numRuns: 1000};
const ORDINALS = {1: '1st', 2: '2nd', 3: 'third', 4: '4th', [-1]: 'last'};
const QUALIFIERS = [
  'every other',
  'biweekly',
  'by appointment',
  'seasonal',
  'in summer',
  'seniors only',
  'usually',
  'not',
  'tbd',
  'until further notice',
  'quincenal',
];
const VOCABULARY =
  `Mon Tu We Thursdays F S daily 1st 2nd last [1] [-1] 9-11 1-3pm 09:00-17:00 24/7 25-26 0-0
  Jan May Dec 2027 7/4 2/29 2/30 13/45 0/0 1/16/2027 4th 31 week of monthly closed off except PH Christmas
  lunch pantry evening bags from and - , ; . ( ) " :`.split(/\s+/);

const parsedHoursSchema = resourceFieldsSchema.pick({
  hours: true,
  hoursNote: true,
  season: true,
  closures: true,
});

const ruleArbitrary = fc
  .record({
    day: fc.integer({min: 0, max: 6}),
    weeks: fc.subarray([1, 2, 3, 4, -1]),
    openQuarter: fc.integer({min: 6 * 4, max: 18 * 4}),
    quarterCount: fc.integer({min: 1, max: 5 * 4}),
  })
  .map(({day, weeks, openQuarter, quarterCount}) => ({
    day,
    weeks,
    open: openQuarter * 15,
    close: (openQuarter + quarterCount) * 15,
  }));
const rulesArbitrary = fc.uniqueArray(ruleArbitrary, {
  minLength: 1,
  maxLength: 4,
  selector: ({day}) => day,
});
const styleArbitrary = fc.record({
  dayLength: fc.constantFrom(3, Infinity),
  dash: fc.constantFrom('-', ' – ', ' to '),
  meridiems: fc.constantFrom(['am', 'pm'], [' a.m.', ' p.m.'], [' AM', ' PM']),
  separator: fc.constantFrom('; ', '\n', '<br>'),
  isTimeFirst: fc.boolean(),
});
const randomWordsArbitrary = fc
  .array(fc.constantFrom(...VOCABULARY), {maxLength: 6})
  .map(words => words.join(' '));

function formatClock(minutes) {
  return new Date(minutes * 60_000).toISOString().slice(11, 16);
}

function formatTyped(
  rules,
  {dayLength, dash, meridiems, separator, isTimeFirst},
) {
  const formatTime = minutes =>
    `${Math.floor(minutes / 60) % 12 || 12}${formatClock(minutes).slice(2).replace(':00', '')}${meridiems[minutes < 720 ? 0 : 1]}`;
  return rules
    .map(({day, weeks, open, close}) => {
      const days = `${weeks.map(week => ORDINALS[week]).join(' & ')} ${WEEKDAY_NAMES[day].slice(0, dayLength)}`;
      const times = formatTime(open) + dash + formatTime(close);
      return isTimeFirst ? `${times} ${days}` : `${days} ${times}`;
    })
    .join(separator);
}

function formatOsm(rules) {
  return rules
    .map(
      ({day, weeks, open, close}) =>
        `${WEEKDAY_NAMES[day].slice(0, 2)}${weeks.length > 0 ? `[${weeks}]` : ''} ${formatClock(open)}-${formatClock(close)}`,
    )
    .join('; ');
}

function buildExpectedHours(rules) {
  return rules
    .toSorted((first, second) => first.day - second.day)
    .map(({day, weeks, open, close}) => ({
      day,
      open: formatClock(open),
      close: formatClock(close),
      weeksOfMonth: weeks.length > 0 ? weeks : undefined,
    }));
}

it('reads back any schedule written in a common style', () => {
  fc.assert(
    fc.property(rulesArbitrary, styleArbitrary, (rules, style) => {
      expect(parseHours(formatTyped(rules, style), IMPORT_DATE).hours).toEqual(
        buildExpectedHours(rules),
      );
    }),
    RUN_OPTIONS,
  );
});

it('reads back any schedule written as opening_hours', () => {
  fc.assert(
    fc.property(rulesArbitrary, rules => {
      expect(parseHours(formatOsm(rules), IMPORT_DATE).hours).toEqual(
        buildExpectedHours(rules),
      );
    }),
    RUN_OPTIONS,
  );
});

it('gives unknown hours wherever a qualifier is inserted', () => {
  fc.assert(
    fc.property(
      rulesArbitrary,
      styleArbitrary,
      fc.constantFrom(...QUALIFIERS),
      fc.nat(),
      (rules, style, qualifier, offset) => {
        const words = formatTyped(rules, style).split(' ');
        const text = words
          .toSpliced(offset % (words.length + 1), 0, qualifier)
          .join(' ');

        expect(parseHours(text, IMPORT_DATE)).toEqual({
          hours: [],
          hoursNote: expect.stringContaining(qualifier),
        });
      },
    ),
    RUN_OPTIONS,
  );
});

it('never reads a text with weeks of the month as purely weekly', () => {
  const wordsArbitrary = fc.shuffledSubarray([
    'Tue',
    '9-11',
    ',',
    ';',
    '(',
    ')',
    'lunch',
    'only',
    'the',
  ]);
  fc.assert(
    fc.property(
      wordsArbitrary,
      fc.constantFrom('2nd', 'last', 'monthly', '3rd week'),
      fc.nat(),
      (words, weeks, offset) => {
        const text = words
          .toSpliced(offset % (words.length + 1), 0, weeks)
          .join(' ');

        expect(
          parseHours(text, IMPORT_DATE).hours.filter(
            ({weeksOfMonth}) => !weeksOfMonth,
          ),
        ).toEqual([]);
      },
    ),
    RUN_OPTIONS,
  );
});

it('returns valid fields for any text', () => {
  const textArbitrary = fc.oneof(
    fc.string({unit: 'binary'}),
    randomWordsArbitrary,
    randomWordsArbitrary.map(words => `Mon 9-11 closed ${words}`),
    randomWordsArbitrary.map(words => `Mo 09:00-11:00; ${words} off`),
  );
  fc.assert(
    fc.property(textArbitrary, text => {
      expect(
        parsedHoursSchema.safeParse(parseHours(text, IMPORT_DATE)).error,
      ).toBeUndefined();
    }),
    RUN_OPTIONS,
  );
});

it('returns valid fields for any cells', () => {
  const cellsArbitrary = fc.dictionary(
    fc.constantFrom('text', 'days', 'times', 'frequency', 'weeks', 'notes'),
    randomWordsArbitrary,
    {maxKeys: 2},
  );
  fc.assert(
    fc.property(cellsArbitrary, cells => {
      const parsed = parseHoursCells(
        {days: 'Mon', times: '9-11', ...cells},
        IMPORT_DATE,
      );

      expect(parsedHoursSchema.safeParse(parsed).error).toBeUndefined();
    }),
    RUN_OPTIONS,
  );
});
