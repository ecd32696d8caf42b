import {desc, inArray, sql} from 'drizzle-orm';
import type {Database} from '../../database/open-database.js';
import {resources} from '../../database/schema/resources.js';
import {splitWords} from '../../geocoding/words.js';
import type {Resource} from '../../resources/resource-schemas.js';
import {readPage, type Page} from '../paging.js';

/** Bounds the rows that a search sorts. */
const MAX_MATCH_COUNT = 1000;
const MAX_WORD_COUNT = 12;
/** A shorter prefix expands to a large share of the index. */
const MIN_PREFIX_LENGTH = 3;
const ZIP_EXTENSION_PATTERN = /(?<=\b\d{5})-\d{4}\b/;

/** Each word is quoted, so that no input is read as an FTS5 operator. */
function buildMatchExpression(text: string): string {
  const words = splitWords(text.replace(ZIP_EXTENSION_PATTERN, '')).map(
    word => word.text,
  );
  return [...new Set(words)]
    .slice(0, MAX_WORD_COUNT)
    .map(word => (word.length < MIN_PREFIX_LENGTH ? `"${word}"` : `"${word}"*`))
    .join(' ');
}

function findMatchingRowIds(
  database: Database,
  matchExpression: string,
): number[] {
  return database.$client
    .prepare<[string, number], number>(
      'SELECT rowid FROM resource_words(?) LIMIT ?',
    )
    .pluck()
    .all(matchExpression, MAX_MATCH_COUNT + 1);
}

/**
 * Finds resources whose name, city, state or ZIP code starts a word with each
 * word of `text`, sorted by name. Empty `text` lists all, newest first.
 */
export function searchResourcesByText(
  database: Database,
  text: string,
  page: number,
): Page<Resource> & {isTruncated: boolean} {
  const matchExpression = buildMatchExpression(text);
  const rowIds = matchExpression
    ? findMatchingRowIds(database, matchExpression)
    : [];
  const query = database
    .select({document: resources.document})
    .from(resources)
    .where(inArray(resources.rowId, rowIds.slice(0, MAX_MATCH_COUNT)).if(text))
    .orderBy(
      text
        ? sql`${resources.name} COLLATE NOCASE, ${resources.rowId}`
        : desc(resources.rowId),
    );
  return {
    ...readPage(page, (limit, offset) =>
      query
        .limit(limit)
        .offset(offset)
        .all()
        .map(row => row.document),
    ),
    isTruncated: rowIds.length > MAX_MATCH_COUNT,
  };
}
