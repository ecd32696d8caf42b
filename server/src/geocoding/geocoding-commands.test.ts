import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {Command} from 'commander';
import {zipSync} from 'fflate';
import {afterEach, expect, it, vi} from 'vitest';
import {writeAddressFile} from '../../test/address-file.js';
import {createTempDirectory, openTestDatabase} from '../../test/test-app.js';
import {addressRanges} from '../database/schema/address-ranges.js';
import {addGeocodingCommands} from './geocoding-commands.js';

afterEach(() => {
  vi.unstubAllEnvs();
  vi.restoreAllMocks();
});

function setUpCommand() {
  const database = openTestDatabase();
  vi.stubEnv('DATABASE_PATH', database.$client.name);
  const log = vi.spyOn(console, 'log').mockImplementation(() => {});

  function importAddresses(...paths) {
    const program = new Command();
    addGeocodingCommands(program);
    return program.parseAsync(['import-addresses', ...paths], {from: 'user'});
  }

  function listStreets() {
    return database
      .select()
      .from(addressRanges)
      .all()
      .map(({fullName}) => fullName)
      .sort();
  }

  return {importAddresses, listStreets, log};
}

it('reports the imported and skipped ranges', async () => {
  const {importAddresses, log} = setUpCommand();
  const path = writeAddressFile([{RFROMHN: '100', RTOHN: '200'}, {ZIPL: ''}]);

  await importAddresses(path);

  expect(log).toHaveBeenCalledWith(
    `${path}: imported 2 address ranges, skipped 1`,
  );
});

it('replaces the ranges of the same county and keeps the others', async () => {
  const {importAddresses, listStreets} = setUpCommand();
  await importAddresses(
    writeAddressFile([{FULLNAME: 'Old St'}]),
    writeAddressFile([{FULLNAME: 'Other St'}], '39057'),
  );

  await importAddresses(writeAddressFile([{FULLNAME: 'New St'}]));

  expect(listStreets()).toEqual(['New St', 'Other St']);
});

it.each([
  ['a file that is no zip archive', 'text'],
  [
    'another TIGER/Line layer',
    zipSync({'tl_2024_39113_roads.shp': new Uint8Array(1)}),
  ],
])('refuses %s and keeps the stored ranges', async (_title, content) => {
  const {importAddresses, listStreets} = setUpCommand();
  await importAddresses(writeAddressFile([{}]));
  const path = join(createTempDirectory(), 'input.zip');
  writeFileSync(path, content);

  await expect(importAddresses(path)).rejects.toThrow(
    `Cannot read ${path} as a TIGER/Line ADDRFEAT zip file`,
  );
  expect(listStreets()).toEqual(['E Sample St']);
});
