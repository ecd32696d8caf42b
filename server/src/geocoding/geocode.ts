import type {Database} from '../database/open-database.js';
import {getDistanceKm} from '../resources/geometry.js';
import {
  buildLocalityResult,
  buildZipResult,
  findStateResult,
} from './geocode-results.js';
import type {GeocodeResult} from './geocoding-schemas.js';
import {findLocality, type Locality} from './localities.js';
import {matchAddress} from './parse-address.js';
import {matchStreet} from './street-locator.js';
import {findZipCode} from './zip-codes.js';

const LEADING_FILLER_PATTERN = /^(?:downtown|near|(?:city|town) of|cerca de) /i;
const MAX_DISTRICT_DISTANCE_KM = 40;

/** Reads the first part of "Brooklyn, New York, NY". */
function findDistrict(name: string, city: Locality): Locality | undefined {
  const district = name ? findLocality(name, city.state) : undefined;
  return district && getDistanceKm(district, city) <= MAX_DISTRICT_DISTANCE_KM
    ? district
    : undefined;
}

function findResult(
  database: Database,
  text: string,
): GeocodeResult | undefined {
  const {address, locality} = matchAddress(text);
  const typedZipCode = findZipCode(address.zip);
  // A city and a state that agree outweigh a ZIP code of another state.
  const zipCode =
    locality && locality.state !== typedZipCode?.state
      ? undefined
      : typedZipCode;

  const street = matchStreet(
    database,
    {line1: address.line1, zip: zipCode?.zip ?? ''},
    locality,
  );
  if (street) {
    const {lat, lng} = street.position;
    const label = `${street.line1}, ${buildZipResult(street.zipCode).label}`;
    return {lat, lng, label, precision: 'address'};
  }
  if (zipCode) {
    return buildZipResult(zipCode);
  }
  if (locality) {
    return buildLocalityResult(
      findDistrict(address.line1, locality) ?? locality,
    );
  }
  // The middle of a state is no answer for an unknown city or street.
  return address.line1 || address.city
    ? undefined
    : findStateResult(address.state);
}

/** The most precise match for `text`: a street address, a ZIP code, a city or a state. */
export function geocodeText(
  database: Database,
  text: string,
): GeocodeResult | undefined {
  const result = findResult(database, text);
  return result || !LEADING_FILLER_PATTERN.test(text)
    ? result
    : findResult(database, text.replace(LEADING_FILLER_PATTERN, ''));
}
