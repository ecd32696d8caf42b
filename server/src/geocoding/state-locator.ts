import {find as findTimeZones} from 'geo-tz/all';
import type {Coordinates} from '../resources/geometry.js';
import {createLazyGetter} from './lazy.js';
import {findNearestOutline, readOutlines} from './outlines.js';
import {parseStateCode} from './states.js';

/** The zones that the tz database assigns to the US and its inhabited territories. */
const US_TIME_ZONE_PATTERN = new RegExp(
  [
    '^America/(Indiana|Kentucky|North_Dakota)/',
    '^America/(New_York|Detroit|Chicago|Menominee|Denver|Boise|Phoenix|Los_Angeles)$',
    '^America/(Anchorage|Juneau|Sitka|Metlakatla|Yakutat|Nome|Adak)$',
    '^America/(Puerto_Rico|St_Thomas)$',
    '^Pacific/(Honolulu|Guam|Saipan|Pago_Pago)$',
  ].join('|'),
);

const getStateOutlines = createLazyGetter(() => readOutlines('states'));

/**
 * The state or territory at `position`, or undefined outside the US.
 * Time zone boundaries decide the country: unlike the state outlines, they
 * follow the border closely and include coastal waters and small islands.
 */
export function findStateAt(position: Coordinates): string | undefined {
  const isInUs = findTimeZones(position.lat, position.lng).some(timeZone =>
    US_TIME_ZONE_PATTERN.test(timeZone),
  );
  return isInUs
    ? parseStateCode(findNearestOutline(getStateOutlines(), position).name)
    : undefined;
}
