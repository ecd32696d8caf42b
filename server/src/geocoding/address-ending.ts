import {findStateCode} from './states.js';
import {isUnitWord} from './street-names.js';
import {joinWords, type Word} from './words.js';
import {findZipCode} from './zip-codes.js';

export interface StateEnding {
  state: string;
  /** The index of the state's first word. */
  index: number;
}

/** Word counts to try for a state or country name, longest first. */
const NAME_WORD_COUNTS = [4, 3, 2, 1];
const COUNTRY_KEYS = new Set([
  'us',
  'usa',
  'unitedstates',
  'unitedstatesofamerica',
  'eeuu',
  'estadosunidos',
]);

export function removeCountry(words: Word[]): Word[] {
  const wordCount = NAME_WORD_COUNTS.find(count =>
    COUNTRY_KEYS.has(joinWords(words.slice(-count))),
  );
  return wordCount ? words.slice(0, -wordCount) : words;
}

/** Every reading of the last words as a state: "West Virginia", then "Virginia". */
export function findStateEndings(words: Word[]): StateEnding[] {
  const endings: StateEnding[] = [];
  for (const wordCount of NAME_WORD_COUNTS) {
    const index = words.length - wordCount;
    const state = index >= 0 && findStateCode(words.slice(index));
    if (state) {
      endings.push({state, index});
    }
  }
  return endings;
}

/** Reads the word at `index` as a ZIP code. */
function readZip(words: Word[], index: number): string | undefined {
  const digits = words[index]?.text ?? '';
  const previousWord = words[index - 1]?.text ?? '';
  if (
    previousWord === 'box' ||
    (isUnitWord(previousWord) && previousWord !== 'fl')
  ) {
    return undefined;
  }
  if (/^\d{5}(\d{4})?$/.test(digits)) {
    return digits.slice(0, 5);
  }
  if (!/^\d{3,4}$/.test(digits)) {
    return undefined;
  }
  // A spreadsheet drops leading zeros; the state confirms that this happened.
  const zipCode = findZipCode(digits.padStart(5, '0'));
  const endings = findStateEndings(words.slice(0, index));
  return endings.some(({state}) => state === zipCode?.state)
    ? zipCode?.zip
    : undefined;
}

/** Splits a trailing ZIP or ZIP+4 code from `words`; `zip` is empty without one. */
export function splitZip(words: Word[]): {words: Word[]; zip: string} {
  const lastIndex = words.length - 1;
  const mayHaveExtension = /^\d{1,4}$/.test(words[lastIndex]?.text ?? '');
  for (const index of mayHaveExtension
    ? [lastIndex - 1, lastIndex]
    : [lastIndex]) {
    const zip = readZip(words, index);
    if (zip) {
      return {words: words.slice(0, index), zip};
    }
  }
  return {words, zip: ''};
}
