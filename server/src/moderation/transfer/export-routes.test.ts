import {expect, it} from 'vitest';
import {
  buildBackOffice,
  trackTransferDirectories,
} from '../../../test/back-office.js';

it('downloads every listing as JSON, closed ones included', async () => {
  const {addResource, sendRequest} = await buildBackOffice();
  const resources = [addResource(), addResource({status: 'closed'})];

  const response = await sendRequest('GET', '/export?format=json');

  expect(response.headers['content-disposition']).toBe(
    'attachment; filename="free-food-sites.json"',
  );
  expect(response.json()).toEqual(resources);
});

it.each([
  ['csv', 'text/csv', 'Eastside Pantry'],
  ['hsds', 'application/zip', 'services.csv'],
])('downloads %s as %s', async (format, expectedType, expectedText) => {
  const {addResource, sendRequest} = await buildBackOffice();
  addResource();

  const response = await sendRequest('GET', `/export?format=${format}`);

  expect(response.headers['content-type']).toBe(expectedType);
  expect(response.body).toContain(expectedText);
});

it('deletes the file once it is sent', async () => {
  const {sendRequest} = await buildBackOffice();
  const listExports = trackTransferDirectories();

  const response = await sendRequest('GET', '/export?format=json');

  expect(response.statusCode).toBe(200);
  await expect.poll(listExports, {timeout: 20_000}).toEqual([]);
});
