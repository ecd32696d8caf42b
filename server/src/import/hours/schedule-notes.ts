import {MONTH_SOURCE} from './date-tokens.js';
import {mergeDayPhrases} from './day-phrases.js';
import {extractExclusions} from './exclusions.js';
import {resolveTimes} from './resolve-times.js';
import type {Schedule} from './rules.js';
import {applyExclusion} from './slots.js';
import {CLOCK_RANGE_SOURCE} from './time-tokens.js';
import {normalizeText, tokenize} from './tokenize.js';
import {isKind, type Token} from './tokens.js';
import {assertReadable} from './unreadable-hours.js';

/** Phrases that use the words of a restriction without being one. */
const HARMLESS_PATTERN = new RegExp(
  [
    `^${CLOCK_RANGE_SOURCE}$`,
    'closed between meals',
    'see meal times for hours',
    '(?:no|without an) (?:appointments?|appts?)',
    '(?:appointments?|appts?) (?:is |are )?not (?:needed|necessary|required)',
    'sin cita',
    'first[ -]come[ ,/-]{1,2}first[ -]served?',
    '(?:first|1st|2nd|second|3rd|third)[ -](?:floor|visit|time|baptist|methodist|presbyterian|harvest)',
    // A limit on each household's visits.
    '(?:may|can) (?:visit|come|shop|receive food|be served)(?: only| up to)? (?:once|twice) (?:a|per|each) (?:month|week)',
    '(?:visits?|box|bag) (?:a|per) (?:month|week)',
    'monthly income',
  ].join('|'),
  'g',
);

/** Notes are free text, so unlike hours they are checked against a list of suspect words. */
const RESTRICTION_PATTERN = new RegExp(
  String.raw`\b(?:${[
    'clos(?:e|es|ed|ing|ures?)|cerrad[oa]s?|except(?:ion|o)?|excluding|cancell?(?:ed|ation)s?',
    'suspended|paused|on hold|hiatus|discontinued|postponed|temporar(?:y|ily)|reopen[a-z]*|resum(?:es?|ing)|until|hasta',
    'no longer|(?:not|never) (?:be |currently )?(?:open|operat|serv|avail|distribut)[a-z]*',
    'no (?:service|meals?|food|pantry|distribution|school|breakfast|lunch|dinner|supper|snacks?)',
    'appointments?|appts?|citas?|reservations?|call (?:ahead|first|before|to (?:confirm|schedule|verify))',
    'hours|horarios?|dates|schedules?|calendar|var(?:y|ies|ious)|tb[ad]|weather|as needed|on request',
    '(?:bi-?|semi-?)(?:weekly|monthly)|monthly|months?|quarterly|weeks?|every other|alternat[a-z]+|mes|mensual|semanas?|quincenal',
    'seasons?|seasonal(?:ly)?|school (?:year|days|is)|semesters?|breaks?|holidays?|festivos',
    '(?:in|during|for|over|only) (?:the )?(?:summer|winter|spring|fall)|(?:summer|winter|spring|fall)s? only',
    'thanksgiving|christmas|easter|(?:memorial|labor|independence) day',
    '1st|2nd|3rd|[45]th|(?:first|second|third) (?:and|&)',
    '(?:mon|tues|wednes|thurs|fri|satur|sun|week)days?|weekends?|mon|tues?|wed|thur?s?|fri|sat|sun',
    'm ?[-,/] ?(?:th?|w|f)|lunes|martes|miercoles|jueves|viernes|sabados?|domingos?',
    MONTH_SOURCE,
  ].join('|')})(?![a-z])|\d/\d|\d ?[ap]m\b|\d:\d\d|\b\d\d?-\d\d?-\d`,
);

/** A full stop after a word too long to be an abbreviation such as "Sept." or "Thurs." */
const SENTENCE_END_PATTERN = /(?<=[a-z]{6}|\d|\dth| )\.(?!\d)|[!\n]/;

function findRestrictingSentences(notes: string): string[] {
  return normalizeText(notes)
    .replace(HARMLESS_PATTERN, ' ')
    .split(SENTENCE_END_PATTERN)
    .filter(sentence => RESTRICTION_PATTERN.test(sentence));
}

/** Whether free text could limit when a site is open. */
export function hasScheduleRestriction(notes: string): boolean {
  return findRestrictingSentences(notes).length > 0;
}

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

/** Applies notes such as "Closed July 4". Any other restriction is unreadable. */
export function applyNotes(schedule: Schedule, notes: string): Schedule {
  const words = tokenize(findRestrictingSentences(notes).join('\n')).filter(
    ({kind}) => kind !== 'remark',
  );
  assertReadable(
    !words.some(({kind}) => kind === 'label'),
    'The notes restrict one service',
  );
  const phrases: Token[] = isHolidayList(words)
    ? [{kind: 'closed'}, ...words]
    : mergeDayPhrases(resolveTimes(words));
  const {tokens, exclusions, closures} = extractExclusions(phrases);
  assertReadable(
    tokens.every(token => isKind(token, 'break', 'comma', 'bracket')) &&
      exclusions.length + closures.length > 0,
    'The notes hold a restriction other than a closure',
  );
  return {
    ...schedule,
    slots: exclusions.reduce(applyExclusion, schedule.slots),
    closures: [...schedule.closures, ...closures],
  };
}
