import {isDeepStrictEqual} from 'node:util';
import {WEEKDAY_NAMES} from '../weekdays.js';
import {mergeDayPhrases} from './day-phrases.js';
import {extractExclusions} from './exclusions.js';
import {resolveTimes} from './resolve-times.js';
import type {Schedule, Slot} from './rules.js';
import {findRestrictingSentences} from './schedule-notes.js';
import {applyExclusion, haveSameWeekdays} from './slots.js';
import {tokenizeText} from './tokenize.js';
import {isKind, type DaySelection, type Token} from './tokens.js';
import {assertReadable} from './unreadable-hours.js';

function isHoliday(token: Token): boolean {
  return (
    token.kind === 'holiday' ||
    (token.kind === 'dates' &&
      token.ranges.every(
        ({start, end = start}) =>
          start.month === 7 && end.month === 7 && end.day <= 7,
      ) &&
      token.ranges[0].start.day === 4)
  );
}

/** Summer meal sponsors write only "Memorial Day, July 4 & 5" for their days off. */
function isHolidayList(tokens: Token[]): boolean {
  return tokens.every(
    token => isHoliday(token) || isKind(token, 'comma', 'break'),
  );
}

/** "Every Saturday" adds nothing to hours that include Saturday. */
function removeKnownWeekdays(notes: string, slots: Slot[]): string {
  const names = slots.map(({day}) => WEEKDAY_NAMES[day].toLowerCase());
  return notes.replace(
    /(?<!not |almost |nearly )every ([a-z]+day)\b/gi,
    (phrase, name: string) =>
      names.includes(name.toLowerCase()) ? '' : phrase,
  );
}

/** Gives Saturday hours the weeks of "2nd and 4th Saturday only". */
function applyNamedDays(slots: Slot[], days: DaySelection[]): Slot[] {
  assertReadable(
    haveSameWeekdays(slots, days),
    'The notes name other days than the hours',
  );
  return days.flatMap(({day, weeksOfMonth}) =>
    slots
      .filter(slot => slot.day === day)
      .map(slot => {
        assertReadable(
          !slot.date &&
            isDeepStrictEqual(slot.weeksOfMonth ?? weeksOfMonth, weeksOfMonth),
          'The notes name other weeks than the hours',
        );
        return {...slot, weeksOfMonth};
      }),
  );
}

/** Applies notes that give closures or weeks of the month. Any other restriction is unreadable. */
export function applyNotes(schedule: Schedule, notes: string): Schedule {
  const sentences = findRestrictingSentences(
    removeKnownWeekdays(notes, schedule.slots),
  );
  if (sentences.length === 0) {
    return schedule;
  }
  const allWords = tokenizeText(sentences.join('\n'));
  const words = allWords.filter(({kind}) => kind !== 'remark');
  assertReadable(
    !words.some(({kind}) => kind === 'label'),
    'The notes restrict one service',
  );
  const {tokens, exclusions, closures} = extractExclusions(
    isHolidayList(words)
      ? [{kind: 'closed'}, ...words]
      : mergeDayPhrases(resolveTimes(words)),
  );
  const [namedDays, ...otherTokens] = tokens.filter(
    token => !isKind(token, 'break', 'comma', 'bracket'),
  );
  // With a remark, the days may be those of an extra: "Fresh produce on the 2nd Saturday".
  assertReadable(
    !namedDays ||
      (namedDays.kind === 'days' &&
        otherTokens.length === 0 &&
        words.length === allWords.length),
    'The notes hold a restriction other than closures or weeks',
  );
  const slots = isKind(namedDays, 'days')
    ? applyNamedDays(schedule.slots, namedDays.days)
    : schedule.slots;
  return {
    ...schedule,
    slots: exclusions.reduce(applyExclusion, slots),
    closures: [...schedule.closures, ...closures],
  };
}
