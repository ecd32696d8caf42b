import {restrictToWeeks} from './day-phrases.js';
import {isKind} from './tokens.js';
import type {Qualifier, TypedRule, TypedRules} from './typed-rules.js';
import {assertReadable} from './unreadable-hours.js';

function isMonthly({days}: TypedRule): boolean {
  return days.every(({weeksOfMonth, date}) => weeksOfMonth ?? date);
}

/** The weeks of "Friday 10-12 (1st and 3rd only)" and "3rd week: Friday 10-12". */
function applyDetachedWeeks(
  rules: TypedRule[],
  {clauseIndex, ruleCount}: Qualifier,
  weeks: number[],
): void {
  const rule = rules[Math.max(0, ruleCount - 1)];
  assertReadable(
    rule.days.length === 1 &&
      rule.times.length === 1 &&
      (rules.length === 1 || rule.clauseIndex === clauseIndex),
    'Weeks have no single day and time range',
  );
  rule.days = restrictToWeeks(rule, weeks).days;
}

function assertSeparateWeeks(previous: TypedRule, rule: TypedRule): void {
  if (previous.clauseIndex !== rule.clauseIndex || isMonthly(rule)) {
    return;
  }
  // The Thursday of "1st & 3rd Tue 9-11 and Thu 1-3".
  assertReadable(
    !isMonthly(previous) || rule.isRecurring || rule.days.length > 2,
    'Weeks apply to one rule or to the next as well',
  );
  // The 3rd Saturday of "Sat 9-11 3rd Sat only, Mon 1-3".
  const [{day, weeksOfMonth}] = rule.days;
  assertReadable(
    !weeksOfMonth || previous.days.every(selection => selection.day !== day),
    'Weeks belong to the rule before them or after them',
  );
}

/** Applies detached weeks, and refuses any text in which a monthly rule could pass for a weekly one. */
export function applyWeekQualifiers({rules, qualifiers}: TypedRules): void {
  const weekQualifiers = qualifiers.filter(({token}) =>
    isKind(token, 'weeks', 'monthly'),
  );
  for (const qualifier of weekQualifiers) {
    if (qualifier.token.kind === 'weeks') {
      applyDetachedWeeks(rules, qualifier, qualifier.token.weeks);
    }
  }
  const ruleClauses = new Set(rules.map(({clauseIndex}) => clauseIndex));
  const weeklyClauses = new Set(
    rules.filter(rule => !isMonthly(rule)).map(({clauseIndex}) => clauseIndex),
  );
  for (const {clauseIndex, isHeading} of weekQualifiers) {
    const coversAllRules = isHeading || !ruleClauses.has(clauseIndex);
    assertReadable(
      coversAllRules
        ? weeklyClauses.size === 0
        : !weeklyClauses.has(clauseIndex),
      'A monthly rule has no weeks',
    );
  }
  rules
    .slice(1)
    .forEach((rule, index) => assertSeparateWeeks(rules[index], rule));
}
