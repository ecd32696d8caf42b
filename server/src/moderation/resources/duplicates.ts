import {eq} from 'drizzle-orm';
import type {z} from 'zod';
import type {Database} from '../../database/open-database.js';
import {resources} from '../../database/schema/resources.js';
import {
  findLikelyDuplicates,
  hasSameAddress,
  isSameOrganization,
} from '../../import/store/same-site.js';
import {
  resourceFieldsSchema,
  type Resource,
} from '../../resources/resource-schemas.js';

const MAX_CANDIDATE_COUNT = 1000;
const MAX_DUPLICATE_COUNT = 5;

export const duplicateQuerySchema = resourceFieldsSchema
  .pick({
    name: true,
    type: true,
    address: true,
    lat: true,
    lng: true,
    phone: true,
  })
  .meta({id: 'DuplicateQuery'});

type DuplicateQuery = z.infer<typeof duplicateQuerySchema>;

function findSimilarInZip(
  database: Database,
  site: DuplicateQuery,
): Resource[] {
  return database
    .select({document: resources.document})
    .from(resources)
    .where(eq(resources.zip, site.address.zip))
    .limit(MAX_CANDIDATE_COUNT)
    .all()
    .map(row => row.document)
    .filter(
      resource =>
        isSameOrganization(site, resource) || hasSameAddress(site, resource),
    );
}

/** Looks near the pin, then in the whole ZIP code, because the pin may still be at its center. */
export function findDuplicates(
  database: Database,
  site: DuplicateQuery,
): Resource[] {
  const duplicates = [
    ...findLikelyDuplicates(database, site),
    ...(site.address.zip ? findSimilarInZip(database, site) : []),
  ];
  const duplicatesById = new Map(
    duplicates.map(resource => [resource.id, resource]),
  );
  return [...duplicatesById.values()].slice(0, MAX_DUPLICATE_COUNT);
}
