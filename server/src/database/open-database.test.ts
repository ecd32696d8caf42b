import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {expect, it} from 'vitest';
import {createTempDirectory, openTestDatabase} from '../../test/test-app.js';
import {openDatabase} from './open-database.js';
import {resources} from './schema/resources.js';

it('creates an empty database and its directory', async () => {
  const database = openTestDatabase(
    join(createTempDirectory(), 'new/directory.sqlite'),
  );

  expect(await database.$count(resources)).toBe(0);
});

it('opens a migrated database while another connection writes', async () => {
  const writer = openTestDatabase().$client;
  writer.exec('BEGIN IMMEDIATE');

  expect(await openTestDatabase(writer.name).$count(resources)).toBe(0);
});

it('refuses a database from a newer version', () => {
  const connection = openTestDatabase().$client;
  connection.exec(
    "INSERT INTO __drizzle_migrations (hash, created_at) VALUES ('future', 9e15)",
  );

  expect(() => openDatabase(connection.name)).toThrow(
    /newer version of the server/,
  );
});

it('names a path that is not a database', () => {
  const path = join(createTempDirectory(), 'sites.csv');
  writeFileSync(path, 'name,address\n'.repeat(100));

  expect(() => openDatabase(path)).toThrow(
    `Cannot open DATABASE_PATH (${path}): The file is not a SQLite database`,
  );
});

it('names a path that cannot be opened', () => {
  expect(() => openDatabase(createTempDirectory())).toThrow(
    /Cannot open DATABASE_PATH/,
  );
});
