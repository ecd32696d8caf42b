import {addYears} from 'date-fns';
import {expect, it} from 'vitest';
import {resourceSchema} from '../src/resources/resource-schemas.js';
import {searchNames} from '../test/search.js';
import {TEST_TIME, buildTestApp} from '../test/test-app.js';
import {seedResources} from './seed-resources.js';

it('seeds only valid resources that are marked as fictional', async () => {
  const {database, repository} = await buildTestApp();

  seedResources(database, TEST_TIME);

  const otherResources = [...repository.iterateResources()].filter(
    resource =>
      !resourceSchema.safeParse(resource).success ||
      !resource.source.name.startsWith('Sample data') ||
      (resource.phone && !/55501\d\d$/.test(resource.phone)),
  );
  expect(otherResources).toEqual([]);
});

it('shows the same resources when seeded again a year later', async () => {
  const {app, database, clock} = await buildTestApp();
  seedResources(database, clock.time);
  const expectedNames = await searchNames(app);
  clock.time = addYears(clock.time, 1);

  seedResources(database, clock.time);

  expect(expectedNames.length).toBeGreaterThan(20);
  expect(await searchNames(app)).toEqual(expectedNames);
});
