import {DAY_SOURCE} from './day-tokens.js';
import {buildListSource, expandRanges, splitList} from './lists.js';
import {createTokenRule, type Token, type TokenRule} from './tokens.js';
import {assertReadable} from './unreadable-hours.js';

export const LAST_WEEK = -1;
export const NUMBERED_WEEKS = [1, 2, 3, 4, 5];
const ALL_WEEKS = [...NUMBERED_WEEKS, LAST_WEEK];

/** In the order of `ALL_WEEKS`. */
const ORDINAL_SOURCES = [
  '1 ?st|first|primer[oa]?s?|1er|1ro',
  '2 ?nd|second|segund[oa]s?|2do',
  '3 ?rd|third|tercer[oa]?s?|3er|3ro',
  '4th|fourth|forth|cuart[oa]s?|4to',
  '5th|fifth|quint[oa]s?|5to',
  'last|final|ultim[oa]s?',
];
const ORDINAL_PATTERN = new RegExp(
  ORDINAL_SOURCES.map(source => `(${source})`).join('|'),
  'g',
);

export const WEEKS_SOURCE = buildListSource(`(?:${ORDINAL_SOURCES.join('|')})`);

function buildWeekTokens(
  items: {value: number; endsRange: boolean}[],
): Token[] {
  assertReadable(
    items.every(
      ({value, endsRange}, index) =>
        !endsRange || value > Math.abs(items[index - 1].value),
    ),
    'A range of weeks does not ascend, as in "second to last"',
  );
  return [{kind: 'weeks', weeks: expandRanges(items, ALL_WEEKS)}];
}

function readOrdinals(text: string): Token[] {
  assertReadable(
    !/(?:2nd|second|3rd|third) last/.test(text),
    '"Second last" counts from the end',
  );
  return buildWeekTokens(
    splitList(text, ORDINAL_PATTERN).map(({match, endsRange}) => ({
      value: ALL_WEEKS[match.slice(1).findIndex(Boolean)],
      endsRange,
    })),
  );
}

function readWeekNumbers(text: string): Token[] {
  return buildWeekTokens(
    splitList(text, /(?<!\d)-1|\d/g).map(({match, endsRange}) => ({
      value: Number(match[0]),
      endsRange,
    })),
  );
}

export const WEEK_RULES: TokenRule[] = [
  // The monthly token keeps "2nd week: Tuesday" from reading as a plain "2nd Tuesday".
  createTokenRule(
    `(${WEEKS_SOURCE})(?: (?:weeks?|wks?|semanas?|only)|:)`,
    ([, list]) => [...readOrdinals(list), {kind: 'monthly'}],
  ),
  createTokenRule(WEEKS_SOURCE, ([list]) => readOrdinals(list)),
  // "Wed (2,4)".
  createTokenRule(
    String.raw`(?<=${DAY_SOURCE} ?)\(([1-5](?: ?[,&] ?[1-5])*)\)`,
    ([, list]) => [
      {kind: 'bracket'},
      ...readWeekNumbers(list),
      {kind: 'bracket'},
    ],
  ),
  // OpenStreetMap's "[1,3]", "[1-3]" and "[-1]".
  createTokenRule(
    String.raw`\[((?:-1|[1-5](?:-[1-5])?)(?:, ?(?:-1|[1-5](?:-[1-5])?))*)\]`,
    ([, list]) => readWeekNumbers(list),
  ),
  createTokenRule(
    '(?:(?:of|in) )?(?:(?:the|each|every|any) )month|of (?:the )?(?:month|mo)|(?:once|twice) (?:a|per) month|monthly|(?:de cada|del|cada) mes',
    () => [{kind: 'monthly'}],
  ),
];
