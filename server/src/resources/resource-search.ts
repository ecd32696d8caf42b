import type {Database} from '../database/open-database.js';
import {
  getBoundsAround,
  getDistanceKm,
  getLongerSideKm,
  intersectBounds,
  splitAtAntimeridian,
  type Bounds,
  type Coordinates,
} from './geometry.js';
import {createScheduleFilter, type ScheduleFilter} from './schedule-filter.js';
import {prepareSearchStatements} from './search-index.js';
import {createLanguagePattern, encodeCategories} from './search-keys.js';
import type {SearchFilters} from './search-schemas.js';

export const MAX_RESULT_COUNT = 500;
/** Bounds with fewer resources than this are scanned in one pass. */
const DENSE_RESOURCE_COUNT = 1000;
const INITIAL_RADIUS_KM = 1;
const MIN_RADIUS_FACTOR = 1.25;
const MAX_RADIUS_FACTOR = 8;

interface SearchQuery {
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

/**
 * The ring expected to complete the results, at the density seen so far.
 * Once it would span most of `bounds`, it takes all that is left.
 */
function getNextRing(
  {outerKm}: Ring,
  resultCount: number,
  bounds: Bounds,
): Ring {
  const factor = MIN_RADIUS_FACTOR * Math.sqrt(MAX_RESULT_COUNT / resultCount);
  const radiusKm = outerKm * Math.min(factor, MAX_RADIUS_FACTOR);
  const isLast = radiusKm > getLongerSideKm(bounds) / 3;
  return {innerKm: outerKm, outerKm: isLast ? Infinity : radiusKm};
}

/**
 * Returns a function that gives the JSON documents of the nearest matches.
 * Dense bounds are scanned in growing rings around the center, so the work
 * follows the number of results instead of the number of resources in bounds.
 */
export function createResourceSearch(
  database: Database,
): (query: SearchQuery) => string[] {
  const {countPositions, selectAnyTimeZone, selectCandidates, selectDocument} =
    prepareSearchStatements(database);

  function isDense(bounds: Bounds): boolean {
    return splitAtAntimeridian(bounds).some(
      part =>
        countPositions.get(part, DENSE_RESOURCE_COUNT) === DENSE_RESOURCE_COUNT,
    );
  }

  function findCandidates(
    bounds: Bounds,
    {filters, referenceTime}: SearchQuery,
    scheduleFilter?: ScheduleFilter,
  ) {
    // Most bounds lie in one time zone. Rows in any other skip the hours mask.
    const timeZone = scheduleFilter && selectAnyTimeZone.get(bounds);
    return selectCandidates.all({
      ...bounds,
      referenceTimeMs: referenceTime.getTime(),
      categoryMask: encodeCategories(filters.categories),
      languagePattern: createLanguagePattern(filters.languages),
      hoursMask: timeZone ? scheduleFilter.getHoursMask(timeZone) : 0n,
      timeZone: timeZone ?? null,
    });
  }

  function listNearestRowIds(
    {innerKm, outerKm}: Ring,
    query: SearchQuery,
    scheduleFilter?: ScheduleFilter,
  ): number[] {
    const {bounds, center} = query;
    return intersectBounds(bounds, getBoundsAround(center, outerKm))
      .flatMap(part => findCandidates(part, query, scheduleFilter))
      .map(([rowId, lat, lng]) => ({
        rowId,
        distanceKm: getDistanceKm(center, {lat, lng}),
      }))
      .filter(({distanceKm}) => innerKm <= distanceKm && distanceKm < outerKm)
      .sort(
        (first, second) =>
          first.distanceKm - second.distanceKm || first.rowId - second.rowId,
      )
      .map(candidate => candidate.rowId);
  }

  function searchResources(query: SearchQuery): string[] {
    const {bounds, filters, referenceTime} = query;
    const scheduleFilter = createScheduleFilter(filters, referenceTime);
    const documents: string[] = [];
    let ring = {
      innerKm: 0,
      outerKm: isDense(bounds) ? INITIAL_RADIUS_KM : Infinity,
    };
    while (ring.innerKm < Infinity) {
      for (const rowId of listNearestRowIds(ring, query, scheduleFilter)) {
        const document = selectDocument.get(rowId)!;
        if (scheduleFilter?.matchesResource(JSON.parse(document)) ?? true) {
          documents.push(document);
        }
        if (documents.length === MAX_RESULT_COUNT) {
          return documents;
        }
      }
      ring = getNextRing(ring, documents.length, bounds);
    }
    return documents;
  }

  // One read transaction gives every statement the same snapshot.
  return database.$client.transaction(searchResources);
}
