import type {Address} from '../resources/resource-schemas.js';
import {
  findStateEndings,
  removeCountry,
  splitZip,
  type StateEnding,
} from './address-ending.js';
import {
  findLocalityByKey,
  findLocalityByMisspelledKey,
  type Locality,
} from './localities.js';
import {findStateCode} from './states.js';
import {isDirection, isStreetSuffix, isUnitWord} from './street-names.js';
import {buildNameKey, joinWords, splitWords, type Word} from './words.js';
import {findZipCode, type ZipCode} from './zip-codes.js';

/** `words[0, cityStart)` is the street and `words[cityStart, cityEnd)` the city. */
interface AddressLayout {
  cityStart: number;
  cityEnd: number;
  state?: string;
  locality?: Locality;
}

const MAX_CITY_WORD_COUNT = 6;
/** On their own, these state names and codes more often mean a city. */
const CITY_KEYS = new Set([
  'newyork',
  'nyc',
  'nuevayork',
  'washington',
  'dc',
  'districtofcolumbia',
  'la',
]);

function hasDigit({text}: Word): boolean {
  return /\d/.test(text);
}

/** A name with a street suffix, or a number and a name. */
function isStreet(words: Word[]): boolean {
  return (
    words.some(({text}, index) => index > 0 && isStreetSuffix(text)) ||
    (words.some(hasDigit) &&
      words.filter(({text}) => !isDirection(text)).length > 1)
  );
}

function findSegmentStart(words: Word[], end: number): number {
  return Math.max(
    0,
    words.findLastIndex((word, index) => index < end && word.startsSegment),
  );
}

/**
 * The indexes at which a city that ends at `cityEnd` can start, longest name
 * first. Without `hasState` it must follow a street, or "Tijuana, Mexico" would
 * be Mexico, Missouri.
 */
function listCityStarts(
  words: Word[],
  cityEnd: number,
  hasState: boolean,
): number[] {
  const starts: number[] = [];
  const firstStart = Math.max(
    findSegmentStart(words, cityEnd),
    cityEnd - MAX_CITY_WORD_COUNT,
  );
  for (let start = firstStart; start < cityEnd; start++) {
    const isSuffixOnly =
      start === cityEnd - 1 && isStreetSuffix(words[start].text);
    if (
      start === 0 ||
      (hasState && words[start].startsSegment) ||
      (!isSuffixOnly && isStreet(words.slice(0, start)))
    ) {
      starts.push(start);
    }
  }
  return starts;
}

export function isStateName(words: Word[], zipCode?: ZipCode): boolean {
  const key = joinWords(words);
  const isCity = zipCode
    ? key === joinWords(splitWords(zipCode.city))
    : CITY_KEYS.has(key);
  return !isCity && findStateCode(words) !== undefined;
}

/** The layouts to try against the gazetteer: those with a state, then those without. */
function listLayouts(
  words: Word[],
  endings: StateEnding[],
  zipCode?: ZipCode,
): AddressLayout[] {
  const layouts: AddressLayout[] = [];
  for (const {state, index: cityEnd} of endings) {
    for (const cityStart of listCityStarts(words, cityEnd, true)) {
      layouts.push({cityStart, cityEnd, state});
    }
  }
  for (const cityStart of listCityStarts(
    words,
    words.length,
    zipCode !== undefined,
  )) {
    if (!isStateName(words.slice(cityStart), zipCode)) {
      layouts.push({cityStart, cityEnd: words.length});
    }
  }
  return layouts;
}

/**
 * The first layout whose city `findByKey` knows. Where no comma marks the city,
 * as in "1 Elm St S Boston MA 02110", the ZIP code's own city is preferred.
 */
function findKnownLayout(
  words: Word[],
  layouts: AddressLayout[],
  zipCode: ZipCode | undefined,
  findByKey: typeof findLocalityByKey,
): AddressLayout | undefined {
  let firstMatch: AddressLayout | undefined;
  for (const {cityStart, cityEnd, state} of layouts) {
    const key = buildNameKey(words.slice(cityStart, cityEnd));
    const locality = findByKey(key, state ?? zipCode?.state);
    if (!locality) {
      continue;
    }
    const match = {cityStart, cityEnd, state, locality};
    if (
      !zipCode ||
      words[cityStart].startsSegment ||
      locality.name === zipCode.city
    ) {
      return match;
    }
    firstMatch ??= match;
  }
  return firstMatch;
}

/** For a city that the gazetteer lacks, only commas separate the parts. */
function findLayoutByCommas(
  words: Word[],
  endings: StateEnding[],
  zipCode?: ZipCode,
): AddressLayout {
  const ending = endings.find(
    ({state, index}) => words[index].startsSegment || state === zipCode?.state,
  );
  const cityEnd = ending?.index ?? words.length;
  const segmentStart = findSegmentStart(words, cityEnd);
  const segment = words.slice(segmentStart, cityEnd);
  const isCity =
    (ending ?? zipCode) !== undefined &&
    !isStreet(segment) &&
    !segment.some(word => hasDigit(word) || isUnitWord(word.text));
  return {
    cityStart: isCity ? segmentStart : cityEnd,
    cityEnd,
    state: ending?.state,
  };
}

/** The original text of `words[start, end)` on one line, with its punctuation. */
function sliceText(
  text: string,
  words: Word[],
  start: number,
  end: number,
): string {
  if (start === end) {
    return '';
  }
  const endOffset = words[end - 1].end;
  const closingPunctuation = /^[.)]*/.exec(text.slice(endOffset))?.[0] ?? '';
  return (
    text.slice(words[start].start, endOffset) + closingPunctuation
  ).replace(/[\s,]+/g, gap => (/[,\r\n]/.test(gap) ? ', ' : ' '));
}

/** Like `parseAddress`, with the locality that the city names, typos included. */
export function matchAddress(text: string): {
  address: Address;
  locality?: Locality;
} {
  const {words: leadingWords, zip} = splitZip(removeCountry(splitWords(text)));
  const words = zip ? removeCountry(leadingWords) : leadingWords;
  const zipCode = zip ? findZipCode(zip) : undefined;
  const endings = findStateEndings(words);
  const layouts = listLayouts(words, endings, zipCode);
  const {
    cityStart,
    cityEnd,
    state = '',
    locality,
  } = findKnownLayout(words, layouts, zipCode, findLocalityByKey) ??
  findKnownLayout(words, layouts, zipCode, findLocalityByMisspelledKey) ??
  findLayoutByCommas(words, endings, zipCode);
  const line1 = sliceText(text, words, 0, cityStart);
  const city = sliceText(text, words, cityStart, cityEnd);
  return {address: {line1, city, state, zip}, locality};
}

/** Splits an address that is one piece of text. A part that `text` lacks is empty. */
export function parseAddress(text: string): Address {
  return matchAddress(text).address;
}
