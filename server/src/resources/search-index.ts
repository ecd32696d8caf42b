import type {Database} from '../database/open-database.js';
import type {Bounds} from './geometry.js';
import type {Resource} from './resource-schemas.js';
import {
  encodeCategories,
  encodeHours,
  encodeLanguages,
  getListedUntil,
} from './search-keys.js';

export interface IndexCriteria {
  referenceTimeMs: number;
  /** A row needs any of these bits, unless the mask is 0. */
  categoryMask: number;
  languagePattern: string;
  /** A row in `timeZone` needs all of these bits. */
  hoursMask: bigint;
  timeZone: string | null;
}

/** A condition on `resource_positions`, for parameters of type Bounds. */
export const POSITION_IN_BOUNDS =
  'max_lng >= @west AND min_lng <= @east AND max_lat >= @south AND min_lat <= @north';

// CROSS JOIN makes the R*Tree the outer loop.
const KEYS_IN_BOUNDS = `resource_positions
  CROSS JOIN resource_search_keys USING (row_id) WHERE ${POSITION_IN_BOUNDS}`;

export function createSearchIndexWriter({$client: connection}: Database) {
  const writePosition = connection.prepare(
    'REPLACE INTO resource_positions VALUES (@rowId, @lng, @lng, @lat, @lat)',
  );
  const writeKeys = connection.prepare(
    `REPLACE INTO resource_search_keys (row_id, lat, lng, listed_until,
       category_mask, hours_mask, time_zone, language_keys)
     VALUES (@rowId, @lat, @lng, @listedUntil,
       @categoryMask, @hoursMask, @timeZone, @languageKeys)`,
  );
  return (rowId: number, resource: Resource): void => {
    const {lat, lng, timeZone} = resource;
    writePosition.run({rowId, lat, lng});
    writeKeys.run({
      rowId,
      lat,
      lng,
      listedUntil: getListedUntil(resource),
      categoryMask: encodeCategories(resource.categories),
      hoursMask: encodeHours(resource.hours),
      timeZone,
      languageKeys: encodeLanguages(resource.languages),
    });
  };
}

/** The bounds passed to these statements must not cross the antimeridian. */
export function prepareSearchStatements({$client: connection}: Database) {
  return {
    countPositions: connection
      .prepare<[Bounds, maxCount: number], number>(
        `SELECT count(*) FROM
           (SELECT 1 FROM resource_positions WHERE ${POSITION_IN_BOUNDS} LIMIT ?)`,
      )
      .pluck(),
    selectAnyTimeZone: connection
      .prepare<Bounds, string>(
        `SELECT time_zone FROM ${KEYS_IN_BOUNDS} LIMIT 1`,
      )
      .pluck(),
    selectCandidates: connection
      .prepare<
        Bounds & IndexCriteria,
        [rowId: number, lat: number, lng: number]
      >(
        `SELECT row_id, lat, lng FROM ${KEYS_IN_BOUNDS}
           AND (hours_mask & @hoursMask = @hoursMask OR time_zone <> @timeZone)
           AND (@categoryMask = 0 OR category_mask & @categoryMask)
           AND language_keys LIKE @languagePattern
           AND listed_until > @referenceTimeMs
           AND lng BETWEEN @west AND @east AND lat BETWEEN @south AND @north`,
      )
      .raw(),
    selectDocument: connection
      .prepare<[rowId: number], string>(
        'SELECT document FROM resources WHERE row_id = ?',
      )
      .pluck(),
  };
}
