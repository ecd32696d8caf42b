import {buildListSource, expandRanges, splitList} from './lists.js';
import {createTokenRule, type Token, type TokenRule} from './tokens.js';
import {assertReadable} from './unreadable-hours.js';

export const ALL_DAYS = [0, 1, 2, 3, 4, 5, 6];
const [SUNDAY, , TUESDAY, , THURSDAY, , SATURDAY] = ALL_DAYS;

/** Indexed by day. "We" before a word is the pronoun, unless the word continues a list. */
const DAY_SOURCES = [
  'sundays?|sun|su|domingos?|dom',
  'mondays?|mons?|mo|m|lunes|lun',
  'tuesdays?|tues?|tu|martes',
  'wednesdays?|weds?|we(?! (?!and |to |th|fr|sa|off|closed)[a-z])|w|miercoles|mie',
  'thursdays?|thurs?|thrs|thu|th|r|jueves|jue',
  'fridays?|fri|fr|f|viernes|vie',
  'saturdays?|sats?|sa|sabados?|sab',
];
const DAY_PATTERNS = DAY_SOURCES.map(source => new RegExp(`^(?:${source})$`));

export const DAY_SOURCE = `(?<![a-z])(?:${DAY_SOURCES.join('|')}|t|s)(?![a-z])`;
const DAY_PATTERN = new RegExp(DAY_SOURCE, 'g');

/** Initials in weekday order, such as "mwf" and "mtwthf", but not "St" or "Mrs". */
const COMPACT_DAYS_PATTERN =
  /\b(?!(?:st|mt|sw|sr|mr|m?r?s|sum|ft)\b)(?=[a-z]{2})(su?)?(m)?(tu?(?!h))?(w)?(th?|r)?(f)?(sa?)?\b/g;

/** Rewrites "mwf" as "m,w,f". */
export function expandCompactDays(text: string): string {
  return text.replace(
    COMPACT_DAYS_PATTERN,
    initials => initials.match(/s[ua]?|t[uh]?|./g)?.join(',') ?? '',
  );
}

/** "T" and "S" each stand for two days; their position in the list tells which. */
function resolveInitial(
  initial: string,
  earlierDays: number[],
  listedDays: number[],
): number {
  const isTaken = (day: number) =>
    earlierDays.includes(day) || listedDays.includes(day);
  if (initial === 't') {
    const followsTuesday = earlierDays.some(day => day >= TUESDAY);
    return followsTuesday && !isTaken(THURSDAY) ? THURSDAY : TUESDAY;
  }
  assertReadable(listedDays.length > 1, '"S" alone is Saturday or Sunday');
  return isTaken(SATURDAY) || (earlierDays.length === 0 && !isTaken(SUNDAY))
    ? SUNDAY
    : SATURDAY;
}

function readDayList(text: string): number[] {
  const items = splitList(text, DAY_PATTERN);
  const names = items.map(({match}) => match[0]);
  const listedDays = names.map(name =>
    DAY_PATTERNS.findIndex(pattern => pattern.test(name)),
  );
  assertReadable(
    !listedDays.includes(-1) || !text.includes('day'),
    'A lone letter among full names is a slip, as in "Monday,s"',
  );
  const days: number[] = [];
  listedDays.forEach((day, index) => {
    days.push(day < 0 ? resolveInitial(names[index], days, listedDays) : day);
  });
  // "M-W-F" is a list.
  const isHyphenatedList = items.some(
    (item, index) => item.endsRange && items[index - 1].endsRange,
  );
  assertReadable(
    isHyphenatedList || !/\bt ?- ?(?:th|r)\b|- ?[ts]\b|\bs ?- ?s/.test(text),
    'A range of initials such as "T-Th" or "M-S" has two readings',
  );
  return expandRanges(
    items.map(({endsRange}, index) => ({
      value: days[index],
      endsRange: endsRange && !isHyphenatedList,
    })),
    ALL_DAYS,
  );
}

function buildDayTokens(days: number[], isRecurring: boolean): Token[] {
  return [{kind: 'days', days: days.map(day => ({day})), isRecurring}];
}

export const DAY_RULES: TokenRule[] = [
  createTokenRule(
    String.raw`(every |each |todos los |cada )?(${buildListSource(String.raw`${DAY_SOURCE}(?! ?\[)\.?`)})`,
    ([, every, list]) =>
      buildDayTokens(
        readDayList(list),
        Boolean(every) || list.includes('days'),
      ),
  ),
  // A day before OpenStreetMap's "[1,3]" stands apart from the rest of its list.
  createTokenRule(DAY_SOURCE, ([name]) =>
    buildDayTokens(readDayList(name), false),
  ),
  createTokenRule('week ?days|entre semana', () =>
    buildDayTokens([1, 2, 3, 4, 5], true),
  ),
  createTokenRule('weekends|fines de semana', () =>
    buildDayTokens([SUNDAY, SATURDAY], true),
  ),
  createTokenRule(
    'daily|every ?day|all days|(?:7|seven) days(?: a | per |/)week|365 days a year|todos los dias|diario|diariamente',
    () => buildDayTokens(ALL_DAYS, true),
  ),
];
