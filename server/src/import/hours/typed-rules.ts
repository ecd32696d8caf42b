import {readSingleDates} from './calendar.js';
import {restrictToWeeks} from './day-phrases.js';
import type {OpeningRule} from './rules.js';
import {isKind, type Token, type TokenOf} from './tokens.js';
import {assertReadable} from './unreadable-hours.js';

export interface TypedRule extends OpeningRule {
  /** The number of breaks before the rule. */
  clauseIndex: number;
  isRecurring?: boolean;
}

/** A token that restricts rules from outside their days and times. */
export interface Qualifier {
  token: Token;
  clauseIndex: number;
  /** The number of complete rules before the token. */
  ruleCount: number;
}

export interface TypedRules {
  rules: TypedRule[];
  qualifiers: Qualifier[];
}

function isComplete({days, times}: TypedRule): boolean {
  return days.length > 0 && times.length > 0;
}

function isSingleDates(token?: Token): token is TokenOf<'dates'> {
  return isKind(token, 'dates') && token.ranges.every(({end}) => !end);
}

/** Makes days of single dates, and checks the weekday of "Saturday, January 16, 2027". */
function convertSingleDates(tokens: Token[]): Token[] {
  const output: Token[] = [];
  for (const token of tokens) {
    if (!isSingleDates(token)) {
      output.push(token);
      continue;
    }
    const days = readSingleDates(token.ranges);
    const offset = isKind(output.at(-1), 'comma', 'bracket') ? -2 : -1;
    const weekdays = output.at(offset);
    if (isKind(weekdays, 'days')) {
      assertReadable(
        days.every(
          ({day}) => weekdays.days.length === 1 && weekdays.days[0].day === day,
        ) &&
          (days.length > 1 || !weekdays.isRecurring),
        'A date does not match its weekday',
      );
      output.splice(offset);
    }
    output.push({kind: 'days', days});
  }
  return output;
}

/**
 * Pairs days with times. A text keeps one order throughout, "Mon 9-5, Tue 1-3" or
 * "9-5 Mon, 1-3 Tue", so the kind of token that it starts with starts each rule.
 */
export function pairDaysWithTimes(input: Token[]): TypedRules {
  const tokens = convertSingleDates(input);
  const leadingKind = tokens.find(token =>
    isKind(token, 'days', 'times'),
  )?.kind;
  const rules: TypedRule[] = [];
  const qualifiers: Qualifier[] = [];
  let clauseIndex = 0;
  for (const token of tokens) {
    let rule = rules.at(-1);
    if (token.kind === 'break') {
      clauseIndex++;
    } else if (isKind(token, 'days', 'times')) {
      if (!rule || (token.kind === leadingKind && isComplete(rule))) {
        rule = {days: [], times: [], clauseIndex};
        rules.push(rule);
      }
      // "Monday\n9-5" is one rule, but not the middle of "Sun 1-3, Monday; 9-5".
      assertReadable(
        isComplete(rule) ||
          rule.clauseIndex === clauseIndex ||
          rules.at(-2)?.clauseIndex !== rule.clauseIndex,
        'A rule spans two clauses',
      );
      if (token.kind === 'times') {
        rule.times.push(token.range);
      } else {
        assertReadable(rule.days.length === 0, 'Days have no times');
        Object.assign(rule, {days: token.days, isRecurring: token.isRecurring});
      }
    } else if (!isKind(token, 'comma', 'bracket')) {
      const ruleCount = rules.length - (rule && !isComplete(rule) ? 1 : 0);
      qualifiers.push({token, clauseIndex, ruleCount});
    }
  }
  assertReadable(
    rules.length > 0 && rules.every(isComplete),
    'Days or times are missing',
  );
  return {rules, qualifiers};
}

function isMonthly({days}: TypedRule): boolean {
  return days.every(({weeksOfMonth, date}) => weeksOfMonth ?? date);
}

/** The weeks of "Friday 10-12 (1st and 3rd only)". */
function applyTrailingWeeks(
  rules: TypedRule[],
  {clauseIndex, ruleCount}: Qualifier,
  weeks: number[],
): void {
  const rule = rules[ruleCount - 1];
  assertReadable(
    rule?.days.length === 1 &&
      rule.times.length === 1 &&
      (rules.length === 1 || rule.clauseIndex === clauseIndex),
    'Weeks have no single day and time range',
  );
  rule.days = restrictToWeeks(rule, weeks).days;
}

/** Refuses any text in which a monthly rule could pass for a weekly one. */
export function applyWeekQualifiers({rules, qualifiers}: TypedRules): void {
  const weekQualifiers = qualifiers.filter(({token}) =>
    isKind(token, 'weeks', 'monthly'),
  );
  for (const qualifier of weekQualifiers) {
    if (qualifier.token.kind === 'weeks') {
      applyTrailingWeeks(rules, qualifier, qualifier.token.weeks);
    }
  }
  const ruleClauses = new Set(rules.map(({clauseIndex}) => clauseIndex));
  const weeklyClauses = new Set(
    rules.filter(rule => !isMonthly(rule)).map(({clauseIndex}) => clauseIndex),
  );
  for (const {clauseIndex} of weekQualifiers) {
    assertReadable(
      ruleClauses.has(clauseIndex)
        ? !weeklyClauses.has(clauseIndex)
        : weeklyClauses.size === 0,
      'A monthly rule has no weeks',
    );
  }
  rules.forEach((rule, index) => {
    // The Thursday of "1st & 3rd Tue 9-11 and Thu 1-3".
    const previous = rules[index - 1];
    const mayInheritWeeks =
      previous?.clauseIndex === rule.clauseIndex && isMonthly(previous);
    assertReadable(
      !mayInheritWeeks ||
        isMonthly(rule) ||
        rule.isRecurring ||
        rule.days.length > 2,
      'Weeks apply to one rule or to the next as well',
    );
  });
}
