import {sql} from 'drizzle-orm';
import {
  index,
  integer,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';
import type {
  ResourceChanges,
  SuggestionFlag,
  SuggestionState,
} from '../../suggestions/suggestion-schemas.js';
import {resources} from './resources.js';

export const suggestions = sqliteTable(
  'suggestions',
  {
    /** Increases in order of arrival. */
    rowId: integer('row_id').primaryKey(),
    serverId: text('server_id').notNull().unique(),
    installHash: text('install_hash').notNull(),
    localId: text('local_id').notNull(),
    /** Null when the suggestion proposes a new resource. */
    resourceId: text('resource_id').references(() => resources.id),
    state: text('state').$type<SuggestionState>().notNull(),
    /** Starts at 1 and increases when the sender replaces the content. */
    version: integer('version').notNull(),
    flags: text('flags', {mode: 'json'}).$type<SuggestionFlag[]>().notNull(),
    changes: text('changes', {mode: 'json'}).$type<ResourceChanges>().notNull(),
    note: text('note'),
    /** The e-mail address of the moderator who accepted or rejected it. */
    reviewedBy: text('reviewed_by'),
    createdAt: text('created_at').notNull(),
    updatedAt: text('updated_at').notNull(),
  },
  table => [
    uniqueIndex('suggestions_sender').on(table.installHash, table.localId),
    index('suggestions_pending')
      .on(table.createdAt)
      .where(sql`state = 'pending'`),
    index('suggestions_pending_resource')
      .on(table.resourceId, table.createdAt)
      .where(sql`state = 'pending'`),
  ],
);
