import {readSingleDates} from './calendar.js';
import {ALL_DAYS} from './day-tokens.js';
import {resolveTimes} from './resolve-times.js';
import type {ClosureToken, OpeningRule, Schedule, Slot} from './rules.js';
import {applyExclusion, expandRule} from './slots.js';
import {isKind, type Token} from './tokens.js';
import {assertReadable, UnreadableHoursError} from './unreadable-hours.js';

interface OsmRule extends OpeningRule {
  calendar: ClosureToken[];
  isClosed: boolean;
  /** A rule after a comma adds to earlier ones; after a semicolon it replaces them on its days. */
  isAdditional: boolean;
}

const OSM_WORD_PATTERN =
  /^(?:Mo|Tu|We|Th|Fr|Sa|Su|PH|SH|Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec|off|open|closed)$/;
const OSM_TIME_RANGE_PATTERN = /\d\d:\d\d ?- ?\d\d:\d\d/g;
/** Signs of typed text, once each time range is a "T": "9:00", "Mo:", times before days, "Mo 9-5". */
const TYPED_TEXT_PATTERN =
  /\d:\d|\b[A-Z][a-z]:|(?:^|;) ?T ?[A-Z]|[A-Z][a-z] \d\d?-\d/;

/** Whether `text` keeps to the vocabulary of OpenStreetMap's `opening_hours`. */
export function isOsmSyntax(text: string): boolean {
  const rules = text.replace(/"[^"]*"/g, '');
  return (
    (rules.match(/\p{L}+/gu) ?? []).every(word =>
      OSM_WORD_PATTERN.test(word),
    ) && !TYPED_TEXT_PATTERN.test(rules.replace(OSM_TIME_RANGE_PATTERN, 'T'))
  );
}

function useTwentyFourHourClock(token: Token): Token {
  return token.kind === 'clockRange'
    ? {
        ...token,
        open: {...token.open, isExact: true},
        close: {...token.close, isExact: true},
      }
    : token;
}

function addToken(rule: OsmRule, token: Token): void {
  const lastDay = rule.days.at(-1);
  if (token.kind === 'days') {
    rule.days.push(...token.days);
  } else if (token.kind === 'weeks' && lastDay) {
    lastDay.weeksOfMonth = token.weeks;
  } else if (token.kind === 'months' && !rule.months) {
    rule.months = token.months;
  } else if (isKind(token, 'dates', 'holiday')) {
    rule.calendar.push(token);
  } else if (token.kind === 'times') {
    rule.times.push(token.range);
  } else if (token.kind === 'closed') {
    rule.isClosed = true;
  } else {
    throw new UnreadableHoursError(
      `A ${token.kind} token is not opening_hours syntax`,
    );
  }
}

function readRules(tokens: Token[]): OsmRule[] {
  const rules: OsmRule[] = [];
  let separator: Token | undefined;
  let isInComment = false;
  for (const token of tokens) {
    if (token.kind === 'bracket') {
      isInComment = !isInComment;
    } else if (isKind(token, 'break', 'comma')) {
      separator = isInComment ? separator : token;
    } else {
      assertReadable(!isInComment, 'A comment qualifies the schedule');
      let rule = rules.at(-1);
      const isRuleComplete =
        rule?.isClosed ||
        (rule?.times.length && !isKind(token, 'times', 'closed'));
      if (!rule || isRuleComplete || isKind(separator, 'break')) {
        rule = {
          days: [],
          times: [],
          calendar: [],
          isClosed: false,
          isAdditional: !isKind(separator, 'break'),
        };
        rules.push(rule);
      }
      addToken(rule, token);
      separator = undefined;
    }
  }
  return rules;
}

function applyClosedRule(
  slots: Slot[],
  {days, months, times, calendar}: OsmRule,
): Slot[] {
  assertReadable(times.length === 0, 'An "off" rule has times');
  if (days.length === 0 && !months) {
    assertReadable(
      calendar.length > 0 || slots.length === 0,
      'An "off" rule closes every day',
    );
    return slots;
  }
  assertReadable(
    !calendar.some(({kind}) => kind === 'dates'),
    'An "off" rule has both dates and days',
  );
  return applyExclusion(slots, {
    days: days.length > 0 ? days : undefined,
    months,
  });
}

function readOpenSlots({days, times, months, calendar}: OsmRule): Slot[] {
  const [dates] = calendar;
  assertReadable(times.length > 0, 'A rule has no times');
  if (
    calendar.length === 1 &&
    dates.kind === 'dates' &&
    days.length === 0 &&
    !months
  ) {
    return expandRule({days: readSingleDates(dates.ranges), times});
  }
  // "PH,Mo-Su" is every day.
  const isEveryDay =
    days.length === ALL_DAYS.length &&
    calendar.every(({kind}) => kind === 'holiday');
  assertReadable(
    calendar.length === 0 || isEveryDay,
    'A rule applies to part of the year',
  );
  assertReadable(days.length > 0, 'A rule has no days');
  return expandRule({days, times, months});
}

/** Removes and returns the date range of the only open rule. */
function takeSeason(rules: OsmRule[]): Schedule['season'] {
  const [rule, ...otherRules] = rules.filter(({isClosed}) => !isClosed);
  const dates = rule?.calendar[0];
  if (
    otherRules.length > 0 ||
    !isKind(dates, 'dates') ||
    dates.ranges.length > 1 ||
    !dates.ranges[0].end
  ) {
    return undefined;
  }
  rule.calendar.shift();
  return dates.ranges[0];
}

export function readOsmSchedule(tokens: Token[]): Schedule {
  const rules = readRules(resolveTimes(tokens.map(useTwentyFourHourClock)));
  const season = takeSeason(rules);
  let slotsByRule: Slot[][] = [];
  for (const rule of rules) {
    if (rule.isClosed) {
      slotsByRule = slotsByRule.map(slots => applyClosedRule(slots, rule));
      continue;
    }
    const newSlots = readOpenSlots(rule);
    if (!rule.isAdditional) {
      slotsByRule = slotsByRule.map(slots =>
        applyExclusion(slots, {days: rule.days, months: rule.months}),
      );
    }
    // The mapper of "Mo 09:00-11:00; Mo 13:00-15:00" probably meant both.
    assertReadable(
      slotsByRule.every(slots => slots.length > 0),
      'A rule replaces all of an earlier one',
    );
    slotsByRule.push(newSlots);
  }
  const slots = slotsByRule.flat();
  assertReadable(
    slots.every(({date}) => Boolean(date) === Boolean(slots[0].date)),
    'A single date replaces weekly hours',
  );
  return {
    slots,
    closures: rules.flatMap(rule => (rule.isClosed ? rule.calendar : [])),
    season,
  };
}
