import {FIELD_LIMITS} from '../../resources/field-schemas.js';
import {mergeDayPhrases} from './day-phrases.js';
import {extractExclusions, type TypedExclusion} from './exclusions.js';
import {resolveTimes} from './resolve-times.js';
import type {Schedule, Slot} from './rules.js';
import {
  applyExclusion,
  assertNoConflict,
  expandRule,
  isAffected,
} from './slots.js';
import {isKind, type Token} from './tokens.js';
import {
  pairDaysWithTimes,
  type Qualifier,
  type TypedRule,
  type TypedRules,
} from './typed-rules.js';
import {assertReadable} from './unreadable-hours.js';
import {applyWeekQualifiers} from './week-qualifiers.js';

/** A period covers every rule from the head of their clause, or from a clause of its own at either end. */
function coversAllRules(
  {clauseIndex, ruleCount}: Qualifier,
  rules: TypedRule[],
): boolean {
  const clauseRuleCount = rules.filter(
    rule => rule.clauseIndex === clauseIndex,
  ).length;
  if (ruleCount === 0) {
    return clauseRuleCount === 0 || clauseRuleCount === rules.length;
  }
  return (
    ruleCount === rules.length && (clauseRuleCount === 0 || rules.length === 1)
  );
}

/** Gives the rules their months, and returns the season. */
function applyPeriods({rules, qualifiers}: TypedRules): Schedule['season'] {
  const periods = qualifiers.filter(
    ({token}) => !isKind(token, 'weeks', 'monthly'),
  );
  if (periods.length === 0) {
    return undefined;
  }
  const [first] = periods;
  const isShared = periods.length === 1 && coversAllRules(first, rules);
  if (
    isShared &&
    first.token.kind === 'dates' &&
    first.token.ranges.length === 1
  ) {
    return first.token.ranges[0];
  }
  const isOnePerRule =
    periods.length === rules.length &&
    periods.every(
      ({ruleCount}, index) => ruleCount === first.ruleCount + index,
    );
  assertReadable(
    isShared || isOnePerRule,
    'A period applies to some rules or to all',
  );
  rules.forEach((rule, index) => {
    const {token} = isShared ? first : periods[index];
    assertReadable(token.kind === 'months', 'A rule has dates of its own');
    rule.months = token.months;
  });
  return undefined;
}

function applyExclusions(
  rules: TypedRule[],
  exclusions: TypedExclusion[],
): Slot[] {
  let slotsByRule = rules.map(expandRule);
  for (const exclusion of exclusions) {
    const affectedRules = slotsByRule.filter(slots =>
      slots.some(slot => isAffected(slot, exclusion)),
    );
    assertReadable(
      exclusion.isStandalone || affectedRules.length <= 1,
      'An exception applies to one rule or to all',
    );
    slotsByRule = slotsByRule.map(slots => applyExclusion(slots, exclusion));
  }
  assertReadable(
    slotsByRule.every(slots => slots.length > 0),
    'A rule is both open and closed',
  );
  return slotsByRule.flat();
}

/** Reads hours as people type them, where every rule adds to the others. */
export function readTypedSchedule(input: Token[]): Schedule {
  const {tokens, exclusions, closures} = extractExclusions(
    mergeDayPhrases(resolveTimes(input)),
  );
  const typedRules = pairDaysWithTimes(tokens);
  applyWeekQualifiers(typedRules);
  const season = applyPeriods(typedRules);
  const slots = applyExclusions(typedRules.rules, exclusions);
  assertReadable(
    slots.length <= FIELD_LIMITS.intervalCount,
    'There are too many intervals',
  );
  assertNoConflict(slots);
  return {slots, closures, season};
}
