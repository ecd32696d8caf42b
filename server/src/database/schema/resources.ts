import {index, integer, real, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import type {
  Resource,
  ResourceFieldName,
  ResourceFields,
} from '../../resources/resource-schemas.js';

/**
 * `document` is the resource as the API sends it. The columns from `name` to
 * `sourceName` repeat parts of it for queries. Write only through the
 * resource repository, which keeps them and the search index consistent.
 */
export const resources = sqliteTable('resources', {
  rowId: integer('row_id').primaryKey(),
  id: text('id').notNull().unique(),
  name: text('name').notNull(),
  city: text('city').notNull(),
  state: text('state').notNull(),
  zip: text('zip').notNull(),
  status: text('status').$type<Resource['status']>().notNull(),
  lastVerified: text('last_verified').notNull(),
  hasHours: integer('has_hours', {mode: 'boolean'}).notNull(),
  /** The end of the season or the last single date; null when there is no end. */
  endDate: text('end_date'),
  sourceName: text('source_name'),
  version: integer('version').notNull(),
  correctedFields: text('corrected_fields', {mode: 'json'})
    .$type<ResourceFieldName[]>()
    .notNull(),
  document: text('document', {mode: 'json'}).$type<Resource>().notNull(),
});

/**
 * What a search filters and sorts on. The rows are narrow so that scanning a
 * dense area reads few pages. The R*Tree `resource_positions` has the same
 * `position_id`; Drizzle cannot declare it, so it has a custom migration.
 */
export const resourceSearchKeys = sqliteTable('resource_search_keys', {
  positionId: integer('position_id').primaryKey(),
  rowId: integer('row_id')
    .notNull()
    .references(() => resources.rowId),
  lat: real('lat').notNull(),
  lng: real('lng').notNull(),
  /** Epoch milliseconds from which searches leave the resource out. */
  listedUntil: integer('listed_until').notNull(),
  categoryMask: integer('category_mask').notNull(),
  hoursMask: integer('hours_mask').notNull(),
  timeZone: text('time_zone').notNull(),
  languageKeys: text('language_keys').notNull(),
});

export const resourceRevisions = sqliteTable(
  'resource_revisions',
  {
    id: integer('id').primaryKey(),
    resourceId: text('resource_id')
      .notNull()
      .references(() => resources.id),
    /** The version of the resource that this revision produced. */
    version: integer('version').notNull(),
    authorKind: text('author_kind', {enum: ['moderator', 'import']}).notNull(),
    authorName: text('author_name').notNull(),
    createdAt: text('created_at').notNull(),
    /** Null when the revision created the resource. */
    before: text('before', {mode: 'json'}).$type<ResourceFields>(),
    after: text('after', {mode: 'json'}).$type<ResourceFields>().notNull(),
  },
  table => [index('resource_revisions_resource').on(table.resourceId)],
);
