import type {Database} from '../database/open-database.js';
import {
  getBoundsAround,
  getDistanceKm,
  intersectBounds,
  splitAtAntimeridian,
  type Bounds,
  type Coordinates,
} from './geometry.js';
import {createScheduleFilter, type ScheduleFilter} from './schedule-filter.js';
import {prepareSearchStatements} from './search-index.js';
import {createLanguagePattern, encodeCategories} from './search-keys.js';
import type {SearchFilters} from './search-schemas.js';

const MAX_RESULT_COUNT = 500;
/** A scan covers a square, of which only the inscribed circle gives results. */
const SCAN_COUNT_MARGIN = 1.5;
const MIN_SCAN_COUNT_FACTOR = 3;
const MIN_RADIUS_KM = 0.25;
const RADIUS_FACTOR = 1.25;

export interface SearchQuery {
  bounds: Bounds;
  center: Coordinates;
  filters: SearchFilters;
  referenceTime: Date;
}

/** The distances from `innerKm`, inclusive, to `outerKm`, exclusive. */
interface Ring {
  innerKm: number;
  outerKm: number;
}

function clipBounds({bounds, center}: SearchQuery, radiusKm: number): Bounds[] {
  return radiusKm === Infinity
    ? splitAtAntimeridian(bounds)
    : intersectBounds(bounds, getBoundsAround(center, radiusKm));
}

/**
 * Returns a function that gives the nearest matches as a JSON array. Dense
 * bounds are scanned in growing rings around the center, so the work follows
 * the number of results instead of the number of resources in bounds.
 */
export function createResourceSearch(
  database: Database,
): (query: SearchQuery) => Buffer {
  const statements = prepareSearchStatements(database);

  function hasPositionCount(
    query: SearchQuery,
    radiusKm: number,
    minCount: number,
  ): boolean {
    return clipBounds(query, radiusKm).some(
      bounds => statements.countPositions.get(bounds, minCount) === minCount,
    );
  }

  /**
   * The ring whose square holds about `scanCount` resources, or all the rest if
   * that is not many more. Counting reads only the R*Tree, so it is cheap.
   */
  function findRing(
    query: SearchQuery,
    innerKm: number,
    scanCount: number,
  ): Ring {
    if (!hasPositionCount(query, Infinity, 2 * scanCount)) {
      return {innerKm, outerKm: Infinity};
    }
    let outerKm = Math.max(innerKm, MIN_RADIUS_KM);
    do {
      outerKm *= RADIUS_FACTOR;
    } while (!hasPositionCount(query, outerKm, scanCount));
    return {innerKm, outerKm};
  }

  function findCandidates(
    bounds: Bounds,
    {filters, referenceTime}: SearchQuery,
    scheduleFilter?: ScheduleFilter,
  ) {
    // Most bounds lie in one time zone. Rows in any other skip the hours mask.
    const timeZone = scheduleFilter && statements.selectAnyTimeZone.get(bounds);
    return statements.selectCandidates.all({
      referenceTimeMs: referenceTime.getTime(),
      categoryMask: encodeCategories(filters.categories),
      languagePattern: createLanguagePattern(filters.languages),
      hoursMask: timeZone ? scheduleFilter.getHoursMask(timeZone) : 0n,
      timeZone: timeZone ?? null,
      ...bounds,
    });
  }

  function listNearestRowIds(
    {innerKm, outerKm}: Ring,
    query: SearchQuery,
    scheduleFilter?: ScheduleFilter,
  ): number[] {
    const candidates: {rowId: number; distanceKm: number}[] = [];
    for (const bounds of clipBounds(query, outerKm)) {
      for (const [rowId, lat, lng] of findCandidates(
        bounds,
        query,
        scheduleFilter,
      )) {
        const distanceKm = getDistanceKm(query.center, {lat, lng});
        if (innerKm <= distanceKm && distanceKm < outerKm) {
          candidates.push({rowId, distanceKm});
        }
      }
    }
    return candidates
      .sort(
        (first, second) =>
          first.distanceKm - second.distanceKm || first.rowId - second.rowId,
      )
      .map(candidate => candidate.rowId);
  }

  function findMatchingRowIds(query: SearchQuery): number[] {
    const scheduleFilter = createScheduleFilter(
      query.filters,
      query.referenceTime,
    );
    const isMatch = (rowId: number) =>
      scheduleFilter?.matchesResource(
        JSON.parse(statements.selectDocument.get(rowId)!),
      ) ?? true;
    const rowIds: number[] = [];
    let scanCount = MAX_RESULT_COUNT * SCAN_COUNT_MARGIN;
    let innerKm = 0;
    while (innerKm < Infinity) {
      const ring = findRing(query, innerKm, scanCount);
      for (const rowId of listNearestRowIds(ring, query, scheduleFilter)) {
        if (isMatch(rowId) && rowIds.push(rowId) === MAX_RESULT_COUNT) {
          return rowIds;
        }
      }
      // The next scan should suffice if the same share of it matches.
      const factor =
        (SCAN_COUNT_MARGIN * MAX_RESULT_COUNT) / (rowIds.length + 1);
      scanCount = Math.ceil(
        scanCount * Math.max(factor, MIN_SCAN_COUNT_FACTOR),
      );
      innerKm = ring.outerKm;
    }
    return rowIds;
  }

  // One read transaction gives every statement the same snapshot.
  return database.$client.transaction((query: SearchQuery) =>
    statements.selectDocumentArray.get(
      JSON.stringify(findMatchingRowIds(query)),
    )!,
  );
}
