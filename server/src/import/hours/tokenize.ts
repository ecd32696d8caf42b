import {FIELD_LIMITS} from '../../resources/field-schemas.js';
import {DATE_RULES} from './date-tokens.js';
import {DAY_RULES, DAY_SOURCE, expandCompactDays} from './day-tokens.js';
import {HOLIDAY_RULES} from './holidays.js';
import {CLOCK_RANGE_SOURCE, TIME_RULES} from './time-tokens.js';
import {isKind, type Token} from './tokens.js';
import {assertReadable, UnreadableHoursError} from './unreadable-hours.js';
import {WEEK_RULES, WEEKS_SOURCE} from './week-tokens.js';
import {FALLBACK_RULES, PUNCTUATION_RULES, WORD_RULES} from './word-tokens.js';

/** The whitelist. The first rule that matches wins, so phrases precede their words. */
const TOKEN_RULES = [
  ...PUNCTUATION_RULES,
  ...WORD_RULES,
  ...HOLIDAY_RULES,
  ...DATE_RULES,
  ...TIME_RULES,
  ...WEEK_RULES,
  ...DAY_RULES,
  ...FALLBACK_RULES,
];

/** "Every second Tuesday" and "every 3rd week" may be intervals, not weeks of the month. */
const INTERVAL_PATTERN =
  /\b(?:every|each) (?:second(?![ ,]+(?:and|&|fourth))|(?:2nd|3rd|third|4th|fourth) (?:week|wk))/;
/** Together, as in "Wed/Sat 10-12/2-4", these may pair each day with one range. */
const SLASH_PATTERNS = [
  `(?:${WEEKS_SOURCE} )?${DAY_SOURCE}`,
  CLOCK_RANGE_SOURCE,
].map(source => new RegExp(`/ ?${source}`));
/** Where an export dropped a space or a line break: "SatLast", "June 26July 10". */
const JOINED_WORDS_PATTERN = /(?<=[a-z\d])(?=[A-Z][a-z]{2})/g;
const SPANISH_DAY_PATTERN = /\b(?:lun|mie|jue|vie|sab|dom)\b/;

/** Lower case, with one spelling of dashes, quotes, spaces, "a.m." and "24/7". */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(JOINED_WORDS_PATTERN, ' ')
    .toLowerCase()
    .replace(/[\p{M}'’‘`\u200b]/gu, '')
    .replace(/[\p{Pd}−~]+/gu, '-')
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, space => (/[\r\n]/.test(space) ? '\n' : ' '))
    .replace(/(?<![a-z])([ap])\. ?m\b\.?/g, '$1m')
    .replace(/\d ?[ap]m(?=[a-z])/g, '$& ')
    .replace(/(?<=\d ?[ap]m)\.(?= ?-| to )/g, '')
    .replace(/ de la (manana|tarde|noche)/g, (_match, period) =>
      period === 'manana' ? 'am' : 'pm',
    )
    .replace(/\b24 ?\/ ?7(?:\/365)?\b/g, 'daily 24 hours');
}

function assertSingleReading(text: string): void {
  assertReadable(
    text.includes('month') || !INTERVAL_PATTERN.test(text),
    '"Every second" has two readings',
  );
  assertReadable(
    !SLASH_PATTERNS.every(pattern => pattern.test(text)),
    'Ranges may pair with days',
  );
}

function matchRule(
  text: string,
  offset: number,
): {tokens: Token[]; length: number} {
  for (const {pattern, read} of TOKEN_RULES) {
    pattern.lastIndex = offset;
    const match = pattern.exec(text);
    if (match) {
      return {tokens: read(match), length: match[0].length};
    }
  }
  throw new UnreadableHoursError(
    `No rule matches "${text.slice(offset, offset + 20)}"`,
  );
}

/** Throws `UnreadableHoursError` on the first word that no rule knows. */
export function tokenizeText(rawText: string): Token[] {
  assertReadable(
    rawText.length <= FIELD_LIMITS.hoursNote,
    `The text has ${rawText.length} characters`,
  );
  let text = expandCompactDays(normalizeText(rawText));
  if (SPANISH_DAY_PATTERN.test(text)) {
    text = text.replace(/\bmar\b/g, 'martes');
  }
  assertSingleReading(text);

  const tokens: Token[] = [];
  for (let offset = 0; offset < text.length;) {
    const match = matchRule(text, offset);
    assertReadable(
      !isKind(tokens.at(-1), 'weeks') || !isKind(match.tokens[0], 'remark'),
      'An ordinal is part of a name, as in "First Church"',
    );
    tokens.push(...match.tokens);
    offset += match.length;
  }
  return tokens;
}
