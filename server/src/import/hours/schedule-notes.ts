import {MONTH_SOURCE} from './date-tokens.js';
import {CLOCK_RANGE_SOURCE} from './time-tokens.js';
import {normalizeText} from './tokenize.js';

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
    '(?:may|can|welcome to)(?: only)? (?:visit|come|attend|shop|receive food|be served)(?: only| up to)? (?:once|twice|[1-4] times?)(?: a | per | each |/)(?:month|week)',
    '(?:visits?|box|bag|household|family) (?:a|per) (?:month|week)',
    'monthly income|first and last names?|(?:produce|fruits?|vegetables) [(]?(?:when )?in season',
    '(?:during|at)(?: the| our| any)?(?: noted| listed| these| normal| regular| open| business| pantry| food){1,2} hours',
    // An addition leaves the hours true, though incomplete.
    '^also (?:open|distributes|offers|provides) [^.,;(\\n]*',
  ].join('|'),
  'gm',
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
    'special events?|one[ -](?:day|time)|occasional(?:ly)?|irregular(?:ly)?|sometimes|rotat[a-z]+|fortnight(?:ly)?',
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

export function findRestrictingSentences(notes: string): string[] {
  return normalizeText(notes)
    .replace(HARMLESS_PATTERN, ' ')
    .split(SENTENCE_END_PATTERN)
    .filter(sentence => RESTRICTION_PATTERN.test(sentence));
}

/** Whether free text could limit when a site is open. */
export function hasScheduleRestriction(notes: string): boolean {
  return findRestrictingSentences(notes).length > 0;
}
