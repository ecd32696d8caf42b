import {index, integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import type {ResourceFields} from '../../resources/resource-schemas.js';
import {resources} from './resources.js';

/**
 * What each source last said about a resource. A site that two sources list
 * has two rows, and its resource combines them.
 */
export const importedRows = sqliteTable(
  'imported_rows',
  {
    id: integer('id').primaryKey(),
    resourceId: text('resource_id')
      .notNull()
      .references(() => resources.id),
    /** Empty for a moderator's own listing. */
    sourceName: text('source_name').notNull(),
    /** Differs from `sourceName` for a row that was restored from an export. */
    creditedName: text('credited_name'),
    /** The source's own id for the row. */
    externalId: text('external_id'),
    /** False once the row has vanished from its source. */
    isListed: integer('is_listed', {mode: 'boolean'}).notNull(),
    fields: text('fields', {mode: 'json'}).$type<ResourceFields>().notNull(),
  },
  table => [index('imported_rows_resource').on(table.resourceId)],
);
