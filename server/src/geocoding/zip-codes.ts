import type {Coordinates} from '../resources/geometry.js';
import {readGazetteerRows} from './gazetteer-files.js';
import {groupByKeys} from './group-by-keys.js';
import {createLazyGetter} from './lazy.js';

export interface ZipCode extends Coordinates {
  zip: string;
  /** The `name` of a locality. */
  city: string;
  state: string;
  countyFips: string;
}

const INDEXED_PREFIX_LENGTH = 3;

const getZipCodes = createLazyGetter(
  () =>
    new Map<string, ZipCode>(
      readGazetteerRows('zip-codes').map(
        ([zip, city, state, lat, lng, countyFips]) => [
          zip,
          {zip, city, state, lat, lng, countyFips},
        ],
      ),
    ),
);

const getZipCodesByPrefix = createLazyGetter(() =>
  groupByKeys(getZipCodes().values(), ({zip}) => [
    zip.slice(0, INDEXED_PREFIX_LENGTH),
  ]),
);

const getZipCodesByCity = createLazyGetter(() =>
  groupByKeys(getZipCodes().values(), ({city, state}) => [state + city]),
);

export function findZipCode(zip: string): ZipCode | undefined {
  return getZipCodes().get(zip);
}

/** In ascending order. Fewer than three digits match nothing. */
export function findZipCodesByPrefix(prefix: string): ZipCode[] {
  const candidates = getZipCodesByPrefix().get(
    prefix.slice(0, INDEXED_PREFIX_LENGTH),
  );
  return candidates?.filter(({zip}) => zip.startsWith(prefix)) ?? [];
}

/** The ZIP codes whose mail is addressed to `city`, in ascending order. */
export function findZipCodesOfCity(city: string, state: string): ZipCode[] {
  return getZipCodesByCity().get(state + city) ?? [];
}
