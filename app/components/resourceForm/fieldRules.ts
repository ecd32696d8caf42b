import {parsePhoneNumberFromString} from 'libphonenumber-js';
import type {DateRange} from '../../common/resource';

// The server applies the same rules. test/contract holds the two to the same answers.

/** Maximum text lengths in characters, and maximum list lengths in items. */
export const FIELD_LIMITS = {
  name: 200,
  line1: 200,
  city: 100,
  email: 254,
  website: 500,
  hoursNote: 1000,
  eligibility: 1000,
  note: 1000,
  hours: 100,
  closures: 50,
  languages: 40,
  services: 30,
} as const;

const TERRITORY_CODES = ['AS', 'GU', 'MP', 'PR', 'VI'];

export const STATE_CODES = [
  ...'AK AL AR AZ CA CO CT DC DE FL GA HI IA ID IL IN KS'.split(' '),
  ...'KY LA MA MD ME MI MN MO MS MT NC ND NE NH NJ NM NV'.split(' '),
  ...'NY OH OK OR PA RI SC SD TN TX UT VA VT WA WI WV WY'.split(' '),
  ...TERRITORY_CODES,
];

export const ZIP_PATTERN = /^\d{5}$/;

/** Scheme, host, optional port and optional path. React Native's `URL` class does not validate its input. */
export const WEBSITE_PATTERN =
  /^https?:\/\/[^\s/?#:%<>[\]\\^|]+(:\d{1,5})?([/?#]\S*)?$/i;

/** Returns a US number in any spelling as E.164, and otherwise undefined. */
export function parseUsPhone(text: string): string | undefined {
  const phone = parsePhoneNumberFromString(text, 'US');
  return phone?.isValid() &&
    ['US', ...TERRITORY_CODES].includes(phone.country ?? '')
    ? phone.number
    : undefined;
}

export function isValidDateRange({startDate, endDate}: DateRange): boolean {
  return startDate <= endDate;
}
