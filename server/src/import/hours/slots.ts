import {isDeepStrictEqual} from 'node:util';
import {MINUTES_PER_DAY} from './clock-range.js';
import {ALL_MONTHS} from './date-tokens.js';
import type {Exclusion, OpeningRule, Slot} from './rules.js';
import type {DaySelection, TimeRange} from './tokens.js';
import {assertReadable} from './unreadable-hours.js';
import {LAST_WEEK, NUMBERED_WEEKS} from './week-tokens.js';

export function expandRule({days, times, months}: OpeningRule): Slot[] {
  return days.flatMap(({day, weeksOfMonth, date}) =>
    times.map(({open, close, service}) => ({
      day,
      weeksOfMonth,
      date,
      open,
      close,
      service,
      months,
    })),
  );
}

export function haveSameWeekdays(
  first: DaySelection[],
  second: DaySelection[],
): boolean {
  return isDeepStrictEqual(
    new Set(first.map(({day}) => day)),
    new Set(second.map(({day}) => day)),
  );
}

/** The last occurrence of a weekday is its 4th or its 5th. */
function expandLastWeek(weeks: number[]): number[] {
  return weeks.flatMap(week => (week === LAST_WEEK ? [4, 5] : week));
}

function shareValue(first?: number[], second?: number[]): boolean {
  return !first || !second || first.some(value => second.includes(value));
}

function shareDay(first: DaySelection, second: DaySelection): boolean {
  return (
    first.day === second.day &&
    shareValue(
      expandLastWeek(first.weeksOfMonth ?? NUMBERED_WEEKS),
      expandLastWeek(second.weeksOfMonth ?? NUMBERED_WEEKS),
    )
  );
}

function getEnd({open, close}: TimeRange): number {
  return close > open ? close : close + MINUTES_PER_DAY;
}

function shareTime(first: TimeRange, second: TimeRange): boolean {
  return first.open < getEnd(second) && second.open < getEnd(first);
}

export function isAffected(
  slot: Slot,
  {days, months, times}: Exclusion,
): boolean {
  return (
    (!days || days.some(day => shareDay(slot, day))) &&
    shareValue(slot.months, months) &&
    (!times || shareTime(slot, times))
  );
}

function subtractWeeks(
  slot: Slot,
  days: DaySelection[] = [{day: slot.day}],
): Slot[] {
  const selections = days.filter(({day}) => day === slot.day);
  if (selections.some(({weeksOfMonth}) => !weeksOfMonth)) {
    return [];
  }
  const excludedWeeks = selections.flatMap(
    ({weeksOfMonth = []}) => weeksOfMonth,
  );
  const weeksOfMonth = (slot.weeksOfMonth ?? NUMBERED_WEEKS).filter(
    week => !excludedWeeks.includes(week),
  );
  assertReadable(
    !shareValue(expandLastWeek(weeksOfMonth), expandLastWeek(excludedWeeks)),
    'weeksOfMonth cannot express "all but the last"',
  );
  return weeksOfMonth.length > 0 ? [{...slot, weeksOfMonth}] : [];
}

function subtractTimes(slot: Slot, times: TimeRange): Slot[] {
  assertReadable(
    slot.open < times.open && times.close < slot.close,
    'A break is not within the hours',
  );
  return [
    {...slot, close: times.open},
    {...slot, open: times.close},
  ];
}

function subtractFromSlot(
  slot: Slot,
  {days, months, times}: Exclusion,
): Slot[] {
  assertReadable(!slot.date, 'An exclusion affects a single date');
  if (times) {
    assertReadable(!days && !months, 'A break applies to some days only');
    return subtractTimes(slot, times);
  }
  if (!months) {
    return subtractWeeks(slot, days);
  }
  const slotMonths = slot.months ?? ALL_MONTHS;
  const otherMonths = slotMonths.filter(month => !months.includes(month));
  return [
    ...(otherMonths.length > 0 ? [{...slot, months: otherMonths}] : []),
    ...subtractWeeks(
      {...slot, months: slotMonths.filter(month => months.includes(month))},
      days,
    ),
  ];
}

export function applyExclusion(slots: Slot[], exclusion: Exclusion): Slot[] {
  return slots.flatMap(slot =>
    isAffected(slot, exclusion) ? subtractFromSlot(slot, exclusion) : slot,
  );
}

/** "Mon-Fri 9-5, Wed 9-12" may shorten Wednesday; "Tue 9-12, 1st Tue 9-5" only extends it. */
function isConflict(earlier: Slot, later: Slot): boolean {
  const overlaps =
    shareDay(earlier, later) &&
    shareValue(earlier.months, later.months) &&
    (!earlier.date || !later.date || earlier.date === later.date) &&
    shareTime(earlier, later);
  const isExtension =
    later.open <= earlier.open && getEnd(later) >= getEnd(earlier);
  const isOtherService =
    earlier.service && later.service && earlier.service !== later.service;
  return overlaps && !isExtension && !isOtherService;
}

export function assertNoConflict(slots: Slot[]): void {
  assertReadable(
    slots.every(
      (slot, index) =>
        !slots.slice(0, index).some(earlier => isConflict(earlier, slot)),
    ),
    'Two time ranges of one day overlap',
  );
}
