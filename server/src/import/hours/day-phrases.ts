import {MINUTES_PER_DAY} from './clock-range.js';
import {ALL_DAYS} from './day-tokens.js';
import {isKind, type Token, type TokenOf} from './tokens.js';
import {assertReadable} from './unreadable-hours.js';

type DaysToken = TokenOf<'days'>;

function isDaily({days}: DaysToken): boolean {
  return days.length === ALL_DAYS.length;
}

export function restrictToWeeks(
  {days}: Pick<DaysToken, 'days'>,
  weeksOfMonth: number[],
): DaysToken {
  assertReadable(
    days.every(day => !day.weeksOfMonth),
    'A day has two lists of weeks',
  );
  return {kind: 'days', days: days.map(day => ({...day, weeksOfMonth}))};
}

/** "2nd & 4th Tuesday", with "monthly" before it or "of the month" after it. */
function mergeLeadingWeeks(tokens: Token[]): Token[] {
  const output: Token[] = [];
  for (let index = 0; index < tokens.length; index++) {
    const [token, days, next] = tokens.slice(index, index + 3);
    if (token.kind !== 'weeks' || !isKind(days, 'days')) {
      output.push(token);
      continue;
    }
    const isOfTheMonth = isKind(next, 'monthly');
    assertReadable(
      !isKind(tokens[index - 1], 'days') || isKind(tokens[index - 2], 'weeks'),
      'Weeks stand between two days',
    );
    // "3rd Saturday and Wednesdays" is weekly on Wednesday.
    assertReadable(
      days.days.length === 1 ||
        isOfTheMonth ||
        (days.days.length === 2 && token.weeks.length > 1 && !days.isRecurring),
      'Weeks apply to the first day of a list or to all',
    );
    output.push(restrictToWeeks(days, token.weeks));
    index += isOfTheMonth ? 2 : 1;
  }
  return output;
}

/** "Tuesday 2nd & 4th" and "Tuesday (2nd & 4th)". */
function mergeTrailingWeeks(tokens: Token[]): Token[] {
  const output: Token[] = [];
  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index];
    const isBracketed = isKind(output.at(-1), 'bracket');
    const offset = isBracketed ? -2 : -1;
    const days = output.at(offset);
    if (token.kind === 'weeks' && isKind(days, 'days')) {
      assertReadable(
        days.days.length === 1,
        'Weeks apply to the last day of a list or to all',
      );
      output.splice(offset, 2, restrictToWeeks(days, token.weeks));
      index += isBracketed && isKind(tokens[index + 1], 'bracket') ? 1 : 0;
    } else {
      output.push(token);
    }
  }
  return output;
}

function joinDays(first: DaysToken, second: DaysToken): DaysToken {
  // In "daily, Mon-Fri" the named days say what "daily" means.
  if (isDaily(first) || isDaily(second)) {
    return isDaily(first) ? second : first;
  }
  const isRepeated = first.days.some(earlier =>
    second.days.some(
      later =>
        earlier.day === later.day &&
        !(earlier.weeksOfMonth && later.weeksOfMonth),
    ),
  );
  assertReadable(!isRepeated, 'A list names a day twice');
  return {kind: 'days', days: [...first.days, ...second.days]};
}

/** "Mon, 1st Wed & 3rd Fri" is one list. */
function mergeDayLists(tokens: Token[]): Token[] {
  const output: Token[] = [];
  for (const token of tokens) {
    const previousIndex =
      token.kind === 'days'
        ? output.findLastIndex(({kind}) => kind !== 'comma')
        : -1;
    const previous = output[previousIndex];
    if (token.kind === 'days' && isKind(previous, 'days')) {
      output.splice(previousIndex, Infinity, joinDays(previous, token));
    } else {
      output.push(token);
    }
  }
  return output;
}

/** Reduces each phrase that selects days to one `days` token. */
export function mergeDayPhrases(tokens: Token[]): Token[] {
  return mergeDayLists(mergeTrailingWeeks(mergeLeadingWeeks(tokens)));
}

/** Of two mentions of the same days, the one that says less. */
function findRedundantDays(
  first: DaysToken,
  second: DaysToken,
): DaysToken | undefined {
  const addsWeeks =
    first.days.length === second.days.length &&
    first.days.every(
      ({day, weeksOfMonth}, index) =>
        !weeksOfMonth &&
        second.days[index].weeksOfMonth &&
        second.days[index].day === day,
    );
  return addsWeeks ? first : [first, second].find(isDaily);
}

/**
 * Leaves one `days` token in a text of one rule that names its days twice, as in
 * "Daily 11-1, Mon-Fri" and "Sat 9-11 (3rd Sat)", or not at all, as in "Open 24 hours".
 */
export function simplifyDays(tokens: Token[]): Token[] {
  const parts = tokens.filter(token => isKind(token, 'days', 'times'));
  const [first, last] = [parts.at(0), parts.at(-1)];
  if (
    parts.length === 1 &&
    isKind(first, 'times') &&
    first.range.close - first.range.open === MINUTES_PER_DAY
  ) {
    return [{kind: 'days', days: ALL_DAYS.map(day => ({day}))}, ...tokens];
  }
  const dayCount = parts.filter(({kind}) => kind === 'days').length;
  if (dayCount !== 2 || !isKind(first, 'days') || !isKind(last, 'days')) {
    return tokens;
  }
  const redundantDays = findRedundantDays(first, last);
  return tokens.filter(token => token !== redundantDays);
}
