import {v5 as generateUuid} from 'uuid';
import type {Resource, ResourceType} from '../resources/resource-schemas.js';
import {toHsdsSchedules} from './hsds-schedules.js';

/** The HSDS 3 tables that an export has, with their columns. */
export const HSDS_COLUMNS = {
  organizations: 'id name description',
  services: `id organization_id name description url email status
    fees_description eligibility_description assured_date last_modified`,
  locations: `id location_type organization_id name latitude longitude
    external_identifier external_identifier_type`,
  addresses: `id location_id address_1 city state_province postal_code country
    address_type`,
  service_at_location: 'id service_id location_id',
  phones: 'id service_id number type',
  schedules: `id service_id valid_from valid_to dtstart until freq byday
    description opens_at closes_at notes`,
  languages: 'id service_id code',
  attributes: 'id link_id taxonomy_term_id link_entity',
  taxonomy_terms: 'id code name description',
};

export type HsdsTable = keyof typeof HSDS_COLUMNS;
type HsdsRows = Partial<Record<HsdsTable, object[]>>;

/** HSDS ids are UUIDs. Deriving them keeps them the same in every export. */
const UUID_NAMESPACE = generateUuid('freefoodfinder.org', generateUuid.DNS);

const TYPE_NAMES: Record<ResourceType, string> = {
  pantry: 'Food pantry',
  meal_site: 'Meal site',
  school_program: 'School meals',
  mobile: 'Mobile food program',
  other: 'Free food',
};

const AUDIENCE_DESCRIPTIONS = {
  kids: 'Children and youth only',
  seniors: 'Seniors only',
  restricted: 'Restricted',
};

function deriveId(...parts: (string | number)[]): string {
  return generateUuid(parts.join('/'), UUID_NAMESPACE);
}

export const TAXONOMY_TERMS = Object.entries(TYPE_NAMES).map(
  ([code, name]) => ({
    id: deriveId('taxonomy_terms', code),
    code,
    name,
    description: name,
  }),
);

function toService(resource: Resource) {
  const {name, services, audience, lastVerified, isVerified} = resource;
  return {
    name,
    description: services.join(', '),
    url: resource.website,
    email: resource.email,
    status: resource.status === 'active' ? 'active' : 'defunct',
    fees_description: 'Free',
    eligibility_description:
      resource.eligibility ?? (audience && AUDIENCE_DESCRIPTIONS[audience]),
    assured_date: isVerified ? lastVerified : undefined,
    last_modified: `${lastVerified}T00:00:00Z`,
  };
}

function toAddress({address}: Resource) {
  return {
    address_1: address.line1,
    city: address.city,
    state_province: address.state,
    postal_code: address.zip,
    country: 'US',
    address_type: 'physical',
  };
}

/** The organization's description carries the credit that the source's licence requires. */
function toOrganization({name, type, source}: Resource) {
  const credit = source ? `. Source: ${source.name} ${source.url ?? ''}` : '';
  return {name, description: `${TYPE_NAMES[type]}${credit}`.trim()};
}

/** One organization with one service at one location. */
export function toHsdsRows(resource: Resource): HsdsRows {
  const {id, name, type, phone, address} = resource;
  const [organization_id, service_id, location_id] = [
    'organizations',
    'services',
    'locations',
  ].map(table => deriveId(table, id));
  const addIds = (table: HsdsTable, rows: object[]) => ({
    [table]: rows.map((row, index) => ({
      id: deriveId(table, id, index),
      service_id,
      location_id,
      ...row,
    })),
  });
  // A leading plus sign would need the formula escape, which other HSDS readers keep.
  const number = phone?.replace(/^\+1(\d{3})(\d{3})/, '($1) $2-');
  return {
    organizations: [{id: organization_id, ...toOrganization(resource)}],
    services: [{id: service_id, organization_id, ...toService(resource)}],
    locations: [
      {
        id: location_id,
        location_type: 'physical',
        organization_id,
        name,
        latitude: resource.lat,
        longitude: resource.lng,
        external_identifier: id,
        external_identifier_type: 'Free Food Finder',
      },
    ],
    ...addIds(
      'addresses',
      address.line1 || address.city || address.zip ? [toAddress(resource)] : [],
    ),
    ...addIds('service_at_location', [{}]),
    ...addIds('phones', number ? [{number, type: 'voice'}] : []),
    ...addIds('schedules', toHsdsSchedules(resource)),
    ...addIds(
      'languages',
      resource.languages.map(code => ({code})),
    ),
    ...addIds('attributes', [
      {
        link_id: service_id,
        link_entity: 'service',
        taxonomy_term_id: TAXONOMY_TERMS.find(({code}) => code === type)?.id,
      },
    ]),
  };
}
