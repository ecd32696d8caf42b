import type {Coordinates} from '../resources/geometry.js';
import type {Locality} from './localities.js';
import {findZipCode, findZipCodesOfCity, type ZipCode} from './zip-codes.js';

export interface SearchArea {
  /** In ascending order. */
  zipCodes: ZipCode[];
  /** Set for a locality that uses a neighboring city's ZIP codes. */
  center?: Coordinates;
}

/** Where to look for a street: in `zip` when it exists, or else in `locality`. */
export function findSearchArea(
  zip: string,
  locality?: Locality,
): SearchArea | undefined {
  const zipCode = findZipCode(zip);
  if (zipCode || !locality) {
    return zipCode && {zipCodes: [zipCode]};
  }
  const zipCodes = findZipCodesOfCity(locality.name, locality.state);
  if (zipCodes.length > 0) {
    return {zipCodes};
  }
  const nearest = findZipCode(locality.nearestZip);
  return (
    nearest && {
      zipCodes: findZipCodesOfCity(nearest.city, nearest.state),
      center: locality,
    }
  );
}
