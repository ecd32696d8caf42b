import {readGazetteerRows} from './gazetteer-files.js';
import type {GeocodeResult} from './geocoding-schemas.js';
import {createLazyGetter} from './lazy.js';
import type {Locality} from './localities.js';
import {STATE_NAMES} from './states.js';
import type {ZipCode} from './zip-codes.js';

const getStateResults = createLazyGetter(
  () =>
    new Map<string, GeocodeResult>(
      readGazetteerRows('states').map(([state, lat, lng]) => [
        state,
        {lat, lng, label: STATE_NAMES[state], precision: 'state'},
      ]),
    ),
);

export function findStateResult(state: string): GeocodeResult | undefined {
  return getStateResults().get(state);
}

export function buildZipResult({
  zip,
  city,
  state,
  lat,
  lng,
}: ZipCode): GeocodeResult {
  return {lat, lng, label: `${city}, ${state} ${zip}`, precision: 'zip'};
}

export function buildLocalityResult({
  name,
  state,
  lat,
  lng,
}: Locality): GeocodeResult {
  return {lat, lng, label: `${name}, ${state}`, precision: 'city'};
}
