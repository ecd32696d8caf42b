import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {parse} from 'csv-parse/sync';
import {describe, expect, it} from 'vitest';
import {buildResourceFields} from '../../test/factories.js';
import {createTestImporter} from '../../test/import-files.js';
import {TEST_TIME} from '../../test/test-app.js';
import {exportResources} from './export-resources.js';

const TUESDAY = {day: 2, open: '09:00', close: '13:00'};
const SEASON = {startDate: '2027-06-01', endDate: '2027-08-31'};
const CLOSURES = [{startDate: '2027-07-05', endDate: '2027-07-06'}];
const DIFFICULT_FIELDS = [
  {},
  {
    name: '=SUM(A1)',
    hoursNote: "'+quoted",
    eligibility: '@home',
    status: 'closed',
  },
  {
    name: 'COCINA "MARÍA", INC; <b>',
    address: {line1: '', city: '', state: 'OH', zip: ''},
    email: 'info@example.org',
    website: 'https://example.org/?a=1&amp;b=2',
    hours: [{...TUESDAY, weeksOfMonth: [2, -1], months: [6], service: 'lunch'}],
    hoursNote: '-first line\r\nsecond line',
    season: SEASON,
    closures: CLOSURES,
    services: ['groceries', 'pet food, litter'],
    audience: 'kids',
    isVerified: true,
    source: {name: 'County list', url: 'https://example.org/list'},
  },
];

async function exportFields(fieldList, format, name = `export.${format}`) {
  const importer = createTestImporter();
  const context = {
    author: {kind: 'moderator', name: 'ana@example.org'},
    time: TEST_TIME,
  };
  for (const fields of fieldList) {
    importer.repository.insertResource(buildResourceFields(fields), context);
  }
  const path = join(importer.directory, name);
  return {
    ...importer,
    path,
    ...(await exportResources(importer.database, {path, format})),
  };
}

describe.each(['json', 'csv'])('a %s export', format => {
  it('imports into an empty database with nothing lost', async () => {
    const {path, listResources} = await exportFields(DIFFICULT_FIELDS, format);

    const {resources} = await createTestImporter().importPath(path);

    expect(resources).toEqual(listResources());
  });

  it('changes nothing in the database that it came from', async () => {
    const {path, importPath} = await exportFields(DIFFICULT_FIELDS, format);

    const {summary} = await importPath(path);

    expect(summary.unchangedCount).toBe(DIFFICULT_FIELDS.length);
  });

  it.each([0, 501])('holds %i resources', async count => {
    const {path, resourceCount} = await exportFields(
      Array(count).fill({}),
      format,
    );

    const text = readFileSync(path, 'utf8');

    expect(
      format === 'json' ? JSON.parse(text) : parse(text, {from: 2, bom: true}),
    ).toHaveLength(count);
    expect(resourceCount).toBe(count);
  });
});

it('writes no CSV text that a spreadsheet runs as a formula', async () => {
  const {path} = await exportFields(DIFFICULT_FIELDS, 'csv');

  const cells = parse(readFileSync(path), {bom: true}).flat();

  expect(
    cells.filter(cell => /^[=+\-@]/.test(cell) && cell !== '-84.191'),
  ).toEqual([]);
});

it('refuses to write over the database', async () => {
  const {database} = createTestImporter();

  const result = exportResources(database, {
    path: database.$client.name,
    format: 'json',
  });

  await expect(result).rejects.toThrow('is the database');
});

describe('an HSDS export', () => {
  it('writes weeks of the month as an iCalendar rule', async () => {
    const {path} = await exportFields(
      [{hours: [{...TUESDAY, weeksOfMonth: [2, -1]}]}],
      'hsds',
    );

    const schedules = parse(readFileSync(join(path, 'schedules.csv')), {
      columns: true,
    });

    expect(schedules).toMatchObject([
      {freq: 'MONTHLY', byday: '2TU,-1TU', opens_at: '09:00'},
    ]);
  });

  it.each([
    {
      type: 'meal_site',
      audience: 'seniors',
      services: ['meals'],
      phone: '+19375550123',
    },
    {
      hours: [{...TUESDAY, weeksOfMonth: [2, 4]}],
      season: SEASON,
      closures: CLOSURES,
    },
    {hours: [{...TUESDAY, months: [6, 7]}]},
    {hours: [{...TUESDAY, date: '2027-01-19'}]},
    {hours: [{day: 2, open: '00:00', close: '24:00'}]},
  ])('imports back from a zip file with %j', async fields => {
    const {path} = await exportFields([fields], 'hsds', 'export.zip');

    const {resource} = await createTestImporter().importPath(path);

    expect(resource).toMatchObject(fields);
  });
});
