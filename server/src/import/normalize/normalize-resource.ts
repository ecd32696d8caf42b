import {idSchema} from '../../resources/field-schemas.js';
import {resourceFieldsSchema} from '../../resources/resource-schemas.js';
import {isObject} from '../read/source-record.js';
import {parseZip} from './address.js';
import {parseContactField} from './contact.js';
import {parseCoordinate} from './coordinates.js';
import {parseDate} from './dates.js';
import {checkCoordinates} from './position.js';
import type {Rejection, RowContext, Site} from './row-context.js';
import {MISSING_DATE, getSource, validateSite} from './validate-site.js';

type RawResource = Record<string, unknown>;

function toCoordinate(value: unknown): unknown {
  return typeof value === 'string' ? parseCoordinate(value) : value;
}

function toCode(value: unknown): unknown {
  return typeof value === 'string' ? value.trim().toLowerCase() : value;
}

function toAddress(address: unknown) {
  const {line1, city, state, zip}: RawResource = isObject(address)
    ? address
    : {};
  return {
    line1: line1 ?? '',
    city: city ?? '',
    state: state ?? '',
    zip: parseZip(String(zip)) ?? zip ?? '',
  };
}

function toContactFields(resource: RawResource, context: RowContext) {
  const entries = (['phone', 'email', 'website'] as const).map(field => [
    field,
    resourceFieldsSchema.shape[field].safeParse(resource[field]).data ??
      parseContactField(field, String(resource[field] ?? ''), context),
  ]);
  return Object.fromEntries(entries);
}

/**
 * Validates an object in the Resource shape and changes no valid value. It
 * undoes what a spreadsheet does to the dates and ZIP codes of an export.
 */
export function normalizeResource(
  rawResource: RawResource,
  context: RowContext,
): Site | Rejection {
  const resource = Object.fromEntries(
    Object.entries(rawResource).filter(([, value]) => (value ?? '') !== ''),
  );
  const name = String(resource.name ?? '');
  const {id = '', lastVerified = context.settings.verifiedDate} = resource;
  if (lastVerified === undefined) {
    return {name, skipReason: MISSING_DATE};
  }
  // Only an export has derived fields. There, no source means a moderator's own listing.
  const isExported = 'timeZone' in resource;
  const site = validateSite(
    {
      hours: [],
      languages: [],
      services: [],
      source: isExported ? undefined : getSource(context),
      ...resource,
      ...toContactFields(resource, context),
      type: toCode(resource.type ?? context.settings.defaultType),
      audience: toCode(resource.audience),
      status: toCode(resource.status ?? 'active'),
      address: toAddress(resource.address),
      lat: toCoordinate(resource.lat),
      lng: toCoordinate(resource.lng),
      lastVerified: parseDate(String(lastVerified), context) ?? lastVerified,
    },
    {externalId: idSchema.safeParse(String(id)).data, isVerbatim: true},
  );
  const skipReason = 'fields' in site && checkCoordinates(site.fields);
  return skipReason ? {name, skipReason} : site;
}
