import {
  runInTransaction,
  type Database,
} from '../src/database/open-database.js';
import {getLocalities, type Locality} from '../src/geocoding/localities.js';
import {findZipCodesOfCity} from '../src/geocoding/zip-codes.js';
import {getDistanceKm} from '../src/resources/geometry.js';
import {createResourceRepository} from '../src/resources/resource-repository.js';
import type {ResourceFields} from '../src/resources/resource-schemas.js';
import {SAMPLE_SOURCE_NAME, createSampleGenerator} from './sample-generator.js';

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
const DOWNTOWN_RADIUS_KM = 1.5;

function getResourceCount({name, state, population}: Locality): number {
  return (
    RESOURCE_COUNT_BY_CITY[`${name}, ${state}`] ??
    (population >= MIN_POPULATION ? DEFAULT_RESOURCE_COUNT : 0)
  );
}

/** Two thirds lie downtown, where the first view of a city shows them. */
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
  const downtownZipCodes = [
    {...zipCodes[0], lat: city.lat, lng: city.lng},
    ...zipCodes.filter(
      zipCode => getDistanceKm(city, zipCode) < DOWNTOWN_RADIUS_KM,
    ),
  ];
  const [first, second, ...others] = Array.from(
    {length: getResourceCount(city)},
    (_, index) =>
      generateResource(index % 3 === 2 ? zipCodes : downtownZipCodes),
  );
  // Two programs share one building.
  const {address, lat, lng} = first;
  return [first, {...second, address, lat, lng}, ...others];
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
