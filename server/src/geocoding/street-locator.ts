import type {Database} from '../database/open-database.js';
import {getDistanceKm, type Coordinates} from '../resources/geometry.js';
import type {Address} from '../resources/resource-schemas.js';
import {
  findAddressRanges,
  type AddressRange,
} from './address-range-repository.js';
import {findLocality, type Locality} from './localities.js';
import {findSearchArea, type SearchArea} from './search-area.js';
import {
  encodeHouseNumber,
  parseStreetAddress,
  type StreetName,
} from './street-names.js';
import type {ZipCode} from './zip-codes.js';

interface StreetMatch {
  position: Coordinates;
  line1: string;
  zipCode: ZipCode;
}

const SEARCH_RADIUS_KM = 5;
/** Matches that lie farther apart than this are different addresses. */
const MAX_MATCH_SPREAD_KM = 0.1;
/** About 1 m. */
const POSITION_DECIMALS = 5;

/** The point at `fraction` (0 to 1) of the length of `path`. */
function interpolatePath(path: number[][], fraction: number): Coordinates {
  const points = path.map(([lng, lat]) => ({lat, lng}));
  const lengthsKm = points
    .slice(1)
    .map((point, index) => getDistanceKm(points[index], point));
  let remainingKm =
    fraction * lengthsKm.reduce((sum, lengthKm) => sum + lengthKm, 0);
  let index = 0;
  while (index < lengthsKm.length - 1 && remainingKm > lengthsKm[index]) {
    remainingKm -= lengthsKm[index++];
  }
  const edgeFraction =
    lengthsKm[index] > 0 ? remainingKm / lengthsKm[index] : 0;
  const interpolateAxis = (axis: keyof Coordinates) => {
    const from = points[index][axis];
    return Number(
      (from + (points[index + 1][axis] - from) * edgeFraction).toFixed(
        POSITION_DECIMALS,
      ),
    );
  };
  return {lat: interpolateAxis('lat'), lng: interpolateAxis('lng')};
}

function interpolateNumber(
  {minNumber, maxNumber, path}: AddressRange,
  encodedNumber: number,
): Coordinates {
  const numberSpan = maxNumber - minNumber;
  return interpolatePath(
    path,
    numberSpan > 0 ? (encodedNumber - minNumber) / numberSpan : 0.5,
  );
}

/** Ranges with the same suffix and direction, or else those that only omit or add one. */
function selectRanges(
  ranges: AddressRange[],
  street: StreetName,
): AddressRange[] {
  const parts = ['suffix', 'direction'] as const;
  const exactRanges = ranges.filter(range =>
    parts.every(part => range[part] === street[part]),
  );
  return exactRanges.length > 0
    ? exactRanges
    : ranges.filter(range =>
        parts.every(
          part => !range[part] || !street[part] || range[part] === street[part],
        ),
      );
}

function listMatches(
  database: Database,
  houseNumber: string,
  street: StreetName,
  {zipCodes, center}: SearchArea,
): StreetMatch[] {
  const encodedNumber = encodeHouseNumber(houseNumber);
  if (encodedNumber === undefined) {
    return [];
  }
  const ranges = findAddressRanges(database, {
    streetKey: street.key,
    minZip: zipCodes[0].zip,
    maxZip: zipCodes[zipCodes.length - 1].zip,
    encodedNumber,
  }).filter(({parity}) => parity === null || parity === encodedNumber % 2);

  const matches: StreetMatch[] = [];
  for (const zipCode of zipCodes) {
    const zipRanges = ranges.filter(({zip}) => zip === zipCode.zip);
    for (const range of selectRanges(zipRanges, street)) {
      const position = interpolateNumber(range, encodedNumber);
      if (!center || getDistanceKm(center, position) <= SEARCH_RADIUS_KM) {
        matches.push({
          position,
          line1: `${houseNumber} ${range.fullName}`,
          zipCode,
        });
      }
    }
  }
  return matches;
}

/**
 * Interpolates `line1` on the imported ranges of `zip`, or else of `locality`.
 * An address that fits two streets, such as "12 Main" for East and West Main
 * Street, has no match.
 */
export function matchStreet(
  database: Database,
  {line1, zip}: Pick<Address, 'line1' | 'zip'>,
  locality?: Locality,
): StreetMatch | undefined {
  const streetAddress = parseStreetAddress(line1);
  const area = streetAddress && findSearchArea(zip, locality);
  if (!streetAddress || !area) {
    return undefined;
  }
  const {houseNumber, street} = streetAddress;
  let matches = listMatches(database, houseNumber, street, area);
  if (matches.length === 0 && houseNumber.includes('-')) {
    // Outside Queens and Hawaii, "12-14" is a building with two numbers.
    matches = listMatches(database, houseNumber.split('-')[0], street, area);
  }
  const isUnambiguous = matches.every(
    ({position}) =>
      getDistanceKm(matches[0].position, position) <= MAX_MATCH_SPREAD_KM,
  );
  return isUnambiguous ? matches.at(0) : undefined;
}

/** The street-level position of `address`; never a ZIP code's or a city's center. */
export function locateStreetAddress(
  database: Database,
  address: Address,
): Coordinates | undefined {
  const locality = address.state
    ? findLocality(address.city, address.state)
    : undefined;
  return matchStreet(database, address, locality)?.position;
}
