import {
  runInTransaction,
  type Database,
} from '../src/database/open-database.js';
import {getLocalities, type Locality} from '../src/geocoding/localities.js';
import {findZipCodesOfCity} from '../src/geocoding/zip-codes.js';
import {
  getBoundsAround,
  getDistanceKm,
  type Coordinates,
} from '../src/resources/geometry.js';
import {createResourceRepository} from '../src/resources/resource-repository.js';
import type {ResourceFields} from '../src/resources/resource-schemas.js';
import {
  SAMPLE_SOURCE_NAME,
  createSampleGenerator,
  roundDegrees,
} from './sample-generator.js';

const MIN_POPULATION = 200_000;
const DEFAULT_RESOURCE_COUNT = 24;
const RESOURCE_COUNT_BY_CITY: Partial<Record<string, number>> = {
  'Dayton, OH': 40,
  // Enough to cluster, and enough to reach the limit of a search.
  'Philadelphia, PA': 400,
  'New York, NY': 900,
  // The default locations of the iOS simulator and the Android emulator.
  'Cupertino, CA': DEFAULT_RESOURCE_COUNT,
  'Mountain View, CA': DEFAULT_RESOURCE_COUNT,
};
const NEAREST_ZIP_CODE_COUNT = 40;
const SPIRAL_RESOURCE_COUNT = 40;
const GOLDEN_ANGLE_RADIANS = 2.4;

function getResourceCount({name, state, population}: Locality): number {
  return (
    RESOURCE_COUNT_BY_CITY[`${name}, ${state}`] ??
    (population >= MIN_POPULATION ? DEFAULT_RESOURCE_COUNT : 0)
  );
}

/** Spreads pins without overlap: about 20 in the first view, the rest beyond. */
function getSpiralPosition(center: Coordinates, index: number): Coordinates {
  const radiusKm = 0.35 * Math.sqrt(index) + 0.0025 * index ** 2;
  const {north, east} = getBoundsAround(center, radiusKm);
  const angle = index * GOLDEN_ANGLE_RADIANS;
  return {
    lat: roundDegrees(center.lat + (north - center.lat) * Math.cos(angle)),
    lng: roundDegrees(center.lng + (east - center.lng) * Math.sin(angle)),
  };
}

function generateCityResources(
  city: Locality,
  generateResource: ReturnType<typeof createSampleGenerator>,
): ResourceFields[] {
  const zipCodes = findZipCodesOfCity(city.name, city.state).toSorted(
    (first, second) => getDistanceKm(city, first) - getDistanceKm(city, second),
  );
  if (zipCodes.length === 0) {
    return [];
  }
  const nearestZipCodes = zipCodes.slice(0, NEAREST_ZIP_CODE_COUNT);
  const [first, second, ...others] = Array.from(
    {length: getResourceCount(city)},
    (_, index) => ({
      ...generateResource(nearestZipCodes),
      ...(index < SPIRAL_RESOURCE_COUNT && getSpiralPosition(city, index)),
    }),
  );
  // Two programs share one building.
  const {address, lat, lng} = second;
  return [{...first, address, lat, lng}, second, ...others];
}

/** Inserts the sample resources, or moves their dates forward to `today`. */
export function seedResources(database: Database, today: Date): void {
  const repository = createResourceRepository(database);
  const generateResource = createSampleGenerator(today);
  const context = {
    author: {kind: 'import', name: SAMPLE_SOURCE_NAME},
    time: today,
  } as const;
  const samples = getLocalities()
    .filter(city => getResourceCount(city) > 0)
    .flatMap(city => generateCityResources(city, generateResource));
  runInTransaction(database, () => {
    for (const [index, fields] of samples.entries()) {
      const id = `sample_${index + 1}`;
      if (repository.findResource(id)) {
        repository.updateResource(id, fields, context);
      } else {
        repository.insertResource(fields, context, id);
      }
    }
  });
}
