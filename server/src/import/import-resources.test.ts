import {describe, expect, it} from 'vitest';
import {buildResourceFields} from '../../test/factories.js';
import {
  buildRow,
  buildRows,
  createTestImporter,
} from '../../test/import-files.js';
import {TEST_TIME} from '../../test/test-app.js';
import {toResourceFields} from '../resources/resource-fields.js';

const MODERATOR = {
  author: {kind: 'moderator', name: 'ana@example.org'},
  time: TEST_TIME,
};
const OTHER_SOURCE = {sourceName: 'County list', verifiedDate: '2026-06-01'};

function listStatuses(resources) {
  return resources.map(({status}) => status);
}

describe('importing a source again', () => {
  it('changes nothing when the file is the same', async () => {
    const {importRows} = createTestImporter();
    const first = await importRows(buildRows(3));

    const second = await importRows(buildRows(3).reverse());

    expect(second.resources).toEqual(first.resources);
    expect(second.summary).toMatchObject({unchangedCount: 3, updatedCount: 0});
  });

  it.each([
    [{}, {Hours: 'Tue 9am-1pm'}],
    [{}, {Name: 'Eastside Community Food Pantry', Latitude: 39.7585}],
    [{ID: 'A7'}, {Name: 'Loaves Pantry'}],
    [{ID: 'A7'}, {Address: '900 Elm St', Latitude: 39.8}],
  ])(
    'keeps the id of a row with %j that changes to %j',
    async (cells, changes) => {
      const {importRows} = createTestImporter();
      const {resource} = await importRows([buildRow(cells)]);

      const {resources, summary} = await importRows([
        buildRow({...cells, ...changes}),
      ]);

      expect(resources).toMatchObject([{id: resource.id, status: 'active'}]);
      expect(summary.updatedCount).toBe(1);
    },
  );

  it('does not follow ids that are row numbers', async () => {
    const {importRows} = createTestImporter();
    const numberRows = rows =>
      rows.map((row, ID) => ({...row, ID, Name: 'Harvest Pantry'}));
    const rows = buildRows(6);
    await importRows(numberRows(rows.slice(0, 5)));

    const {resources} = await importRows(
      numberRows([rows[5], ...rows.slice(1, 5).reverse()]),
    );

    expect(resources.map(({address}) => address.line1)).toEqual(
      rows.map(row => row.Address),
    );
    expect(resources[0].status).toBe('closed');
  });

  it('closes a site that vanished, and reopens it when it returns', async () => {
    const {importRows} = createTestImporter();
    const first = await importRows(buildRows(3));

    const second = await importRows(buildRows(2));
    const third = await importRows(buildRows(3));

    expect(listStatuses(second.resources)).toEqual([
      'active',
      'active',
      'closed',
    ]);
    expect(third.resources).toEqual(first.resources);
  });

  it.each([
    [{Status: 'Closed'}, 'closed'],
    [{Latitude: 0}, 'active'],
  ])('leaves a site whose row now has %j %s', async (cells, expectedStatus) => {
    const {importRows} = createTestImporter();
    await importRows(buildRows(3));

    const {resource} = await importRows(buildRows(3).with(0, buildRow(cells)));

    expect(resource.status).toBe(expectedStatus);
  });

  it('closes nothing when the file says that it is one page', async () => {
    const {importJson} = createTestImporter();
    const features = buildRows(3).map(attributes => ({attributes}));
    await importJson({features});

    const {summary, resources} = await importJson({
      features: features.slice(1),
      exceededTransferLimit: true,
    });

    expect(summary.isPartial).toBe(true);
    expect(listStatuses(resources)).not.toContain('closed');
  });

  it("keeps a moderator's corrections and updates the other fields", async () => {
    const {importRows, repository} = createTestImporter();
    const {resource} = await importRows([buildRow({Phone: '937-555-0100'})]);
    const corrections = {phone: '+19375550123', status: 'closed'};
    repository.updateResource(
      resource.id,
      {...toResourceFields(resource), ...corrections},
      MODERATOR,
    );

    const second = await importRows([
      buildRow({Phone: '937-555-0100', Hours: 'Tue 9am-1pm'}),
    ]);

    expect(second.resource).toMatchObject({...corrections, hours: [{day: 2}]});
  });
});

describe('a file that would close most of its source', () => {
  async function createFilledImporter() {
    const importer = createTestImporter();
    await importer.importRows(buildRows(8));
    return importer;
  }

  it('is refused', async () => {
    const {importRows, listResources} = await createFilledImporter();

    await expect(importRows(buildRows(2))).rejects.toThrow(
      'would close 6 of the 8 sites',
    );
    expect(listStatuses(listResources())).not.toContain('closed');
  });

  it('is reported by a dry run', async () => {
    const {importRows} = await createFilledImporter();

    const {summary} = await importRows(buildRows(2), {dryRun: true});

    expect(summary).toMatchObject({
      closedCount: 6,
      requiresClosureConfirmation: true,
    });
  });

  it('is imported with confirmClosures', async () => {
    const {importRows} = await createFilledImporter();

    const {resources} = await importRows(buildRows(2), {confirmClosures: true});

    expect(resources.filter(({status}) => status === 'closed')).toHaveLength(6);
  });
});

describe('rows of one site', () => {
  it('joins the hours of a row for each day', async () => {
    const rows = ['Tue 9am-1pm', '2nd Sat 10am-noon'].map(Hours =>
      buildRow({Hours}),
    );

    const {resources} = await createTestImporter().importRows(rows);

    expect(resources).toMatchObject([
      {hours: [{day: 2}, {day: 6, weeksOfMonth: [2]}]},
    ]);
  });

  it('makes the hours unknown when one row is not understood', async () => {
    const texts = ['Tue 9am-1pm', 'Every other Sat 10am-noon'];

    const {resources} = await createTestImporter().importRows(
      texts.map(Hours => buildRow({Hours})),
    );

    expect(resources).toMatchObject([{hours: [], hoursNote: texts.join('\n')}]);
  });
});

describe('two sources', () => {
  it.each([
    [{Name: 'EASTSIDE FOOD PANTRY INC', Address: '', Latitude: 39.7585}, 1],
    [
      {
        Name: 'Eastside Baptist Church',
        Address: '12 Oak Street',
        Latitude: 39.76,
      },
      1,
    ],
    [{Name: 'Food Pantry'}, 1],
    [{Name: 'Eastside Soup Kitchen'}, 2],
    [{Name: 'Eastside Senior Pantry'}, 2],
    [{Name: 'Hilltop Pantry', Address: '14 Oak St'}, 2],
    [{Address: '900 Elm St', Latitude: 39.77}, 2],
  ])('with a second row %j give %i pins', async (cells, expectedCount) => {
    const {importRows} = createTestImporter();
    await importRows([buildRow()]);

    const {resources} = await importRows([buildRow(cells)], OTHER_SOURCE);

    expect(resources).toHaveLength(expectedCount);
  });

  it('combine their fields, with the date of the hours and both credits', async () => {
    const {importRows} = createTestImporter();
    await importRows([buildRow({Phone: '937-555-0123'})]);

    const {resource} = await importRows(
      [buildRow({Phone: '937-555-0100', Hours: 'Tue 9am-1pm'})],
      OTHER_SOURCE,
    );

    expect(resource).toMatchObject({
      phone: '+19375550123',
      hours: [{day: 2}],
      lastVerified: OTHER_SOURCE.verifiedDate,
      source: {name: 'Valley Food Bank; County list'},
    });
  });

  it('keep a site open until both drop it', async () => {
    const {importRows} = createTestImporter();
    await importRows(buildRows(3));
    await importRows(buildRows(3), OTHER_SOURCE);

    const first = await importRows(buildRows(2));
    const second = await importRows(buildRows(2), OTHER_SOURCE);

    expect(first.resources[2].status).toBe('active');
    expect(second.resources[2].status).toBe('closed');
  });
});

it("keeps a moderator's own listing open when a source lists it and then drops it", async () => {
  const {importRows, repository} = createTestImporter();
  const own = repository.insertResource(
    buildResourceFields(),
    MODERATOR,
  ).resource;
  await importRows(buildRows(3));

  const {resource, resources} = await importRows(buildRows(3).slice(1));

  expect(resources).toHaveLength(3);
  expect(resource).toEqual(own);
});

it('gives the same summary in a dry run, and stores nothing', async () => {
  const {importRows} = createTestImporter();

  const dryRun = await importRows(buildRows(3), {dryRun: true});
  const {summary} = await importRows(buildRows(3));

  expect(dryRun.resources).toEqual([]);
  expect(dryRun.summary).toEqual({...summary, isDryRun: true});
});

it('stores nothing when a write fails halfway', async () => {
  const {database, importRows, listResources} = createTestImporter();
  database.$client.exec(`CREATE TRIGGER fail BEFORE INSERT ON resources
    WHEN new.name = 'Pantry 2' BEGIN SELECT raise(ABORT, 'write failed'); END`);

  await expect(importRows(buildRows(3))).rejects.toThrow('write failed');
  expect(listResources()).toEqual([]);
});

it.each([
  [{sourceName: ' '}, 'sourceName'],
  [{sourceUrl: 'ftp://example.org'}, 'sourceUrl ("ftp://example.org")'],
  [{verifiedDate: '12/1/2026'}, 'verifiedDate ("12/1/2026")'],
  [{verifiedDate: '2030-01-01'}, 'in the future'],
  [{path: 'absent.csv'}, 'path (absent.csv) does not exist'],
])('refuses the options %j', async (options, expectedMessage) => {
  await expect(
    createTestImporter().importRows(buildRows(1), options),
  ).rejects.toThrow(expectedMessage);
});
