import fc from 'fast-check';
import {expect, it} from 'vitest';
import {buildTestApp} from '../../test/test-app.js';
import {runInTransaction} from '../database/open-database.js';
import {getDistanceKm} from './geometry.js';
import {createResourceSearch} from './resource-search.js';
import {createScheduleFilter} from './schedule-filter.js';

const SEED = 20270110;

function generateDegrees(center, maxOffset) {
  return fc
    .integer({min: -1e6, max: 1e6})
    .map(step => center + (step / 1e6) ** 3 * maxOffset);
}

const times = fc
  .tuple(fc.nat(23), fc.constantFrom(0, 10, 30, 45))
  .map(parts => parts.map(part => String(part).padStart(2, '0')).join(':'));
const intervals = fc
  .record({day: fc.nat(6), open: times, close: times})
  .filter(({open, close}) => open !== close);
const resourceFields = fc.record({
  lat: generateDegrees(35, 0.5),
  lng: generateDegrees(-85.45, 0.5),
  type: fc.constantFrom('pantry', 'meal_site', 'school_program'),
  hours: fc.array(intervals, {maxLength: 4}),
});
const queries = fc.record({
  bounds: fc.integer({min: 1, max: 60}).map(size => ({
    west: -85.45 - size / 100,
    south: 35 - size / 100,
    east: -85.45 + size / 100,
    north: 35 + size / 100,
  })),
  center: fc.record({
    lat: generateDegrees(35, 1),
    lng: generateDegrees(-85.45, 1),
  }),
  filters: fc.record({
    isOpenNow: fc.boolean(),
    openDates: fc.subarray(['2027-03-14']),
    categories: fc.subarray(['meals', 'kids']),
    languages: fc.constant([]),
  }),
  referenceTime: fc.date({
    min: new Date('2027-03-10'),
    max: new Date('2027-03-18'),
    noInvalidDate: true,
  }),
});

function searchByFullScan(resources, {bounds, center, filters, referenceTime}) {
  const scheduleFilter = createScheduleFilter(filters, referenceTime);
  return resources
    .filter(({lat}) => bounds.south <= lat && lat <= bounds.north)
    .filter(({lng}) => bounds.west <= lng && lng <= bounds.east)
    .filter(
      ({categories}) =>
        filters.categories.length === 0 ||
        filters.categories.some(category => categories.includes(category)),
    )
    .filter(resource => scheduleFilter?.matchesResource(resource) ?? true)
    .sort(
      (first, second) =>
        getDistanceKm(center, first) - getDistanceKm(center, second),
    )
    .slice(0, 500);
}

it('agrees with a full scan in a dense area that spans two time zones', async () => {
  const {database, addResource} = await buildTestApp();
  const resources = runInTransaction(database, () =>
    fc
      .sample(resourceFields, {seed: SEED, numRuns: 4000, unbiased: true})
      .map(addResource),
  );
  const searchResources = createResourceSearch(database);

  fc.assert(
    fc.property(queries, query => {
      const ids = JSON.parse(searchResources(query)).map(({id}) => id);

      expect(ids).toEqual(searchByFullScan(resources, query).map(({id}) => id));
    }),
    {seed: SEED, numRuns: 200, unbiased: true},
  );
});
