import {eq} from 'drizzle-orm';
import type {z} from 'zod';
import type {Database} from '../../database/open-database.js';
import {resources} from '../../database/schema/resources.js';
import {parseStreetAddress} from '../../geocoding/street-names.js';
import {buildNameKey, splitWords} from '../../geocoding/words.js';
import {createResourceRepository} from '../../resources/resource-repository.js';
import {
  resourceFieldsSchema,
  type Resource,
} from '../../resources/resource-schemas.js';

const SAME_BUILDING_KM = 0.05;
const NEIGHBORHOOD_KM = 1.5;
const MAX_ZIP_CANDIDATE_COUNT = 1000;
const MAX_DUPLICATE_COUNT = 5;

export const duplicateQuerySchema = resourceFieldsSchema
  .pick({name: true, address: true, lat: true, lng: true, phone: true})
  .meta({id: 'DuplicateQuery'});

type Site = z.infer<typeof duplicateQuerySchema>;

function buildStreetKey({address}: Site): string | undefined {
  const parsed = parseStreetAddress(address.line1);
  return parsed && `${parsed.houseNumber} ${parsed.street.key}`;
}

function isSimilarSite(site: Site, candidate: Site): boolean {
  const [nameKey, candidateNameKey] = [site, candidate].map(({name}) =>
    buildNameKey(splitWords(name)),
  );
  const streetKey = buildStreetKey(site);
  return (
    nameKey.includes(candidateNameKey) ||
    candidateNameKey.includes(nameKey) ||
    (streetKey !== undefined && streetKey === buildStreetKey(candidate)) ||
    (site.phone !== undefined && site.phone === candidate.phone)
  );
}

/**
 * Any resource at the pin, then those in the neighborhood or ZIP code that
 * share the name, street address or phone. This is looser than the importer's
 * rule, because it only warns and the pin may still be at the ZIP code's center.
 */
export function findDuplicates(database: Database, site: Site): Resource[] {
  const {findResourcesNear} = createResourceRepository(database);
  const {zip} = site.address;
  const zipRows = zip
    ? database
        .select()
        .from(resources)
        .where(eq(resources.zip, zip))
        .limit(MAX_ZIP_CANDIDATE_COUNT)
        .all()
    : [];
  const candidates = [
    ...findResourcesNear(site, NEIGHBORHOOD_KM),
    ...zipRows.map(row => row.document),
  ];
  const duplicates = [
    ...findResourcesNear(site, SAME_BUILDING_KM),
    ...candidates.filter(candidate => isSimilarSite(site, candidate)),
  ];
  const duplicatesById = new Map(
    duplicates.map(resource => [resource.id, resource]),
  );
  return [...duplicatesById.values()].slice(0, MAX_DUPLICATE_COUNT);
}
