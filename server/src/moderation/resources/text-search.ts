import {desc, inArray, sql} from 'drizzle-orm';
import type {Database} from '../../database/open-database.js';
import {resources} from '../../database/schema/resources.js';
import {splitWords} from '../../geocoding/words.js';
import type {Resource} from '../../resources/resource-schemas.js';
import {readPage, type Page} from '../paging.js';

/** Bounds the rows that a search sorts. */
const MAX_MATCH_COUNT = 1000;
const MAX_WORD_COUNT = 12;
/**
 * FTS5 streams the matches of a whole word, but loads all those of a prefix.
 * So a short word, or one as common as "pantry", must match whole.
 */
const MIN_PREFIX_LENGTH = 3;
const COMMON_WORD_MATCH_COUNT = 10_000;
const ZIP_EXTENSION_PATTERN = /(?<=\b\d{5})-\d{4}\b/;

function selectRowIds(
  database: Database,
  matchExpression: string,
  limit: number,
  offset = 0,
): number[] {
  return database.$client
    .prepare<[string, number, number], number>(
      'SELECT rowid FROM resource_words(?) LIMIT ? OFFSET ?',
    )
    .pluck()
    .all(matchExpression, limit, offset);
}

/** The quotes keep `word` from being read as an FTS5 operator. */
function buildMatchTerm(database: Database, word: string): string {
  const wholeWord = `"${word}"`;
  const isCommon =
    selectRowIds(database, wholeWord, 1, COMMON_WORD_MATCH_COUNT).length > 0;
  return isCommon || word.length < MIN_PREFIX_LENGTH
    ? wholeWord
    : `${wholeWord}*`;
}

function findMatchingRowIds(database: Database, text: string): number[] {
  const terms = splitWords(text.replace(ZIP_EXTENSION_PATTERN, ''))
    .slice(0, MAX_WORD_COUNT)
    .map(word => buildMatchTerm(database, word.text));
  const matchExpression = [...new Set(terms)].join(' ');
  return matchExpression
    ? selectRowIds(database, matchExpression, MAX_MATCH_COUNT + 1)
    : [];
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
  const rowIds = findMatchingRowIds(database, text);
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
