import {assertReadable} from './unreadable-hours.js';

/** Regular expression sources for what stands between the items of a list. */
export const RANGE_SEPARATOR = String.raw`(?: ?- ?| (?:to|through|thru|until|till?|al?|hasta) )`;
export const LIST_SEPARATOR = String.raw`(?:,? (?:and|y) |, ?& ?| ?[,&/+] ?| )`;

const RANGE_SEPARATOR_PATTERN = new RegExp(RANGE_SEPARATOR);

interface ListItem {
  match: RegExpExecArray;
  /** True for "Fri" in "Mon-Fri". */
  endsRange: boolean;
}

/** The source of a list of items and ranges, such as "Mon-Wed & Fri". */
export function buildListSource(itemSource: string): string {
  return `${itemSource}(?:(?:${RANGE_SEPARATOR}|${LIST_SEPARATOR})${itemSource})*`;
}

/** `itemPattern` needs the global flag. */
export function splitList(text: string, itemPattern: RegExp): ListItem[] {
  const matches = [...text.matchAll(itemPattern)];
  return matches.map((match, index) => {
    const previous = matches[index - 1];
    const separator = previous
      ? text.slice(previous.index + previous[0].length, match.index)
      : '';
    return {match, endsRange: RANGE_SEPARATOR_PATTERN.test(separator)};
  });
}

/** Fills in the ranges of a list whose values repeat like `cycle`: "Fri-Mon", "Nov-Feb". */
export function expandRanges(
  items: {value: number; endsRange: boolean}[],
  cycle: number[],
): number[] {
  const values = new Set<number>();
  items.forEach(({value, endsRange}, index) => {
    const first = endsRange ? items[index - 1].value : value;
    assertReadable(
      !endsRange || first !== value,
      'A range ends where it starts',
    );
    for (
      let offset = cycle.indexOf(first);
      cycle[offset] !== value;
      offset = (offset + 1) % cycle.length
    ) {
      values.add(cycle[offset]);
    }
    values.add(value);
  });
  return cycle.filter(value => values.has(value));
}
