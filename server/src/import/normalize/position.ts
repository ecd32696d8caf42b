import {findLocality} from '../../geocoding/localities.js';
import {findStateAt} from '../../geocoding/state-locator.js';
import {locateStreetAddress} from '../../geocoding/street-locator.js';
import {findZipCode} from '../../geocoding/zip-codes.js';
import {getDistanceKm, type Coordinates} from '../../resources/geometry.js';
import type {Address} from '../../resources/resource-schemas.js';
import {getText, type MappedRow} from '../columns/map-row.js';
import type {SkipReason} from '../import-summary.js';
import {listCoordinates} from './coordinates.js';
import type {RowContext} from './row-context.js';

/** From the center of the ZIP code or city. Rural ZIP codes are about this large. */
const MAX_DISTANCE_KM = 50;
const MAX_ALASKA_DISTANCE_KM = 200;
const CENTROID_PATTERN = /zip|postal|city|locality|county|^(place|state)$/i;

export function checkCoordinates({
  lat,
  lng,
}: Coordinates): SkipReason | undefined {
  if (lat === 0 || lng === 0 || Math.abs(lat) > 90 || Math.abs(lng) > 180) {
    return {
      code: 'invalid_position',
      message: `The coordinates (${lat}, ${lng}) are invalid`,
    };
  }
  return findStateAt({lat, lng})
    ? undefined
    : {
        code: 'outside_us',
        message: `The coordinates (${lat}, ${lng}) are outside the US`,
      };
}

function checkDistance(
  position: Coordinates,
  {zip, city, state}: Address,
): SkipReason | undefined {
  const zipCode = findZipCode(zip);
  // A state can have several towns of one name, so a city alone proves nothing.
  const center =
    zipCode ??
    (city && state && state !== findStateAt(position)
      ? findLocality(city, state)
      : undefined);
  if (!center) {
    return undefined;
  }
  const distanceKm = Math.round(getDistanceKm(position, center));
  const area = zipCode ? `ZIP code ${zip}` : `${city}, ${state}`;
  const maxDistanceKm =
    center.state === 'AK' ? MAX_ALASKA_DISTANCE_KM : MAX_DISTANCE_KM;
  return distanceKm > maxDistanceKm
    ? {
        code: 'far_from_address',
        message: `The coordinates (${position.lat}, ${position.lng}) are ${distanceKm} km from ${area}`,
      }
    : undefined;
}

/** The row's own coordinates, or else a street-level match of its address. */
export function locateRow(
  row: MappedRow,
  address: Address,
  {database}: RowContext,
): Coordinates | SkipReason {
  const isCentroid = CENTROID_PATTERN.test(getText(row, 'precision'));
  let firstFault: SkipReason | undefined;
  for (const position of isCentroid ? [] : listCoordinates(row)) {
    const fault =
      checkCoordinates(position) ?? checkDistance(position, address);
    if (!fault) {
      return position;
    }
    firstFault ??= fault;
  }
  return (
    firstFault ??
    locateStreetAddress(database, address) ?? {
      code: 'missing_position',
      message: address.line1
        ? `No exact coordinates, and no street-level match for "${address.line1}"`
        : 'No exact coordinates and no street address',
    }
  );
}
