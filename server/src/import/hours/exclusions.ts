import type {ClosureToken, Exclusion} from './rules.js';
import {isKind, type Token, type TokenOf} from './tokens.js';
import {assertReadable} from './unreadable-hours.js';

export interface TypedExclusion extends Exclusion {
  /** True for a clause of its own, which applies to every rule. */
  isStandalone: boolean;
}

interface Extraction {
  /** The tokens that say when the site is open. */
  tokens: Token[];
  exclusions: TypedExclusion[];
  closures: ClosureToken[];
}

const SELECTOR_KINDS = ['days', 'months', 'dates', 'holiday'] as const;
type Selector = TokenOf<(typeof SELECTOR_KINDS)[number]>;

/** The list at `start`, such as "weekends, holidays and Fridays in July". */
function takeSelectors(
  tokens: Token[],
  start: number,
): {groups: Selector[][]; end: number} {
  const groups: Selector[][] = [];
  let end = start;
  for (
    let index = start;
    isKind(tokens[index], 'comma', ...SELECTOR_KINDS);
    index++
  ) {
    const token = tokens[index];
    if (isKind(token, ...SELECTOR_KINDS)) {
      const group = index === end ? groups.pop() : undefined;
      groups.push([...(group ?? []), token]);
      end = index + 1;
    }
  }
  return {groups, end};
}

/** The selectors of one group, with no comma between them, must all hold. */
function addGroup(
  extraction: Extraction,
  group: Selector[],
  isStandalone: boolean,
): void {
  if (group.length === 1 && isKind(group[0], 'dates', 'holiday')) {
    extraction.closures.push(group[0]);
    return;
  }
  const days = group.find(token => token.kind === 'days')?.days;
  const months = group.find(token => token.kind === 'months')?.months;
  assertReadable(
    group.length === (days && months ? 2 : 1),
    'A closure mixes days and dates',
  );
  extraction.exclusions.push({days, months, isStandalone});
}

function isDate(token: Selector): boolean {
  return (
    token.kind === 'dates' || (token.kind === 'holiday' && Boolean(token.name))
  );
}

function findLastWord(tokens: Token[]): Token | undefined {
  return tokens.findLast(token => !isKind(token, 'comma', 'bracket'));
}

function isClauseStart(earlierTokens: Token[]): boolean {
  const previous = findLastWord(earlierTokens);
  return !previous || previous.kind === 'break';
}

/** Reads what follows "closed" or "except" from `start`, and returns the index after it. */
function readLeadingExclusion(
  extraction: Extraction,
  tokens: Token[],
  start: number,
): number {
  const isStandalone = isClauseStart(extraction.tokens);
  const first = tokens[start];
  if (isKind(first, 'times')) {
    assertReadable(
      !isKind(tokens[start + 1], 'days'),
      'A break applies to some days only',
    );
    extraction.exclusions.push({times: first.range, isStandalone});
    return start + 1;
  }
  assertReadable(
    isKind(first, ...SELECTOR_KINDS),
    '"Closed" does not say when',
  );
  const {groups, end} = takeSelectors(tokens, start);
  // In "Mon-Fri 9-5 except Wed 9-12", Wednesday is not closed.
  const nextWord = tokens
    .slice(end, end + 3)
    .find(token => !isKind(token, 'comma', 'bracket'));
  assertReadable(
    !isKind(nextWord, 'times') ||
      isKind(findLastWord(extraction.tokens), 'days'),
    'Times follow a closure',
  );
  const selectors = groups.flat();
  assertReadable(
    !selectors.some(isDate) ||
      selectors.every(token => token.kind !== 'days' || token.isRecurring),
    '"Closed Thursday, June 27" is one Thursday or every Thursday',
  );
  groups.forEach(group => addGroup(extraction, group, isStandalone));
  return end;
}

/** Whether the "closed" at `index` belongs to the days before it, as in "Mon: closed Tue: 9-5". */
function isTrailingClosed(
  tokens: Token[],
  index: number,
  isDaysFirst: boolean,
): boolean {
  const next = tokens[index + 1];
  return (
    tokens[index].kind === 'closed' &&
    (!next ||
      isKind(next, 'comma', 'break', 'bracket') ||
      (isDaysFirst && next.kind === 'days'))
  );
}

/** Separates what a text says is closed from what it says is open. */
export function extractExclusions(tokens: Token[]): Extraction {
  const extraction: Extraction = {tokens: [], exclusions: [], closures: []};
  const isDaysFirst =
    tokens.find(token => isKind(token, 'days', 'times'))?.kind === 'days';
  for (let index = 0; index < tokens.length;) {
    const token = tokens[index];
    const previous = extraction.tokens.at(-1);
    if (!isKind(token, 'closed', 'except')) {
      extraction.tokens.push(token);
      index++;
    } else if (
      isKind(previous, ...SELECTOR_KINDS) &&
      isTrailingClosed(tokens, index, isDaysFirst)
    ) {
      extraction.tokens.splice(-1, 1, {kind: 'break'});
      addGroup(extraction, [previous], true);
      index++;
    } else {
      index = readLeadingExclusion(extraction, tokens, index + 1);
    }
  }
  return extraction;
}
