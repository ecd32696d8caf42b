import type {ClockTime, Label, TimeRange, TokenOf} from './tokens.js';
import {assertReadable} from './unreadable-hours.js';

/** The hours of the day between which an interval may open: `[earliest, latest)`. */
type OpeningWindow = [number, number];

const HOUR = 60;
const HALF_DAY = 12 * HOUR;
export const MINUTES_PER_DAY = 24 * HOUR;

const DEFAULT_WINDOW: OpeningWindow = [6, 20];
const WINDOWS: Partial<Record<Label, OpeningWindow>> = {
  breakfast: [5.5, 12],
  lunch: [9, 16],
  dinner: [13, 22],
  morning: [5, 12],
  afternoon: [12, 19],
  evening: [15, 24],
};
const DAY_PART_LABELS: Label[] = ['morning', 'afternoon', 'evening'];
export const SINGLE_MEAL_LABELS: Label[] = [
  'breakfast',
  'lunch',
  'dinner',
  'snacks',
];
/** "Lunch 11:00am-11:30pm" is a slip. */
const MAX_MEAL_MINUTES = 9 * HOUR;
const EARLIEST_OPEN = 4 * HOUR;
const LATEST_INFERRED_CLOSE = 22 * HOUR;
const EARLIEST_OVERNIGHT_OPEN = 16 * HOUR;

function isInWindow(
  minutes: number,
  [earliest, latest]: OpeningWindow,
): boolean {
  return minutes >= earliest * HOUR && minutes < latest * HOUR;
}

/** The minutes after midnight that `time` can mean, ascending. */
function listReadings({hour, minute, isExact}: ClockTime): number[] {
  const morning = (hour % 12) * HOUR + minute;
  return isExact ? [hour * HOUR + minute] : [morning, morning + HALF_DAY];
}

/** Refuses what is far more often a slip than true: "12am-1pm", "11am-12am", "11pm-1pm". */
function resolveExactRange(
  openTime: ClockTime,
  closeTime: ClockTime,
): TimeRange {
  const open = listReadings(openTime)[0] % MINUTES_PER_DAY;
  const [close] = listReadings(closeTime);
  if (open === 0 && (close === 0 || close >= MINUTES_PER_DAY - 1)) {
    return {open, close: MINUTES_PER_DAY};
  }
  // "9pm-11am" probably means 9am.
  const latestOvernightClose = openTime.isTwentyFourHour
    ? HALF_DAY
    : open - HALF_DAY;
  const isOvernight =
    open >= EARLIEST_OVERNIGHT_OPEN && close <= latestOvernightClose;
  assertReadable(
    open >= EARLIEST_OPEN && (close > open || isOvernight),
    'A time range is implausible',
  );
  assertReadable(
    !isInWindow(open, [8, 11.5]) || !isInWindow(close, [22.5, 24]),
    '"10am-11:30pm" probably ends in the morning',
  );
  return {open, close: close || MINUTES_PER_DAY};
}

/** With a.m. or p.m. on one end, the shortest range: "11-1pm", "4-6:30pm". */
function resolveShortestRange(
  openTime: ClockTime,
  closeTime: ClockTime,
): TimeRange {
  const closes = listReadings(closeTime);
  const open = listReadings(openTime).findLast(minutes =>
    closes.some(close => close > minutes),
  );
  const close = closes.find(minutes => open !== undefined && minutes > open);
  assertReadable(
    open && close && open >= EARLIEST_OPEN,
    'A time range ends before it starts',
  );
  return {open, close};
}

/** With neither a.m. nor p.m., the only reading that fits `window`. */
function resolveBareRange(
  openTime: ClockTime,
  closeTime: ClockTime,
  window: OpeningWindow,
): TimeRange {
  const ranges = listReadings(openTime).flatMap(open => {
    const close = listReadings(closeTime).find(minutes => minutes > open);
    const isPlausible =
      close && close <= LATEST_INFERRED_CLOSE && isInWindow(open, window);
    return isPlausible && close - open < HALF_DAY ? [{open, close}] : [];
  });
  assertReadable(
    ranges.length === 1 || (ranges.length === 2 && openTime.hasLeadingZero),
    'A time range is either a.m. or p.m.',
  );
  return ranges[0];
}

function resolveRange(
  {open, close}: TokenOf<'clockRange'>,
  window: OpeningWindow,
): TimeRange {
  if (close.isExact && (open.isExact || close.isTwentyFourHour)) {
    return resolveExactRange({...open, isExact: true}, close);
  }
  return open.isExact || close.isExact
    ? resolveShortestRange(open, close)
    : resolveBareRange(open, close, window);
}

/** Settles a.m. and p.m., and the service that `label` names. */
export function resolveClockRange(
  token: TokenOf<'clockRange'>,
  label?: Label,
): TimeRange {
  const window = label && WINDOWS[label];
  const range = resolveRange(token, window ?? DEFAULT_WINDOW);
  const isService = label && !DAY_PART_LABELS.includes(label);
  if (window && !isInWindow(range.open, window)) {
    const isSlip = isInWindow(
      (range.open + HALF_DAY) % MINUTES_PER_DAY,
      window,
    );
    assertReadable(
      isService && !isSlip,
      `A time range does not fit "${label}"`,
    );
  }
  assertReadable(
    !label ||
      !SINGLE_MEAL_LABELS.includes(label) ||
      range.close - range.open <= MAX_MEAL_MINUTES,
    `A time range is too long for "${label}"`,
  );
  return isService ? {...range, service: label} : range;
}
