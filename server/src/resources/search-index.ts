import type {Database} from '../database/open-database.js';
import type {Bounds, Coordinates} from './geometry.js';
import type {Resource} from './resource-schemas.js';
import {
  encodeCategories,
  encodeHours,
  encodeLanguages,
  getListedUntil,
} from './search-keys.js';

const CELLS_PER_DEGREE = 20;

interface IndexCriteria {
  referenceTimeMs: number;
  /** A row needs any of these bits, unless the mask is 0. */
  categoryMask: number;
  languagePattern: string;
  /** A row in `timeZone` needs all of these bits. */
  hoursMask: bigint;
  timeZone: string | null;
}

const POSITION_IN_BOUNDS =
  'max_lng >= @west AND min_lng <= @east AND max_lat >= @south AND min_lat <= @north';

/** For parameters of type Bounds. CROSS JOIN makes the R*Tree the outer loop. */
export const KEYS_IN_BOUNDS = `resource_positions
  CROSS JOIN resource_search_keys USING (position_id) WHERE ${POSITION_IN_BOUNDS}`;

/** Starts with a grid cell, so that the keys of neighbors share database pages. */
function getPositionId(rowId: number, {lat, lng}: Coordinates): bigint {
  const latIndex = BigInt(Math.floor((lat + 90) * CELLS_PER_DEGREE));
  const lngIndex = BigInt(Math.floor((lng + 180) * CELLS_PER_DEGREE));
  return (latIndex << 48n) | (lngIndex << 32n) | BigInt(rowId);
}

export function createSearchIndexWriter({$client: connection}: Database) {
  const insertPosition = connection.prepare(
    'INSERT INTO resource_positions VALUES (@positionId, @lng, @lng, @lat, @lat)',
  );
  const insertKeys = connection.prepare(
    `INSERT INTO resource_search_keys (position_id, row_id, lat, lng,
       listed_until, category_mask, hours_mask, time_zone, language_keys)
     VALUES (@positionId, @rowId, @lat, @lng,
       @listedUntil, @categoryMask, @hoursMask, @timeZone, @languageKeys)`,
  );
  const deletePosition = connection.prepare(
    'DELETE FROM resource_positions WHERE position_id = ?',
  );
  const deleteKeys = connection.prepare(
    'DELETE FROM resource_search_keys WHERE position_id = ?',
  );

  function addEntry(rowId: number, resource: Resource): void {
    const {lat, lng, timeZone} = resource;
    const positionId = getPositionId(rowId, resource);
    insertPosition.run({positionId, lat, lng});
    insertKeys.run({
      positionId,
      rowId,
      lat,
      lng,
      listedUntil: getListedUntil(resource),
      categoryMask: encodeCategories(resource.categories),
      hoursMask: encodeHours(resource.hours),
      timeZone,
      languageKeys: encodeLanguages(resource.languages),
    });
  }

  function removeEntry(rowId: number, position: Coordinates): void {
    const positionId = getPositionId(rowId, position);
    deletePosition.run(positionId);
    deleteKeys.run(positionId);
  }

  return {addEntry, removeEntry};
}

/** The bounds passed to these statements must not cross the antimeridian. */
export function prepareSearchStatements({$client: connection}: Database) {
  return {
    // The unary plus keeps SQLite from preparing again for each bound LIMIT.
    countPositions: connection
      .prepare<[Bounds, maxCount: number], number>(
        `SELECT count(*) FROM
           (SELECT 1 FROM resource_positions WHERE ${POSITION_IN_BOUNDS} LIMIT +?)`,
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
           AND language_keys LIKE +@languagePattern
           AND listed_until > @referenceTimeMs
           AND lng BETWEEN @west AND @east AND lat BETWEEN @south AND @north`,
      )
      .raw(),
    selectDocument: connection
      .prepare<[rowId: number], string>(
        'SELECT document FROM resources WHERE row_id = ?',
      )
      .pluck(),
    // Joining in SQLite saves decoding and encoding every document.
    selectDocumentArray: connection
      .prepare<[rowIdsJson: string], Buffer>(
        `SELECT CAST(concat('[', group_concat(document), ']') AS BLOB) FROM
           (SELECT document FROM json_each(?) AS ids
            CROSS JOIN resources ON row_id = ids.value ORDER BY ids.rowid)`,
      )
      .pluck(),
  };
}
