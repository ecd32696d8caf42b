import {desc, eq, sql} from 'drizzle-orm';
import {generateId} from '../database/generate-id.js';
import {runInTransaction, type Database} from '../database/open-database.js';
import {resourceRevisions, resources} from '../database/schema/resources.js';
import {addCorrections, keepCorrections} from './corrections.js';
import {
  getBoundsAround,
  getDistanceKm,
  splitAtAntimeridian,
  type Bounds,
  type Coordinates,
} from './geometry.js';
import {
  listChangedFields,
  toResource,
  toResourceFields,
} from './resource-fields.js';
import type {
  Resource,
  ResourceFieldName,
  ResourceFields,
} from './resource-schemas.js';
import {findEndDate} from './schedule.js';
import {KEYS_IN_BOUNDS, createSearchIndexWriter} from './search-index.js';

export interface WriteContext {
  /** `name` is the moderator's e-mail address or the import's source name. */
  author: {kind: 'moderator' | 'import'; name: string};
  time: Date;
}

export interface StoredResource {
  resource: Resource;
  /** Starts at 1 and increases with every change. */
  version: number;
  /** Fields that a moderator changed, which imports leave as they are. */
  correctedFields: ResourceFieldName[];
}

export type ResourceRepository = ReturnType<typeof createResourceRepository>;

const COLUMNS = `name, city, state, zip, status, last_verified, has_hours,
  end_date, source_name, version, corrected_fields, document`;
const VALUES = `@name, @city, @state, @zip, @status, @lastVerified, @hasHours,
  @endDate, @sourceName, @version, @correctedFields, @document`;

function toRow({resource, version, correctedFields}: StoredResource) {
  const {id, name, address, status, lastVerified} = resource;
  return {
    id,
    name,
    ...address,
    status,
    lastVerified,
    hasHours: Number(resource.hours.length > 0),
    endDate: findEndDate(resource) ?? null,
    sourceName: resource.source?.name ?? null,
    version,
    correctedFields: JSON.stringify(correctedFields),
    document: JSON.stringify(resource),
  };
}

function parseDocument(document: string): Resource {
  return JSON.parse(document);
}

/**
 * The only write path for resources. It prepares its statements once, so create
 * one for each plugin or import. Callers validate `fields` first.
 */
export function createResourceRepository(database: Database) {
  const connection = database.$client;
  const searchIndex = createSearchIndexWriter(database);
  const insertRow = connection.prepare(
    `INSERT INTO resources (id, ${COLUMNS}) VALUES (@id, ${VALUES})`,
  );
  const updateRow = connection.prepare(
    `UPDATE resources SET (${COLUMNS}) = (${VALUES}) WHERE id = @id`,
  );
  const selectRow = database
    .select({
      rowId: resources.rowId,
      stored: {
        resource: resources.document,
        version: resources.version,
        correctedFields: resources.correctedFields,
      },
    })
    .from(resources)
    .where(eq(resources.id, sql.placeholder('id')))
    .prepare();
  const selectDocumentsInBounds = connection
    .prepare<Bounds, string>(
      `SELECT document FROM resources
       WHERE row_id IN (SELECT row_id FROM ${KEYS_IN_BOUNDS})`,
    )
    .pluck();

  function recordRevision(
    before: Resource | undefined,
    after: StoredResource,
    {author, time}: WriteContext,
  ): void {
    database
      .insert(resourceRevisions)
      .values({
        resourceId: after.resource.id,
        version: after.version,
        authorKind: author.kind,
        authorName: author.name,
        createdAt: time.toISOString(),
        before: before && toResourceFields(before),
        after: toResourceFields(after.resource),
      })
      .run();
  }

  function findResource(id: string): StoredResource | undefined {
    return selectRow.get({id})?.stored;
  }

  /** Nearest first, closed and out-of-season resources included. */
  function findResourcesNear(
    center: Coordinates,
    radiusKm: number,
  ): Resource[] {
    return splitAtAntimeridian(getBoundsAround(center, radiusKm))
      .flatMap(bounds => selectDocumentsInBounds.all(bounds))
      .map(parseDocument)
      .filter(resource => getDistanceKm(center, resource) <= radiusKm)
      .sort(
        (first, second) =>
          getDistanceKm(center, first) - getDistanceKm(center, second),
      );
  }

  /** Oldest first. The connection cannot write until the iteration ends. */
  function* iterateResources(): Generator<Resource> {
    const documents = connection
      .prepare<[], string>('SELECT document FROM resources ORDER BY row_id')
      .pluck()
      .iterate();
    for (const document of documents) {
      yield parseDocument(document);
    }
  }

  /** Newest first. */
  function listRevisions(resourceId: string) {
    return database
      .select()
      .from(resourceRevisions)
      .where(eq(resourceRevisions.resourceId, resourceId))
      .orderBy(desc(resourceRevisions.id))
      .all();
  }

  function insertResource(
    fields: ResourceFields,
    context: WriteContext,
    id = generateId('r'),
  ): StoredResource {
    const resource = toResource(id, fields);
    const stored = {resource, version: 1, correctedFields: []};
    return runInTransaction(database, () => {
      const {lastInsertRowid} = insertRow.run(toRow(stored));
      searchIndex.addEntry(Number(lastInsertRowid), resource);
      if (context.author.kind === 'moderator') {
        recordRevision(undefined, stored, context);
      }
      return stored;
    });
  }

  /**
   * Replaces every field, except that an import keeps the corrected ones.
   * Writes nothing when `changedFields` in the result is empty.
   */
  function updateResource(
    id: string,
    fields: ResourceFields,
    context: WriteContext,
  ): StoredResource & {changedFields: ResourceFieldName[]} {
    return runInTransaction(database, () => {
      const row = selectRow.get({id});
      if (!row) {
        throw new RangeError(`No resource has id ${id}`);
      }
      const {resource: before, version, correctedFields} = row.stored;
      const isImport = context.author.kind === 'import';
      const resource = toResource(
        id,
        isImport ? keepCorrections(fields, before, correctedFields) : fields,
      );
      const changedFields = listChangedFields(before, resource);
      if (changedFields.length === 0) {
        return {...row.stored, changedFields};
      }
      const stored = {
        resource,
        version: version + 1,
        correctedFields: isImport
          ? correctedFields
          : addCorrections(correctedFields, changedFields),
      };
      updateRow.run(toRow(stored));
      searchIndex.removeEntry(row.rowId, before);
      searchIndex.addEntry(row.rowId, resource);
      recordRevision(before, stored, context);
      return {...stored, changedFields};
    });
  }

  return {
    findResource,
    findResourcesNear,
    iterateResources,
    listRevisions,
    insertResource,
    updateResource,
  };
}
