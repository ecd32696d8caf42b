import {find} from 'geo-tz/all';
import type {Coordinates} from './geometry.js';

/** The zone that covers most of each state and territory. */
const STATES_BY_TIME_ZONE = {
  'America/New_York':
    'CT DC DE FL GA IN KY MA MD ME MI NC NH NJ NY OH PA RI SC VA VT WV',
  'America/Chicago': 'AL AR IA IL KS LA MN MO MS ND NE OK SD TN TX WI',
  'America/Denver': 'CO ID MT NM UT WY',
  'America/Phoenix': 'AZ',
  'America/Los_Angeles': 'CA NV OR WA',
  'America/Anchorage': 'AK',
  'America/Puerto_Rico': 'PR VI',
  'Pacific/Honolulu': 'HI',
  'Pacific/Guam': 'GU MP',
  'Pacific/Pago_Pago': 'AS',
};

const TIME_ZONE_BY_STATE = new Map(
  Object.entries(STATES_BY_TIME_ZONE).flatMap(([timeZone, states]) =>
    states.split(' ').map(state => [state, timeZone]),
  ),
);

export function findTimeZone({lat, lng}: Coordinates, state: string): string {
  const [timeZone] = find(lat, lng);
  // An offshore point gets a nautical zone, which has no daylight saving time.
  return timeZone.startsWith('Etc/')
    ? (TIME_ZONE_BY_STATE.get(state) ?? timeZone)
    : timeZone;
}
