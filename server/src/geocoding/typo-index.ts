import {groupByKeys} from './group-by-keys.js';

/** Almost any shorter text is one letter away from some locality. */
const MIN_KEY_LENGTH = 4;

/** One letter added, dropped, replaced, or swapped with its neighbor. */
function isOneEditApart(first: string, second: string): boolean {
  let index = 0;
  while (index < first.length && first[index] === second[index]) {
    index++;
  }
  const hasSameRest = (firstOffset: number, secondOffset: number) =>
    first.slice(index + firstOffset) === second.slice(index + secondOffset);
  if (first.length !== second.length) {
    return first.length > second.length ? hasSameRest(1, 0) : hasSameRest(0, 1);
  }
  const isSwap =
    first[index] === second[index + 1] && first[index + 1] === second[index];
  return hasSameRest(1, 1) || (isSwap && hasSameRest(2, 2));
}

/**
 * The two ends of a key of `keyLength` letters. A letter lies between them, so
 * one edit leaves at least one end intact.
 */
function getKeyEnds(text: string, keyLength: number): string[] {
  const endLength = Math.floor((keyLength - 1) / 2);
  return [
    `${text.slice(0, endLength)}${keyLength}`,
    `${keyLength}${text.slice(-endLength)}`,
  ];
}

export function createTypoIndex(keys: Iterable<string>) {
  const keysByEnd = groupByKeys(keys, key =>
    key.length < MIN_KEY_LENGTH ? [] : getKeyEnds(key, key.length),
  );

  /** The keys within one edit of `text`; a key may be listed twice. */
  function findSimilarKeys(text: string): string[] {
    const similarKeys: string[] = [];
    if (text.length < MIN_KEY_LENGTH || /\d/.test(text)) {
      return similarKeys;
    }
    for (const keyLength of [text.length - 1, text.length, text.length + 1]) {
      for (const end of getKeyEnds(text, keyLength)) {
        const candidates = keysByEnd.get(end) ?? [];
        similarKeys.push(
          ...candidates.filter(key => isOneEditApart(text, key)),
        );
      }
    }
    return similarKeys;
  }

  return {findSimilarKeys};
}
