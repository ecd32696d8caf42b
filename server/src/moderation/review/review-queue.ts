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

function countSuggestions(database: Database, condition: SQL): number {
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

function readGroups(
  database: Database,
  condition: SQL,
  firstRows: (typeof suggestions.$inferSelect)[],
): QueueGroup[] {
  const idParameter = sql.placeholder('resourceId');
  const groupCondition = and(
    condition,
    eq(suggestions.resourceId, idParameter),
  );
  const selectSuggestions = selectOldestFirst(database, groupCondition)
    .limit(MAX_GROUP_SIZE)
    .prepare();
  const selectResource = database
    .select({
      resource: resources.document,
      suggestionCount: database.$count(suggestions, groupCondition),
    })
    .from(resources)
    .where(eq(resources.id, idParameter))
    .prepare();
  return firstRows.map(row =>
    row.resourceId === null
      ? {resource: null, suggestionCount: 1, suggestions: [row]}
      : {
          ...selectResource.all(row)[0],
          suggestions: selectSuggestions.all(row),
        },
  );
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
    items: readGroups(database, condition, firstRows),
    hasNextPage,
    counts: {
      all: countSuggestions(database, FILTER_CONDITIONS.all),
      flagged: countSuggestions(database, FILTER_CONDITIONS.flagged),
      new: countSuggestions(database, FILTER_CONDITIONS.new),
    },
  };
}
