import {isDeepStrictEqual} from 'node:util';
import type {Schedule} from './rules.js';
import {tokenizeText} from './tokenize.js';
import {isKind} from './tokens.js';
import {assertReadable} from './unreadable-hours.js';

const WEEKLY_PATTERN =
  /^(?:weekly|daily|(?:all|every|each)(?: weeks?)?|(?:once|twice) (?:a|per) week|semanal)$/i;
const ORDINALS = ['1st', '2nd', '3rd', '4th', '5th'];

export function isWeekly(frequency: string): boolean {
  return WEEKLY_PATTERN.test(frequency);
}

/** Rewrites "2, 4" and "Week 2 & 4" as ordinals. */
export function spellWeekNumbers(text: string): string {
  return text.replace(
    /\b(?:weeks? )?([1-5])(?= ?(?:$|[,;&/-]|and\b))/gi,
    (_match, digit) => ORDINALS[digit - 1],
  );
}

/** Applies a cell such as "Monthly" or "2nd & 4th" to every day of `schedule`. */
export function applyFrequency(
  schedule: Schedule,
  frequency: string,
): Schedule {
  const tokens = tokenizeText(frequency);
  assertReadable(
    tokens.every(token =>
      isKind(token, 'weeks', 'monthly', 'comma', 'break', 'bracket'),
    ),
    'The frequency is not a list of weeks',
  );
  const weeks = new Set(
    tokens.flatMap(token => (token.kind === 'weeks' ? token.weeks : [])),
  );
  const {slots} = schedule;
  if (slots.every(({weeksOfMonth, date}) => weeksOfMonth ?? date)) {
    const slotWeeks = new Set(
      slots.flatMap(({weeksOfMonth = []}) => weeksOfMonth),
    );
    assertReadable(
      weeks.size === 0 || isDeepStrictEqual(weeks, slotWeeks),
      'The frequency contradicts the days',
    );
    return schedule;
  }
  assertReadable(
    weeks.size > 0 &&
      slots.every(({weeksOfMonth, date}) => !weeksOfMonth && !date),
    'A monthly schedule has no weeks',
  );
  // "1st, 3rd" with "Tue, Sat" may be one week for each day.
  const dayCount = new Set(slots.map(({day}) => day)).size;
  assertReadable(
    dayCount === 1 || dayCount !== weeks.size,
    'Weeks may pair with days',
  );
  return {
    ...schedule,
    slots: slots.map(slot => ({...slot, weeksOfMonth: [...weeks]})),
  };
}
