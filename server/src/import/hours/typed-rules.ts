import {readSingleDates} from './calendar.js';
import {simplifyDays} from './day-phrases.js';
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
  /** True when the token precedes all days and times. */
  isHeading: boolean;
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
  const tokens = simplifyDays(convertSingleDates(input));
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
        // The "2-4" of "Tuesday 2-4 9-11am" is not a time.
        assertReadable(
          token.range.open >= (rule.times.at(-1)?.close ?? 0),
          'Time ranges are out of order',
        );
        rule.times.push(token.range);
      } else {
        assertReadable(rule.days.length === 0, 'Days have no times');
        Object.assign(rule, {days: token.days, isRecurring: token.isRecurring});
      }
    } else if (!isKind(token, 'comma', 'bracket')) {
      const ruleCount = rules.length - (rule && !isComplete(rule) ? 1 : 0);
      qualifiers.push({token, clauseIndex, ruleCount, isHeading: !rule});
    }
  }
  assertReadable(
    rules.length > 0 && rules.every(isComplete),
    'Days or times are missing',
  );
  return {rules, qualifiers};
}
