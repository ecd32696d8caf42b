import type {Database} from '../database/open-database.js';
import {geocodeText} from './geocode.js';
import {
  buildLocalityResult,
  buildZipResult,
  findStateResult,
} from './geocode-results.js';
import type {GeocodeResult} from './geocoding-schemas.js';
import {groupByKeys} from './group-by-keys.js';
import {createLazyGetter} from './lazy.js';
import {
  findLocalityByKey,
  getLocalities,
  takeLocalities,
  type Locality,
} from './localities.js';
import {isStateName} from './parse-address.js';
import {STATE_NAMES} from './states.js';
import {buildNameKey, joinWords, splitWords, type Word} from './words.js';
import {findZipCodesByPrefix} from './zip-codes.js';

export const MAX_COMPLETION_COUNT = 6;
const INDEXED_PREFIX_LENGTHS = [1, 2, 3, 4];
/** Shorter text completes to cities only. */
const MIN_STATE_PREFIX_LENGTH = 4;

const STATE_KEYS = Object.entries(STATE_NAMES).map(([state, name]) => ({
  state,
  codeKey: state.toLowerCase(),
  nameKey: joinWords(splitWords(name)),
}));

const getLocalitiesByPrefix = createLazyGetter(() =>
  groupByKeys(getLocalities(), ({key}) =>
    INDEXED_PREFIX_LENGTHS.map(length => key.slice(0, length)),
  ),
);

function findLocalities(
  prefix: string,
  isMatch: (locality: Locality) => boolean,
): Locality[] {
  const candidates = getLocalitiesByPrefix().get(
    prefix.slice(0, INDEXED_PREFIX_LENGTHS.length),
  );
  return takeLocalities(candidates ?? [], MAX_COMPLETION_COUNT, isMatch);
}

/** The last word may be unfinished: "St" begins both Stockton and Saint Paul. */
function completeCity(words: Word[]): Locality[] {
  const prefixes = new Set([
    buildNameKey(words),
    buildNameKey(words.slice(0, -1)) + joinWords(words.slice(-1)),
  ]);
  const localities: Locality[] = [];
  for (const prefix of prefixes) {
    localities.push(
      ...findLocalities(prefix, ({key}) => key.startsWith(prefix)),
    );
  }
  const exactMatch = findLocalityByKey(buildNameKey(words));
  return exactMatch ? [exactMatch, ...localities] : localities;
}

/** A whole city name and the beginning of a state: "Springfield, M". */
function completeStateOfCity(
  words: Word[],
  stateWordCount: number,
): Locality[] {
  if (words.length <= stateWordCount) {
    return [];
  }
  const cityKey = buildNameKey(words.slice(0, -stateWordCount));
  const prefix = joinWords(words.slice(-stateWordCount));
  const states = STATE_KEYS.filter(
    ({codeKey, nameKey}) => codeKey === prefix || nameKey.startsWith(prefix),
  ).map(({state}) => state);
  return states.length > 0
    ? findLocalities(
        cityKey,
        ({key, state}) => key === cityKey && states.includes(state),
      )
    : [];
}

function completeState(prefix: string): GeocodeResult[] {
  return prefix.length < MIN_STATE_PREFIX_LENGTH
    ? []
    : STATE_KEYS.filter(({nameKey}) => nameKey.startsWith(prefix)).flatMap(
        ({state}) => findStateResult(state) ?? [],
      );
}

function completePrefix(words: Word[]): GeocodeResult[] {
  const prefix = joinWords(words);
  if (/^\d+$/.test(prefix)) {
    return findZipCodesByPrefix(prefix)
      .slice(0, MAX_COMPLETION_COUNT)
      .map(buildZipResult);
  }
  const states = completeState(prefix);
  const localities = new Set([
    ...completeCity(words),
    ...completeStateOfCity(words, 1),
    ...completeStateOfCity(words, 2),
  ]);
  const cities = [...localities]
    .sort((first, second) => second.population - first.population)
    .slice(0, MAX_COMPLETION_COUNT - states.length)
    .map(buildLocalityResult);
  return isStateName(words) ? [...states, ...cities] : [...cities, ...states];
}

/**
 * The ZIP codes, cities and states that begin with `text`. Text that begins none,
 * such as a street address or a typo, completes to its geocoding result.
 */
export function listCompletions(
  database: Database,
  text: string,
): GeocodeResult[] {
  const completions = completePrefix(splitWords(text));
  if (completions.length > 0) {
    return completions;
  }
  const result = geocodeText(database, text);
  return result ? [result] : [];
}
