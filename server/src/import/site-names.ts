import {buildNameKey, splitWords} from '../geocoding/words.js';

/** Words that say what a site offers, and nothing about which site it is. */
const SERVICE_WORDS = new Set(
  `food foods pantry pantries bank foodbank shelf cupboard closet soup kitchen
   meal meals hot breakfast lunch dinner supper distribution mobile emergency
   free community program site the of and at a for in inc`.split(/\s+/),
);
const INSTITUTION_WORDS = new Set(
  `church center centre ctr ministry ministries outreach services service
   mission school saint parish`.split(/\s+/),
);
/** The share of distinctive words that two similar names have in common. */
const MIN_SHARED_WORD_RATIO = 0.7;

function listWords(name: string): string[] {
  return splitWords(name).map(word => buildNameKey([word]));
}

/** The same for every spelling that differs in case, punctuation or "St."/"Saint". */
export function getNameKey(name: string): string {
  return buildNameKey(splitWords(name));
}

export function isGenericName(name: string): boolean {
  return listWords(name).every(word => SERVICE_WORDS.has(word));
}

function listDistinctiveWords(name: string): string[] {
  const words = listWords(name)
    .filter(word => !SERVICE_WORDS.has(word) && !INSTITUTION_WORDS.has(word))
    .map(word => word.replace(/(?<=...)s$/, ''));
  return [...new Set(words)];
}

/** Names with different numbers, such as "Stop 1" and "Stop 2", share nothing. */
function compareNames(...names: string[]) {
  const [shorter, longer] = names
    .map(listDistinctiveWords)
    .sort((first, second) => first.length - second.length);
  const unsharedWords = shorter.filter(word => !longer.includes(word));
  const sharedCount = unsharedWords.some(word => /^\d{1,3}$/.test(word))
    ? 0
    : shorter.length - unsharedWords.length;
  return {
    sharedCount,
    shorterCount: shorter.length,
    longerCount: longer.length,
  };
}

export function haveCommonWord(first: string, second: string): boolean {
  return compareNames(first, second).sharedCount > 0;
}

/** Whether one name abridges the other, as "St. Mary's Pantry" does "Saint Mary Catholic Church". */
export function areSimilarNames(first: string, second: string): boolean {
  const {sharedCount, shorterCount, longerCount} = compareNames(first, second);
  return (
    sharedCount > 0 &&
    (sharedCount === shorterCount ||
      sharedCount / longerCount >= MIN_SHARED_WORD_RATIO)
  );
}
