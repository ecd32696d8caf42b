import {parseAddress} from '../../geocoding/parse-address.js';
import {parseStateCode} from '../../geocoding/states.js';
import type {Address} from '../../resources/resource-schemas.js';
import {getText, listTexts, type MappedRow} from '../columns/map-row.js';
import {removeCoordinates} from './coordinates.js';
import {warnOfDroppedField, type RowContext} from './row-context.js';
import {toReadableCase} from './text.js';

/** A second address line can also be a mailing address or a person's name. */
const UNIT_PATTERN =
  /^(#|(suite|ste|unit|room|rm|building|bldg|floor|door)\b)|\bfloor$/i;
const BARE_UNIT_PATTERN = /^([a-z]?-?\d{1,4}[a-z]?|[a-z])$/i;
const ZIP_LENGTH = 5;

export function isAddressText(text: string): boolean {
  return /^\d+[a-z]? |\b\d{5}\b|\d\.\d{3}/i.test(text);
}

/** Restores the leading zeros that a spreadsheet drops, and removes the +4 part. */
export function parseZip(text: string): string | undefined {
  const [, zip] =
    /^'?(\d{3,5})(?:\.0+|-| ?[-– ] ?\d{4})?$/.exec(text) ??
    /^(\d{4,5})\d{4}$/.exec(text) ??
    [];
  return Number(zip) > 0 ? zip.padStart(ZIP_LENGTH, '0') : undefined;
}

function findAddressText(row: MappedRow): string {
  const [streetText = ''] = [
    ...listTexts(row, 'address', 'street'),
    ...listTexts(row, 'location', 'coordinates').filter(isAddressText),
  ]
    .map(removeCoordinates)
    .filter(text => /\p{L}{2}/u.test(text));
  return [
    `${getText(row, 'houseNumber')} ${streetText}`.trim(),
    getText(row, 'cityStateZip'),
  ]
    .filter(Boolean)
    .join(', ');
}

function removeSuffix(text: string, suffix: string): string {
  return suffix && text.toLowerCase().endsWith(suffix.toLowerCase())
    ? text.slice(0, -suffix.length).replace(/,?\s?$/, '')
    : text;
}

/** Beside a city column, the cell is split only if it holds more than the street. */
function splitAddressText(text: string, row: MappedRow): Address {
  const city = getText(row, 'city');
  const untilCity = [getText(row, 'zip'), getText(row, 'state')].reduce(
    removeSuffix,
    text,
  );
  const street = removeSuffix(untilCity, city);
  const repeatsColumns =
    street !== untilCity && (untilCity !== text || text[street.length] === ',');
  const address = repeatsColumns ? undefined : parseAddress(text);
  if (address && (!city || (address.city && (address.state || address.zip)))) {
    return address;
  }
  const line1 = (repeatsColumns ? street : text).replaceAll('\n', ', ');
  return {line1, city: '', state: '', zip: ''};
}

function appendUnit(line1: string, line2: string): string {
  if (!line1 || line1.toLowerCase().endsWith(` ${line2.toLowerCase()}`)) {
    return line1;
  }
  if (BARE_UNIT_PATTERN.test(line2)) {
    return `${line1} #${line2}`;
  }
  const isStreet = !/\d/.test(line1) && /^\d+ \w/.test(line2);
  return isStreet || UNIT_PATTERN.test(line2)
    ? `${line1}, ${toReadableCase(line2)}`
    : line1;
}

/** A part that the row does not give stays empty. */
export function normalizeAddress(row: MappedRow, context: RowContext): Address {
  const city = getText(row, 'city');
  const zipText = getText(row, 'zip');
  const parts = splitAddressText(findAddressText(row), row);
  const zip =
    zipText &&
    (parseZip(zipText) ?? warnOfDroppedField(context, 'zip', zipText));
  return {
    line1: appendUnit(toReadableCase(parts.line1), getText(row, 'address2')),
    city: toReadableCase(city || parts.city),
    state: parseStateCode(getText(row, 'state')) ?? parts.state,
    zip: zip || parts.zip,
  };
}
