import {splitWords} from './words.js';

/** "123 West Main Street" and "123 Main St W" have equal parts. Absent parts are empty. */
export interface StreetName {
  key: string;
  suffix: string;
  direction: string;
}

interface StreetAddress {
  /** As typed, for the label. */
  houseNumber: string;
  street: StreetName;
}

/** Maps every word of a group to the group's first word. */
function buildSpellingMap(groups: string): Map<string, string> {
  return new Map(
    groups.split(',').flatMap(group => {
      const spellings = group.trim().split(/\s+/);
      return spellings.map(spelling => [spelling, spellings[0]] as const);
    }),
  );
}

const DIRECTIONS = buildSpellingMap(
  'n north, s south so, e east, w west, ne northeast, nw northwest, se southeast, sw southwest',
);

/** The common street suffixes of USPS Publication 28. */
const SUFFIXES = buildSpellingMap(`
  aly alley, ave avenue av avenida, blvd boulevard, byp bypass, cir circle,
  cll calle, ct court, cv cove, dr drive, expy expressway, fwy freeway,
  hwy highway, ln lane, loop, pike, pkwy parkway pky, pl place, plz plaza,
  rd road, sq square, st street str saint, ter terrace terr, tpke turnpike,
  trl trail, way wy, xing crossing`);

const NAME_WORDS = buildSpellingMap(`
  1 first, 2 second, 3 third, 4 fourth, 5 fifth, 6 sixth, 7 seventh, 8 eighth,
  9 ninth, 10 tenth, 11 eleventh, 12 twelfth, co county, crk creek, ctr center,
  ft fort, hts heights, hwy route rte rt, lk lake, martinlutherking mlk,
  mt mount, mtn mountain, spgs springs`);

/** Sources differ on "US Hwy 12" or "Hwy 12", and on "King Jr" or "King". */
const OPTIONAL_WORDS_PATTERN =
  /\b(?:u ?s|state) (?=hwy \d)| jr\b|^dr (?=martin)/g;

const UNIT_WORDS = new Set(
  '# apt apartment unit suite ste room rm floor fl building bldg lot'.split(
    ' ',
  ),
);

/** "12", "12B", "12 1/2", or "37-12" as in Queens, at the start of a comma-separated part. */
const STREET_ADDRESS_PATTERN =
  /(?:^|,) ?(\d{1,6}(?:-\d{1,5})?)(?:-?[a-z]| 1\/2)? ([^,(]+)/i;
const HYPHENATED_NUMBER_FACTOR = 1_000_000;

export function isStreetSuffix(word: string): boolean {
  return SUFFIXES.has(word);
}

export function isDirection(word: string): boolean {
  return DIRECTIONS.has(word);
}

export function isUnitWord(word: string): boolean {
  return UNIT_WORDS.has(word);
}

function normalizeStreetWord(word: string): string {
  return (
    NAME_WORDS.get(word) ??
    SUFFIXES.get(word) ??
    DIRECTIONS.get(word) ??
    word.replace(/^(\d+)(?:st|nd|rd|th)$/, '$1')
  );
}

export function parseStreetName(text: string): StreetName {
  const allWords = splitWords(text).map(word => normalizeStreetWord(word.text));
  const unitIndex = allWords.findIndex(
    (word, index) => index > 0 && isUnitWord(word),
  );
  const words = unitIndex < 0 ? allWords : allWords.slice(0, unitIndex);

  // The last remaining word is the name, as in "South St".
  const takeWord = (index: 0 | -1, isMatch: (word: string) => boolean) =>
    words.length > 1 && isMatch(words.at(index) ?? '')
      ? words.splice(index, 1)[0]
      : '';
  const trailingDirection = takeWord(-1, isDirection);
  // "N.W." is two words.
  const directionInitial = takeWord(-1, isDirection);
  const suffix = takeWord(-1, isStreetSuffix);
  const leadingDirection = takeWord(0, isDirection) + takeWord(0, isDirection);

  return {
    key: words
      .join(' ')
      .replace(OPTIONAL_WORDS_PATTERN, '')
      .replaceAll(' ', ''),
    suffix,
    direction: leadingDirection + directionInitial + trailingDirection,
  };
}

export function parseStreetAddress(line1: string): StreetAddress | undefined {
  const match = STREET_ADDRESS_PATTERN.exec(line1);
  return match
    ? {houseNumber: match[1], street: parseStreetName(match[2])}
    : undefined;
}

/** A number that sorts like the house number and has its parity. */
export function encodeHouseNumber(houseNumber: string): number | undefined {
  const match = /^(?:(\d+)-)?(\d+)$/.exec(houseNumber);
  return match
    ? Number(match[1] ?? 0) * HYPHENATED_NUMBER_FACTOR + Number(match[2])
    : undefined;
}
