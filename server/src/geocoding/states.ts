import {joinWords, splitWords, type Word} from './words.js';

export const STATE_NAMES: Record<string, string> = {
  AK: 'Alaska',
  AL: 'Alabama',
  AR: 'Arkansas',
  AS: 'American Samoa',
  AZ: 'Arizona',
  CA: 'California',
  CO: 'Colorado',
  CT: 'Connecticut',
  DC: 'District of Columbia',
  DE: 'Delaware',
  FL: 'Florida',
  GA: 'Georgia',
  GU: 'Guam',
  HI: 'Hawaii',
  IA: 'Iowa',
  ID: 'Idaho',
  IL: 'Illinois',
  IN: 'Indiana',
  KS: 'Kansas',
  KY: 'Kentucky',
  LA: 'Louisiana',
  MA: 'Massachusetts',
  MD: 'Maryland',
  ME: 'Maine',
  MI: 'Michigan',
  MN: 'Minnesota',
  MO: 'Missouri',
  MP: 'Northern Mariana Islands',
  MS: 'Mississippi',
  MT: 'Montana',
  NC: 'North Carolina',
  ND: 'North Dakota',
  NE: 'Nebraska',
  NH: 'New Hampshire',
  NJ: 'New Jersey',
  NM: 'New Mexico',
  NV: 'Nevada',
  NY: 'New York',
  OH: 'Ohio',
  OK: 'Oklahoma',
  OR: 'Oregon',
  PA: 'Pennsylvania',
  PR: 'Puerto Rico',
  RI: 'Rhode Island',
  SC: 'South Carolina',
  SD: 'South Dakota',
  TN: 'Tennessee',
  TX: 'Texas',
  UT: 'Utah',
  VA: 'Virginia',
  VI: 'U.S. Virgin Islands',
  VT: 'Vermont',
  WA: 'Washington',
  WI: 'Wisconsin',
  WV: 'West Virginia',
  WY: 'Wyoming',
};

export const STATE_CODES = Object.keys(STATE_NAMES);

/** Traditional abbreviations, Spanish names and the Census Bureau's long names. */
const STATE_ALIASES: Record<string, string[]> = {
  AL: ['Ala'],
  AR: ['Ark'],
  AZ: ['Ariz'],
  CA: ['Calif', 'Cal'],
  CO: ['Colo'],
  CT: ['Conn'],
  FL: ['Fla'],
  HI: ['Hawái'],
  IL: ['Ill'],
  IN: ['Ind'],
  KS: ['Kan', 'Kans'],
  LA: ['Luisiana'],
  MA: ['Mass'],
  MI: ['Mich'],
  MN: ['Minn'],
  MO: ['Misuri'],
  MP: ['Commonwealth of the Northern Mariana Islands', 'CNMI'],
  MS: ['Miss', 'Misisipi'],
  MT: ['Mont'],
  NC: ['N Carolina', 'Carolina del Norte'],
  ND: ['N Dakota', 'Dakota del Norte'],
  NE: ['Neb', 'Nebr'],
  NH: ['Nuevo Hampshire'],
  NJ: ['Nueva Jersey'],
  NM: ['N Mex', 'Nuevo México'],
  NY: ['Nueva York', 'New York State', 'NYC'],
  OK: ['Okla'],
  OR: ['Ore'],
  PA: ['Penn', 'Penna', 'Pensilvania'],
  SC: ['S Carolina', 'Carolina del Sur'],
  SD: ['S Dakota', 'Dakota del Sur'],
  TN: ['Tenn'],
  TX: ['Tex'],
  VI: ['United States Virgin Islands', 'Virgin Islands', 'USVI'],
  WA: ['Wash', 'Washington State'],
  WI: ['Wis', 'Wisc'],
  WV: ['W Va', 'W Virginia', 'Virginia Occidental'],
  WY: ['Wyo'],
};

const STATE_CODES_BY_KEY = new Map(
  Object.entries(STATE_NAMES).flatMap(([code, name]) =>
    [code, name, ...(STATE_ALIASES[code] ?? [])].map(
      spelling => [joinWords(splitWords(spelling)), code] as const,
    ),
  ),
);

export function findStateCode(words: Word[]): string | undefined {
  return STATE_CODES_BY_KEY.get(joinWords(words));
}

/** Reads a state's name, code or abbreviation: "Ohio", "oh", "N.Y.". */
export function parseStateCode(text: string): string | undefined {
  return findStateCode(splitWords(text));
}
