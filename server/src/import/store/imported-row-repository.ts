import {and, eq, gt, max, or, sql} from 'drizzle-orm';
import type {Database} from '../../database/open-database.js';
import {importedRows} from '../../database/schema/imported-rows.js';
import {toResourceFields} from '../../resources/resource-fields.js';
import type {Resource} from '../../resources/resource-schemas.js';
import type {Site} from '../normalize/row-context.js';

export type ImportedRow = typeof importedRows.$inferSelect;

const PAGE_ROW_COUNT = 1000;

/** The earlier rows of the source `sourceName`, and those that share their resources. */
export function createImportedRowRepository(
  database: Database,
  sourceName: string,
) {
  const selectPage = database
    .select()
    .from(importedRows)
    .where(
      and(
        gt(importedRows.id, sql.placeholder('lastId')),
        or(
          eq(importedRows.sourceName, sourceName),
          eq(importedRows.creditedName, sourceName),
        ),
      ),
    )
    .orderBy(importedRows.id)
    .limit(PAGE_ROW_COUNT)
    .prepare();
  const selectRow = database
    .select()
    .from(importedRows)
    .where(eq(importedRows.id, sql.placeholder('id')))
    .prepare();
  const selectListedRows = database
    .select()
    .from(importedRows)
    .where(
      and(
        eq(importedRows.resourceId, sql.placeholder('resourceId')),
        eq(importedRows.isListed, true),
      ),
    )
    .orderBy(importedRows.id)
    .prepare();
  const upsertRow = database.$client.prepare(
    `REPLACE INTO imported_rows
       (id, resource_id, source_name, credited_name, external_id, is_listed, fields)
     VALUES (?, ?, ?, ?, ?, 1, ?)`,
  );
  const updateToUnlisted = database
    .update(importedRows)
    .set({isListed: false})
    .where(eq(importedRows.id, sql.placeholder('id')))
    .prepare();

  return {
    /** Includes vanished rows, and this source's rows restored from an export. */
    *iterateSourceRows(): Generator<ImportedRow> {
      let page = selectPage.all({lastId: 0});
      while (page.length > 0) {
        yield* page;
        page = selectPage.all({lastId: page.at(-1)?.id});
      }
    },
    getRow: (id: number) => selectRow.all({id})[0],
    /** The rows of all sources that list the resource, oldest first. */
    listRowsOfResource: (resourceId: string) =>
      selectListedRows.all({resourceId}),
    /** Changes whenever any import adds a row. */
    getLastRowId: () =>
      database
        .select({id: max(importedRows.id)})
        .from(importedRows)
        .get()?.id,
    /** Replaces the row `rowId`, or adds one. */
    saveRow({fields, externalId}: Site, resourceId: string, rowId?: number) {
      upsertRow.run(
        rowId,
        resourceId,
        sourceName,
        fields.source?.name,
        externalId,
        JSON.stringify(fields),
      );
    },
    /** Lets a moderator's own listing count as a source, which no import removes. */
    saveOwnListing(resource: Resource) {
      const fields = JSON.stringify(toResourceFields(resource));
      upsertRow.run(null, resource.id, '', null, null, fields);
    },
    unlistRow(id: number) {
      updateToUnlisted.run({id});
    },
  };
}
