import {resolveClockRange, SINGLE_MEAL_LABELS} from './clock-range.js';
import {isKind, type Label, type Token} from './tokens.js';
import {assertReadable} from './unreadable-hours.js';

const MEAL_LABELS: (Label | undefined)[] = [...SINGLE_MEAL_LABELS, 'meals'];

/** "Breakfast and lunch" is meals; "pantry and soup kitchen" is no single service. */
function combineLabels(first?: Label, second?: Label): Label | undefined {
  if (first === second) {
    return first;
  }
  return MEAL_LABELS.includes(first) && MEAL_LABELS.includes(second)
    ? 'meals'
    : undefined;
}

function mergeAdjacentLabels(tokens: Token[]): Token[] {
  const merged: Token[] = [];
  for (const token of tokens) {
    const offset = isKind(merged.at(-1), 'comma') ? -2 : -1;
    const previous = merged.at(offset);
    if (token.kind === 'label' && isKind(previous, 'label')) {
      merged.splice(offset, 2, {
        kind: 'label',
        label: combineLabels(previous.label, token.label),
      });
    } else {
      merged.push(token);
    }
  }
  return merged;
}

/** The label that ends "8-9 (breakfast)" or "8-9 breakfast,", and its token count. */
function findTrailingLabel([first, second, third]: Token[]) {
  if (
    isKind(first, 'bracket') &&
    isKind(second, 'label') &&
    isKind(third, 'bracket')
  ) {
    return {label: second.label, tokenCount: 3};
  }
  return isKind(first, 'label') && (!second || isKind(second, 'comma', 'break'))
    ? {label: first.label, tokenCount: 1}
    : undefined;
}

/**
 * Turns clock ranges into times and consumes the labels. A label belongs to the
 * range beside it; one that starts a clause is a heading until the next label.
 */
export function resolveTimes(input: Token[]): Token[] {
  const tokens = mergeAdjacentLabels(input);
  const output: Token[] = [];
  let heading: Label | undefined;
  for (let index = 0; index < tokens.length; index++) {
    const [previous, token, next] = [
      tokens[index - 1],
      tokens[index],
      tokens[index + 1],
    ];
    if (token.kind === 'clockRange') {
      const trailing = findTrailingLabel(tokens.slice(index + 1, index + 4));
      const {label} =
        trailing ?? (isKind(previous, 'label') ? previous : {label: heading});
      output.push({kind: 'times', range: resolveClockRange(token, label)});
      index += trailing?.tokenCount ?? 0;
    } else if (token.kind === 'label') {
      const isBetweenRanges =
        isKind(previous, 'clockRange') && isKind(next, 'clockRange');
      assertReadable(
        !isBetweenRanges || heading || isKind(tokens[index - 2], 'label'),
        'A label stands between two time ranges',
      );
      const startsClause = !previous || isKind(previous, 'break', 'comma');
      heading = startsClause ? token.label : undefined;
      if (!startsClause && !isKind(next, 'clockRange')) {
        // Keeps "Tue lunch, Wed 1-3" from reading as "Tue, Wed 1-3".
        output.push({kind: 'break'});
      }
    } else {
      output.push(token);
    }
  }
  return output;
}
