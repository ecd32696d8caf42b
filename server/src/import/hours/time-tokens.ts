import {
  createTokenRule,
  type ClockTime,
  type Token,
  type TokenRule,
} from './tokens.js';
import {assertReadable} from './unreadable-hours.js';

const CLOCK_SOURCE = String.raw`(?:12(?::00)? ?)?(?:noon|midnight|mediodia|medianoche)|\d{1,2}(?:[:.]\d\d(?::00)?)?(?: ?[ap]m?(?![a-z]))?|\d{3,4} ?[ap]m?(?![a-z])`;
const SEPARATOR_SOURCE =
  ' ?(?:-|to|until|till?|through|thru|hasta(?: las?| el)?|al?(?: las?)?) ?';
/** Round minutes and an opening before 20:00 tell "0830-1200" from a range of years. */
const MILITARY_SOURCE = String.raw`([01]\d[0-5][05])${SEPARATOR_SOURCE}([0-2]\d[0-5][05])`;

export const CLOCK_RANGE_SOURCE = `(${CLOCK_SOURCE})${SEPARATOR_SOURCE}(${CLOCK_SOURCE})`;

const NOON: ClockTime = {hour: 12, minute: 0, isExact: true};
const MIDNIGHT: ClockTime = {hour: 24, minute: 0, isExact: true};

function readClockTime(text: string): ClockTime {
  const match = /^(\d{1,2}?)[:.]?(\d\d)?(?::00)? ?([ap])?m?$/.exec(text);
  if (!match) {
    return /noon|mediodia/.test(text) ? NOON : MIDNIGHT;
  }
  const [, hourText, minuteText = '0', meridiem] = match;
  const hour = Number(hourText);
  const minute = Number(minuteText);
  assertReadable(
    minute < 60 && hour * 60 + minute <= 24 * 60,
    `${text} is not a time of day`,
  );
  if (hour === 0 || hour > 12) {
    assertReadable(
      meridiem !== (hour === 0 ? 'p' : 'a'),
      `${text} mixes two clocks`,
    );
    return {hour, minute, isExact: true, isTwentyFourHour: true};
  }
  return meridiem
    ? {hour: (hour % 12) + (meridiem === 'p' ? 12 : 0), minute, isExact: true}
    : {hour, minute, isExact: false, hasLeadingZero: hourText.startsWith('0')};
}

function readClockRange([, open, close]: RegExpExecArray): Token[] {
  return [
    {
      kind: 'clockRange',
      open: readClockTime(open),
      close: readClockTime(close),
    },
  ];
}

export const TIME_RULES: TokenRule[] = [
  createTokenRule('24 ?(?:hours|hrs|horas)(?: a day| al dia)?', () => [
    {kind: 'clockRange', open: MIDNIGHT, close: MIDNIGHT},
  ]),
  createTokenRule(CLOCK_RANGE_SOURCE, readClockRange),
  createTokenRule(
    `between (?:the hours of )?(${CLOCK_SOURCE}) ?(?:and|&|-) ?(${CLOCK_SOURCE})`,
    readClockRange,
  ),
  createTokenRule(MILITARY_SOURCE, readClockRange),
];
