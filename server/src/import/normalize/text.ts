import {FIELD_LIMITS} from '../../resources/field-schemas.js';
import {hasScheduleRestriction} from '../hours/schedule-notes.js';
import type {RowContext} from './row-context.js';

/** Acronyms without a vowel, such as VFW, need no entry. */
const ACRONYMS = new Set(
  `YMCA YWCA AME AMEZ CME UMC UCC SDA COGIC ELCA WIC SNAP TEFAP USDA USA US USO
   ISD USD STEM KIPP PAL CYO ES ESL ELC EOC HUD HIV AIDS LGBTQIA NAACP ICNA CAMBA
   NYCHA UCLA CUNY SUNY PO NE SE II III IV VI VII VIII`.split(/\s+/),
);
const ABBREVIATIONS = new Set(
  `ST STS DR MT FT JR SR MR MRS RD LN CT PL PK SQ BLVD BLDG CTR CNTR SCH SCHL
   CH HTS TWP TRL SVC SVCS RM FL`.split(/\s+/),
);
const SMALL_WORDS = new Set(
  'and at by de del for in of on the to with'.split(' '),
);
const WORD_PATTERN = /[\p{L}\d][\p{L}\d'’]*/gu;
/** A name this short and in capitals is an acronym. */
const SHORT_NAME_PATTERN = /^[A-Z]{1,4}$/;

const PHONE_OR_EMAIL =
  /(\+?1[-. ]?)?(\(\d{3}\)|\b\d{3})[-. ]{0,2}\d{3}[-. ]\d{4}\b|[\w.+-]{1,64}@[\w.-]+\w/
    .source;
const CAPITALIZED_WORDS = /\b[A-Z][\w'-]{1,30}(?: [A-Z][\w'-]{1,30}){0,3}/
  .source;
const CONTACT_PATTERN = new RegExp(
  `( ?${CAPITALIZED_WORDS})?[,:]? ?(?:at |on |@ |- )?(?:${PHONE_OR_EMAIL})`,
  'g',
);
const REQUEST_PATTERN = new RegExp(
  `(?<=\\b(?:[Aa]sk for|[Cc]ontact:?|[Cc]all) )${CAPITALIZED_WORDS}`,
  'g',
);
const CONTACT_VERB_PATTERN = /^.*\b(call|text|contact|e-?mail)\b/i;
const COMMON_WORD_PATTERN =
  /\b(agency|site|pantry|church|office|us|for|to|in|the|only|required|id)\b/i;

function convertWord(word: string, offset: number, text: string): string {
  const upperCase = word.toUpperCase();
  const lowerCase = word.toLowerCase();
  const isAcronym =
    ACRONYMS.has(upperCase) ||
    (/^\d*[B-DF-HJ-NP-TV-XZ]+$/.test(upperCase) &&
      !ABBREVIATIONS.has(upperCase) &&
      !/\d(ST|ND|RD|TH)$/.test(upperCase)) ||
    (SHORT_NAME_PATTERN.test(word) && text.startsWith(`(${word})`, offset - 1));
  if (isAcronym || /^\d+\p{L}$/u.test(word)) {
    return upperCase;
  }
  if (offset > 0 && SMALL_WORDS.has(lowerCase)) {
    return lowerCase;
  }
  return lowerCase.replace(/^.|(?<=^mc|^[od]['’]).(?=..)/gu, letter =>
    letter.toUpperCase(),
  );
}

/** Title case on one line. Text in mixed case keeps its letters. */
export function toReadableCase(text: string): string {
  const line = text.replaceAll('\n', ' ');
  const isMixedCase =
    line !== line.toUpperCase() && line !== line.toLowerCase();
  return isMixedCase ? line : line.replace(WORD_PATTERN, convertWord);
}

export function toReadableName(text: string): string {
  return SHORT_NAME_PATTERN.test(text) ? text : toReadableCase(text);
}

/** Capitalized words can also be a condition, as in "By Appointment". */
function isPersonName(words: string): boolean {
  return (
    !COMMON_WORD_PATTERN.test(words) &&
    !hasScheduleRestriction(`call ${words.trim()}`)
  );
}

/** Removes phone numbers, e-mail addresses and contact people's names from prose. */
export function removeContactDetails(text: string): string {
  return text
    .replace(CONTACT_PATTERN, (_, words = '') =>
      isPersonName(words)
        ? (CONTACT_VERB_PATTERN.exec(words)?.[0] ?? '')
        : words,
    )
    .replace(REQUEST_PATTERN, words => (isPersonName(words) ? 'staff' : words))
    .trim();
}

export function splitSentences(text: string): string[] {
  return text.split(/\n|(?<=[\w)]{3}[.!?]|ID\.|\+\.) (?=[A-Z])/);
}

export function limitLength(
  text: string,
  field: 'name' | 'eligibility' | 'hoursNote',
  {warnings}: RowContext,
): string {
  const maxLength = FIELD_LIMITS[field];
  if (text.length <= maxLength) {
    return text;
  }
  warnings.push({
    code: 'shortened_field',
    message: `${field} was cut from ${text.length} to ${maxLength} characters`,
  });
  return truncateText(text, maxLength);
}

export function truncateText(text: string, maxLength: number): string {
  return text.length > maxLength
    ? `${text.slice(0, maxLength - 1).replace(/\p{Surrogate}$/u, '')}…`
    : text;
}
