import {groupByKeys} from '../../geocoding/group-by-keys.js';
import type {SkipReason} from '../import-summary.js';
import {convertSchedules} from './hsds-schedules.js';
import {openHsdsTables, type HsdsRow} from './hsds-tables.js';
import {toCells, type Cell, type SourceRecord} from './source-record.js';

const FOOD_PATTERN =
  /\b(food|pantry|pantries|meals?|groceries|soup kitchens?|breakfast|lunch|dinner|supper|comida|despensa)\b/i;
/** A description must name a program, since many services mention food. */
const FOOD_PROGRAM_PATTERN =
  /\b(food (pantry|bank|shelf|box(es)?|distribution)|soup kitchen|(free|hot|community|congregate) (food|meals?|groceries|breakfast|lunch|dinner))\b/i;
const INDIRECT_HELP_PATTERN =
  /\b(food (stamps?|safety|handlers?|drives?)|snap|calfresh|classes)\b/i;

/** A service at one of its locations. */
interface Site {
  service: HsdsRow;
  link: HsdsRow;
  location: HsdsRow;
  organization: HsdsRow;
  terms: string[];
}

type Tables = Awaited<ReturnType<typeof readTables>>;

/** Returns a look-up of `rows` by the value of any id column. */
function indexRows(rows: HsdsRow[]) {
  const groups = groupByKeys(rows, row =>
    Object.entries(row)
      .filter(([column]) => /(^|_)id$/.test(column))
      .map(entry => entry.join('=')),
  );
  return (column: string, id: string | undefined) =>
    groups.get(`${column}=${id}`) ?? [];
}

async function readTables(path: string) {
  const readTable = await openHsdsTables(path);
  return {
    services: await readTable('services'),
    findLinks: indexRows(await readTable('service_at_location')),
    findLocations: indexRows(await readTable('locations')),
    findOrganizations: indexRows(await readTable('organizations')),
    findAddresses: indexRows(await readTable('addresses')),
    findPhones: indexRows(await readTable('phones')),
    findSchedules: indexRows(await readTable('schedules')),
    findLanguages: indexRows(await readTable('languages')),
    findCosts: indexRows(await readTable('cost_options')),
    findAttributes: indexRows(await readTable('attributes')),
    findTerms: indexRows(await readTable('taxonomy_terms')),
  };
}

function listSites(service: HsdsRow, tables: Tables): Site[] {
  const [organization = {}] = tables.findOrganizations(
    'id',
    service.organization_id,
  );
  const terms = tables
    .findAttributes('link_id', service.id)
    .flatMap(attribute => tables.findTerms('id', attribute.taxonomy_term_id))
    .flatMap(term => term.name ?? []);
  const links = tables.findLinks('service_id', service.id);
  return (links.length > 0 ? links : [{}]).map((link: HsdsRow) => {
    const [location = {}] = tables.findLocations('id', link.location_id);
    return {service, link, location, organization, terms};
  });
}

/** The rows of the most specific owner, without those of another service or location. */
function findOwnRows(
  findRows: Tables['findPhones'],
  {service, link, location}: Site,
): HsdsRow[][] {
  const owners = Object.entries({
    service_at_location_id: link.id,
    service_id: service.id,
    location_id: location.id,
  });
  return [...owners, ['organization_id', service.organization_id] as const].map(
    ([column, id]) =>
      findRows(column, id).filter(row =>
        owners.every(([owner, ownerId]) => (row[owner] ?? ownerId) === ownerId),
      ),
  );
}

function findSkipReason({service, terms}: Site): SkipReason | undefined {
  const isFood =
    [service.name ?? '', ...terms].some(
      label => FOOD_PATTERN.test(label) && !INDIRECT_HELP_PATTERN.test(label),
    ) || FOOD_PROGRAM_PATTERN.test(service.description ?? '');
  return isFood
    ? undefined
    : {
        code: 'not_food',
        message: `"${service.name}" is not a food service, by its name, description and taxonomy terms`,
      };
}

function describeEligibility(service: HsdsRow): string {
  const {eligibility_description, minimum_age, maximum_age} = service;
  const ages = maximum_age
    ? `Ages ${minimum_age ?? 0} to ${maximum_age}`
    : Number(minimum_age) > 0 && `Ages ${minimum_age} and older`;
  return [eligibility_description, ages].filter(Boolean).join('\n');
}

function describeFee({id, fees_description}: HsdsRow, tables: Tables) {
  const amounts = tables
    .findCosts('service_id', id)
    .map(({amount}) => Number(amount ?? 0));
  return amounts.length > 0 ? `$${Math.min(...amounts)}` : fees_description;
}

function convertSite(site: Site, tables: Tables, importDate: string): Cell[] {
  const {service, link, location, organization, terms} = site;
  const address = tables
    .findAddresses('location_id', location.id)
    .find(({address_type = 'physical'}) => address_type === 'physical');
  const phone = findOwnRows(tables.findPhones, site)
    .flat()
    .find(({contact_id, type = 'voice'}) => !contact_id && type === 'voice');
  const schedules = findOwnRows(tables.findSchedules, site).find(
    rows => rows.length > 0,
  );
  const languages = findOwnRows(tables.findLanguages, site).flat();
  const hasSeveralLocations =
    tables.findLinks('service_id', service.id).length > 1;
  return [
    ...toCells({
      id: link.id,
      name: service.name,
      organization: organization.name,
      venue: hasSeveralLocations ? location.name : undefined,
      type: terms.join(', '),
      status: service.status,
      address: address?.address_1,
      address2: address?.address_2,
      city: address?.city,
      state: address?.state_province,
      zip: address?.postal_code,
      lat: location.latitude,
      lng: location.longitude,
      phone: phone?.number,
      email: service.email ?? organization.email,
      website: service.url ?? organization.website,
      languages: languages.map(({code, name}) => code ?? name).join(', '),
      eligibility: describeEligibility(service),
      fee: describeFee(service, tables),
      description: service.description,
      notes: service.alert,
      instructions: service.application_process,
      verifiedDate: service.assured_date,
      updatedDate: service.last_modified,
    }),
    ...convertSchedules(schedules ?? [], importDate),
  ];
}

/** Gives a row for each service at each location, numbered as in services.csv. */
export async function* readHsds(
  path: string,
  importDate: string,
): AsyncGenerator<SourceRecord> {
  const tables = await readTables(path);
  for (const service of tables.services) {
    for (const site of listSites(service, tables)) {
      yield {
        kind: 'row',
        rowNumber: Number(service.row),
        cells: convertSite(site, tables, importDate),
        skipReason: findSkipReason(site),
      };
    }
  }
}
