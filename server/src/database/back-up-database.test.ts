import {join} from 'node:path';
import {expect, it} from 'vitest';
import {searchNames} from '../../test/search.js';
import {
  buildTestApp,
  createTempDirectory,
  openTestDatabase,
} from '../../test/test-app.js';
import {backUpDatabase} from './back-up-database.js';

it('copies the search index, without an uncommitted write', async () => {
  const {database, addResource} = await buildTestApp();
  addResource();
  openTestDatabase(database.$client.name).$client.exec(
    'BEGIN IMMEDIATE; DELETE FROM resource_positions',
  );
  const path = join(createTempDirectory(), 'backup.sqlite');

  backUpDatabase(database, path);

  const restored = await buildTestApp({database: openTestDatabase(path)});
  expect(await searchNames(restored.app)).toEqual(['Eastside Pantry']);
});
