import type {ResourceFields} from '../../resources/resource-schemas.js';
import {getText, type MappedRow} from '../columns/map-row.js';
import {normalizeAddress} from './address.js';
import {findAudience} from './audience.js';
import {parseContactField, parseLanguages} from './contact.js';
import {findVerification} from './dates.js';
import {composeEligibility} from './eligibility.js';
import {findExclusion} from './exclusions.js';
import {findOffering} from './offering.js';
import {locateRow} from './position.js';
import type {Rejection, RowContext, Site} from './row-context.js';
import {normalizeSchedule} from './schedule.js';
import {limitLength} from './text.js';
import {MISSING_DATE, getSource, validateSite} from './validate-site.js';

function getDefaultType({settings, warnings}: RowContext) {
  if (!settings.defaultType) {
    warnings.push({
      code: 'unknown_type',
      message:
        'The row shows no type, so it is "other"; choose a default type (--default-type)',
    });
  }
  return settings.defaultType ?? 'other';
}

/** What a site offers, and to whom. */
function describeProgram(row: MappedRow, name: string, context: RowContext) {
  const {type = getDefaultType(context), services} = findOffering(row, name);
  const eligibility = composeEligibility(row);
  return {
    type,
    services,
    languages: parseLanguages(getText(row, 'languages')),
    eligibility: limitLength(eligibility, 'eligibility', context) || undefined,
    audience: findAudience(row, {name, type, eligibility}),
  };
}

export function normalizeRow(
  row: MappedRow,
  name: string,
  context: RowContext,
): Site | Rejection {
  if (name === '') {
    return {name, skipReason: {code: 'missing_name', message: 'No name'}};
  }
  const exclusion = findExclusion(row, name);
  if (exclusion) {
    return {name, skipReason: exclusion};
  }
  const address = normalizeAddress(row, context);
  const position = locateRow(row, address, context);
  if ('code' in position) {
    return {name, skipReason: position, address};
  }
  const verification = findVerification(row, context);
  if (!verification) {
    return {name, skipReason: MISSING_DATE};
  }
  const {hoursText, ...schedule} = normalizeSchedule(
    row,
    verification.lastVerified,
    context,
  );
  const fields: ResourceFields = {
    name: limitLength(name, 'name', context),
    ...describeProgram(row, name, context),
    address,
    lat: position.lat,
    lng: position.lng,
    phone: parseContactField('phone', getText(row, 'phone'), context),
    email: parseContactField('email', getText(row, 'email'), context),
    website: parseContactField('website', getText(row, 'website'), context),
    ...schedule,
    ...verification,
    status: 'active',
    source: getSource(context),
  };
  const externalId = getText(row, 'id') || undefined;
  return validateSite(fields, {externalId, hoursText});
}
