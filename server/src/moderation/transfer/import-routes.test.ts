import {once} from 'node:events';
import {request} from 'node:http';
import {expect, it} from 'vitest';
import {
  buildBackOffice,
  trackTransferDirectories,
} from '../../../test/back-office.js';

function buildRow(
  name,
  {
    phone = '937-555-0123',
    hours = 'Tue 9am-1pm',
    position = '39.758,-84.191',
  } = {},
) {
  return `${name},pantry,12 Oak St,Dayton,OH,45402,${position},${phone},${hours}`;
}

function buildCsv(...rows) {
  return [
    'name,type,address,city,state,zip,latitude,longitude,phone,hours',
    ...rows,
  ].join('\n');
}

async function runDryRun({uploadFile, waitForJob}, csv) {
  await uploadFile(csv);
  return waitForJob();
}

async function importFile(backOffice, csv, confirmation = {}) {
  const {id} = await runDryRun(backOffice, csv);
  await backOffice.sendRequest('POST', `/imports/${id}/confirm`, confirmation);
  return backOffice.waitForJob();
}

it('reports the summary and skipped rows of an upload, and stores nothing', async () => {
  const backOffice = await buildBackOffice();

  const job = await runDryRun(
    backOffice,
    buildCsv(
      buildRow('Eastside Pantry'),
      buildRow('Ocean Pantry', {position: '0,0'}),
    ),
  );

  expect(job).toMatchObject({
    state: 'checked',
    summary: {
      createdCount: 1,
      skippedRows: [{rowNumber: 3, name: 'Ocean Pantry'}],
    },
  });
  expect(job).not.toHaveProperty('path');
  expect((await backOffice.getJson('/resources')).items).toEqual([]);
});

it('keeps a correction when the source is imported again', async () => {
  const backOffice = await buildBackOffice();
  await importFile(backOffice, buildCsv(buildRow('Eastside Pantry')));
  const [{id}] = (await backOffice.getJson('/resources')).items;
  const hours = [{day: 4, open: '15:00', close: '18:00'}];
  await backOffice.sendRequest('PATCH', `/resources/${id}`, {
    version: 1,
    changes: {name: 'Oak Market', hours},
  });

  const job = await importFile(
    backOffice,
    buildCsv(
      buildRow('Eastside Pantry', {
        phone: '937-555-0199',
        hours: 'Mon 9am-1pm',
      }),
    ),
  );

  expect(job.state).toBe('imported');
  expect((await backOffice.getJson('/resources')).items).toMatchObject([
    {id, name: 'Oak Market', hours, phone: '+19375550199'},
  ]);
});

it('closes most of a source only with confirmClosures', async () => {
  const backOffice = await buildBackOffice();
  const rows = Array.from({length: 30}, (_, index) =>
    buildRow(`Pantry ${index}`, {position: `${39.73 + index / 500},-84.191`}),
  );
  await importFile(backOffice, buildCsv(...rows));

  const refusedJob = await importFile(backOffice, buildCsv(rows[0]));
  const confirmedJob = await importFile(backOffice, buildCsv(rows[0]), {
    confirmClosures: true,
  });

  expect(refusedJob.state).toBe('failed');
  expect(confirmedJob).toMatchObject({
    state: 'imported',
    summary: {closedCount: 29},
  });
}, 240_000);

it("passes on the importer's reason for refusing a file", async () => {
  const job = await runDryRun(await buildBackOffice(), 'color,size\nred,large');

  expect(job).toMatchObject({
    state: 'failed',
    errorMessage: expect.stringContaining('color'),
  });
});

it('answers searches, and refuses to confirm, replace or delete the upload, while its dry run is running', async () => {
  const {app, uploadFile, sendRequest, getJson} = await buildBackOffice();
  const csv = buildCsv(buildRow('Eastside Pantry'));
  const {id} = (await uploadFile(csv)).json();

  const responses = await Promise.all([
    app.inject('/resources?bbox=-84.3,39.7,-84.1,39.8&lat=39.77&lng=-84.2'),
    sendRequest('POST', `/imports/${id}/confirm`, {}),
    uploadFile(csv),
    sendRequest('DELETE', `/imports/${id}`),
  ]);

  expect(responses.map(({statusCode}) => statusCode)).toEqual([
    200, 409, 409, 409,
  ]);
  expect((await getJson('/imports/latest')).job.id).toBe(id);
});

it('deletes the uploaded file with its job', async () => {
  const backOffice = await buildBackOffice();
  const listUploads = trackTransferDirectories();
  const {id} = await runDryRun(
    backOffice,
    buildCsv(buildRow('Eastside Pantry')),
  );
  expect(listUploads()).toHaveLength(1);

  await backOffice.sendRequest('DELETE', `/imports/${id}`);

  expect(listUploads()).toEqual([]);
  expect(await backOffice.getJson('/imports/latest')).toEqual({});
});

it.each([
  ['an empty file', '', {}],
  [
    'a file name without an extension',
    'name',
    {fileName: 'sites.csv/../passwords'},
  ],
  ['an impossible date', 'name', {verifiedDate: '2026-02-30'}],
])('refuses %s', async (_title, content, query) => {
  const {uploadFile} = await buildBackOffice();

  expect((await uploadFile(content, query)).statusCode).toBe(400);
});

it('refuses an oversized upload before any of its body is sent', async () => {
  const {app, cookies} = await buildBackOffice();
  const origin = await app.listen({host: '127.0.0.1', port: 0});
  const upload = request(
    `${origin}/admin/api/imports?fileName=sites.csv&sourceName=Large`,
    {
      method: 'POST',
      headers: {
        cookie: new URLSearchParams(cookies).toString(),
        'content-type': 'application/octet-stream',
        'content-length': 100_000_001,
      },
    },
  );

  upload.flushHeaders();

  const [response] = await once(upload, 'response');
  upload.destroy();
  expect(response.statusCode).toBe(413);
});
