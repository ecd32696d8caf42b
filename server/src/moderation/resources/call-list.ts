import {and, eq, sql, type SQL} from 'drizzle-orm';
import {z} from 'zod';
import type {Database} from '../../database/open-database.js';
import {resources} from '../../database/schema/resources.js';
import {parseStateCode} from '../../geocoding/states.js';
import {createValidationError} from '../../http/validation.js';
import {getLocalTime} from '../../resources/calendar.js';
import {FIELD_LIMITS, createTextSchema} from '../../resources/field-schemas.js';
import type {Resource} from '../../resources/resource-schemas.js';
import {pageQuerySchema, readPage, type Page} from '../paging.js';

export const callListQuerySchema = pageQuerySchema.extend({
  reason: z.enum(['oldest', 'unknown_hours']).default('oldest'),
  area: createTextSchema(FIELD_LIMITS.city)
    .default('')
    .describe(
      'A state name, a state code or a ZIP code; empty for the whole US',
    ),
});

/** The expression that the call list's indexes start with. */
const END_DATE = sql`ifnull(end_date, '9999-12-31')`;

/**
 * The same as `END_DATE >= today`, but lists the few distinct end dates. SQLite
 * then reads only the oldest rows of each, where a range would sort them all.
 */
function matchNotEnded(today: string): SQL {
  return sql`${END_DATE} IN (
    WITH RECURSIVE end_dates(date) AS (
      SELECT ${today}
      UNION ALL
      SELECT (
        SELECT min(${END_DATE}) FROM resources
        WHERE status = 'active' AND ${END_DATE} > date
      )
      FROM end_dates WHERE date IS NOT NULL
    )
    SELECT date FROM end_dates
  )`;
}

function matchArea(area: string): SQL {
  const zip = /^\d{5}(?=(-\d{4})?$)/.exec(area)?.[0];
  if (zip) {
    return eq(resources.zip, zip);
  }
  const state = parseStateCode(area);
  if (state) {
    return eq(resources.state, state);
  }
  throw createValidationError([
    {path: 'area', code: 'invalid', message: 'Expected a US state or ZIP code'},
  ]);
}

/** The resources that searches still show, least recently verified first. */
export function readCallList(
  database: Database,
  {reason, area, page}: z.infer<typeof callListQuerySchema>,
  time: Date,
): Page<Resource> {
  const {today} = getLocalTime(time, 'UTC');
  // The literals let SQLite match the conditions of the partial indexes.
  const condition = and(
    sql`status = 'active'`,
    sql`has_hours = 0`.if(reason === 'unknown_hours'),
    matchNotEnded(today.date),
    area ? matchArea(area) : undefined,
  );
  return readPage(page, (limit, offset) =>
    database
      .select({document: resources.document})
      .from(resources)
      .where(condition)
      .orderBy(resources.lastVerified)
      .limit(limit)
      .offset(offset)
      .all()
      .map(row => row.document),
  );
}
