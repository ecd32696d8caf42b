import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {onTestFinished} from 'vitest';
import {buildApp, type AppOptions} from '../src/app.js';
import {openDatabase} from '../src/database/open-database.js';
import {createResourceRepository} from '../src/resources/resource-repository.js';
import type {ResourceFields} from '../src/resources/resource-schemas.js';
import {buildResourceFields} from './factories.js';

/** Tuesday 10:00 in Dayton. */
export const TEST_TIME = new Date('2027-01-12T15:00:00Z');

/** Removed when the current test finishes. */
export function createTempDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'free-food-finder-'));
  onTestFinished(() => rmSync(directory, {recursive: true, force: true}));
  return directory;
}

/** Closed when the current test finishes. */
export function openTestDatabase(
  path = join(createTempDirectory(), 'directory.sqlite'),
) {
  const database = openDatabase(path);
  onTestFinished(() => {
    database.$client.close();
  });
  return database;
}

/** The whole app on its own database. Assign `clock.time` to move the clock. */
export async function buildTestApp(options: Partial<AppOptions> = {}) {
  const database = options.database ?? openTestDatabase();
  const clock = {time: TEST_TIME};
  const app = await buildApp({
    getCurrentTime: () => clock.time,
    ...options,
    database,
  });
  onTestFinished(() => app.close());
  const repository = createResourceRepository(database);

  function addResource(overrides: Partial<ResourceFields> = {}) {
    return repository.insertResource(buildResourceFields(overrides), {
      author: {kind: 'import', name: 'Test data'},
      time: clock.time,
    }).resource;
  }

  return {app, database, repository, clock, addResource};
}
