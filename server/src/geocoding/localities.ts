import {
  splitAtAntimeridian,
  type Bounds,
  type Coordinates,
} from '../resources/geometry.js';
import {readGazetteerRows} from './gazetteer-files.js';
import {groupByKeys} from './group-by-keys.js';
import {createLazyGetter} from './lazy.js';
import {createTypoIndex} from './typo-index.js';
import {buildNameKey, splitWords} from './words.js';

export interface Locality extends Coordinates {
  name: string;
  /** See `buildNameKey`. */
  key: string;
  state: string;
  /** 0 when unknown, as for most postal towns under 1,000 people. */
  population: number;
  nearestZip: string;
}

/** Other names that people type, as name keys. */
const ALIASES = new Map(
  Object.entries({
    nyc: 'newyork',
    newyorkcity: 'newyork',
    nuevayork: 'newyork',
    thebronx: 'bronx',
    elbronx: 'bronx',
    la: 'losangeles',
    sf: 'sanfrancisco',
    dc: 'washington',
    districtofcolumbia: 'washington',
    philly: 'philadelphia',
    filadelfia: 'philadelphia',
    vegas: 'lasvegas',
    nola: 'neworleans',
    nuevaorleans: 'neworleans',
    okc: 'oklahomacity',
    slc: 'saltlakecity',
    atl: 'atlanta',
  }),
);

/** Most populous first; every index below keeps that order. */
export const getLocalities = createLazyGetter((): Locality[] =>
  readGazetteerRows('localities').map(
    ([name, state, lat, lng, population, nearestZip]) => {
      const key = buildNameKey(splitWords(name));
      return {name, key, state, lat, lng, population, nearestZip};
    },
  ),
);

const getLocalitiesByKey = createLazyGetter(() =>
  groupByKeys(getLocalities(), ({key}) => [key]),
);

const getTypoIndex = createLazyGetter(() =>
  createTypoIndex(getLocalitiesByKey().keys()),
);

/** The most populous locality with the name `key`, in `state` when given. */
export function findLocalityByKey(
  key: string,
  state?: string,
): Locality | undefined {
  const findByExactKey = (exactKey = '') =>
    getLocalitiesByKey()
      .get(exactKey)
      ?.find(locality => !state || locality.state === state);
  return findByExactKey(ALIASES.get(key)) ?? findByExactKey(key);
}

/**
 * Like `findLocalityByKey`, for a `key` with a one-letter typo. A hamlet matches
 * only with its `state`, or "pantry" would be Lantry, South Dakota.
 */
export function findLocalityByMisspelledKey(
  key: string,
  state?: string,
): Locality | undefined {
  return getTypoIndex()
    .findSimilarKeys(key)
    .flatMap(similarKey => findLocalityByKey(similarKey, state) ?? [])
    .filter(({population}) => state || population > 0)
    .sort((first, second) => second.population - first.population)
    .at(0);
}

export function findLocality(
  name: string,
  state?: string,
): Locality | undefined {
  return findLocalityByKey(buildNameKey(splitWords(name)), state);
}

/** The first `limit` of `localities` that satisfy `isMatch`. */
export function takeLocalities(
  localities: Locality[],
  limit: number,
  isMatch: (locality: Locality) => boolean,
): Locality[] {
  const matches: Locality[] = [];
  for (const locality of localities) {
    if (matches.length === limit) {
      break;
    }
    if (isMatch(locality)) {
      matches.push(locality);
    }
  }
  return matches;
}

/** The `limit` most populous localities in `bounds`. */
export function findLocalitiesInBounds(
  bounds: Bounds,
  limit: number,
): Locality[] {
  const parts = splitAtAntimeridian(bounds);
  return takeLocalities(
    getLocalities(),
    limit,
    ({lat, lng}) =>
      lat >= bounds.south &&
      lat <= bounds.north &&
      parts.some(({west, east}) => lng >= west && lng <= east),
  );
}
