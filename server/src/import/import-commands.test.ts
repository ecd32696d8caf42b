import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {Command} from 'commander';
import {afterEach, expect, it, vi} from 'vitest';
import {
  buildRow,
  createTestImporter,
  formatCsv,
} from '../../test/import-files.js';
import {addImportCommands} from './import-commands.js';

afterEach(() => {
  vi.unstubAllEnvs();
  vi.restoreAllMocks();
});

function createCommand() {
  const importer = createTestImporter();
  const rows = [
    buildRow({Ministry: 'Loaves'}),
    buildRow({Latitude: 0, Longitude: 0}, 1),
  ];
  const path = importer.writeFile('sites.csv', formatCsv(rows));
  const log = vi.spyOn(console, 'log').mockReturnValue();
  vi.stubEnv('DATABASE_PATH', importer.database.$client.name);

  async function runCommand(...options) {
    const program = new Command();
    addImportCommands(program);
    await program.parseAsync(
      [
        'import-resources',
        path,
        '--source',
        'Valley',
        '--verified-date',
        '2024-05-01',
        ...options,
      ],
      {from: 'user'},
    );
    return log.mock.calls.join('\n');
  }

  return {...importer, path, runCommand};
}

it('prints the totals and each skipped row', async () => {
  const output = await createCommand().runCommand();

  expect(output).toContain('Read 2 rows: 1 created');
  expect(output).toContain(
    'Row 3 (Pantry 1): The coordinates (0, 0) are invalid',
  );
});

it('passes its options to the import', async () => {
  const {runCommand, writeFile, listResources} = createCommand();
  const mapPath = writeFile('map.json', '{"name": "Ministry"}');

  await runCommand(
    `--column-map=${mapPath}`,
    '--default-type=mobile',
    '--source-url=https://example.org',
  );

  expect(listResources()).toMatchObject([
    {
      name: 'Loaves',
      type: 'mobile',
      lastVerified: '2024-05-01',
      source: {name: 'Valley', url: 'https://example.org'},
    },
  ]);
});

it.each([
  ['report.json', '"code": "invalid_position"'],
  ['report.csv', '3,Pantry 1,skipped,invalid_position'],
])('writes %s in a dry run', async (name, expectedText) => {
  const {runCommand, directory, listResources} = createCommand();

  await runCommand('--dry-run', '--report-path', join(directory, name));

  expect(readFileSync(join(directory, name), 'utf8')).toContain(expectedText);
  expect(listResources()).toEqual([]);
});

it('imports nothing when the report cannot be written', async () => {
  const {runCommand, directory, listResources} = createCommand();

  await expect(runCommand('--report-path', directory)).rejects.toThrow(
    'not a regular file',
  );
  expect(listResources()).toEqual([]);
});

it('refuses to write the report over the imported file', async () => {
  const {runCommand, path} = createCommand();

  await expect(runCommand('--report-path', path)).rejects.toThrow(
    'is the file to import',
  );
});
