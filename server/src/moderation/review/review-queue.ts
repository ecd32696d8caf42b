import {and, count, eq, sql, type SQL} from 'drizzle-orm';
import type {Database} from '../../database/open-database.js';
import {resources} from '../../database/schema/resources.js';
import {suggestions} from '../../database/schema/suggestions.js';
import {readPage} from '../paging.js';
import type {
  QueueFilter,
  QueueGroup,
  QueuePage,
  QueueQuery,
} from './review-schemas.js';

const MAX_GROUP_SIZE = 10;

/**
 * The literals let SQLite match the conditions of the partial indexes. The
 * columns are unqualified, so that a subquery can apply them to its own rows.
 */
const FILTER_CONDITIONS: Record<QueueFilter, SQL> = {
  all: sql`state = 'pending'`,
  flagged: sql`state = 'pending' AND flags <> '[]'`,
  new: sql`state = 'pending' AND resource_id IS NULL`,
};

function countSuggestions(
  database: Database,
  condition: SQL | undefined,
): number {
  const [{rowCount}] = database
    .select({rowCount: count()})
    .from(suggestions)
    .where(condition)
    .all();
  return rowCount;
}

function selectOldestFirst(database: Database, condition: SQL | undefined) {
  return database
    .select()
    .from(suggestions)
    .where(condition)
    .orderBy(suggestions.createdAt, suggestions.rowId);
}

/** Matches the oldest suggestion of each resource, and every proposed site. */
function matchFirstOfGroup(condition: SQL): SQL {
  return sql`${condition} AND NOT EXISTS (
    SELECT 1 FROM suggestions AS older
    WHERE ${condition}
      AND resource_id = suggestions.resource_id
      AND (created_at, row_id) < (suggestions.created_at, suggestions.row_id)
  )`;
}

function readGroup(
  database: Database,
  condition: SQL,
  firstRow: typeof suggestions.$inferSelect,
): QueueGroup {
  const {resourceId} = firstRow;
  if (resourceId === null) {
    return {resource: null, suggestionCount: 1, suggestions: [firstRow]};
  }
  const [{document}] = database
    .select()
    .from(resources)
    .where(eq(resources.id, resourceId))
    .all();
  const groupCondition = and(condition, eq(suggestions.resourceId, resourceId));
  return {
    resource: document,
    suggestionCount: countSuggestions(database, groupCondition),
    suggestions: selectOldestFirst(database, groupCondition)
      .limit(MAX_GROUP_SIZE)
      .all(),
  };
}

/** Pending suggestions grouped by resource, in the order of each group's oldest. */
export function readQueue(
  database: Database,
  {filter, page}: QueueQuery,
): QueuePage {
  const condition = FILTER_CONDITIONS[filter];
  const {items: firstRows, hasNextPage} = readPage(page, (limit, offset) =>
    selectOldestFirst(database, matchFirstOfGroup(condition))
      .limit(limit)
      .offset(offset)
      .all(),
  );
  return {
    items: firstRows.map(row => readGroup(database, condition, row)),
    hasNextPage,
    counts: {
      all: countSuggestions(database, FILTER_CONDITIONS.all),
      flagged: countSuggestions(database, FILTER_CONDITIONS.flagged),
      new: countSuggestions(database, FILTER_CONDITIONS.new),
    },
  };
}
