import {readFileSync, readdirSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {expect, it} from 'vitest';
import {CREDENTIALS, buildBackOffice} from '../back-office.js';
import {buildSuggestionRequest} from '../factories.js';
import {buildTestApp} from '../test-app.js';

const installId = '5d1e3c7a-9b42-4f60-8a1d-2c6e7f903b54';
const CLIENT_ADDRESS = '203.0.113.77';
const PROXY_ADDRESS = '198.51.100.23';
const SEARCH_TEXT = 'Quillfeather';
const SEARCH = 'bbox=-84.317,39.613,-84.089,39.877&lat=39.731&lng=-84.229';
const PRIVATE_VALUES = [
  installId,
  CLIENT_ADDRESS,
  PROXY_ADDRESS,
  SEARCH_TEXT,
  '4359/6217',
  ...SEARCH.match(/\d+\.\d+/g),
];

function createLogStream() {
  const lines = [];
  return {lines, write: line => lines.push(line)};
}

/** Calls each kind of route with good and bad input. */
async function tourProduct() {
  const logStream = createLogStream();
  const {app, database, cookies, addResource} = await buildBackOffice({
    logStream,
    trustProxy: PROXY_ADDRESS,
  });
  const sendRequest = (url, body) =>
    app.inject({
      method: body ? 'POST' : 'GET',
      url,
      body,
      cookies,
      remoteAddress: PROXY_ADDRESS,
      headers: {
        'x-forwarded-for': CLIENT_ADDRESS,
        'content-type': 'application/json',
      },
    });
  const suggestion = buildSuggestionRequest({
    installId,
    resourceId: addResource().id,
  });
  const {serverId} = (await sendRequest('/suggestions', suggestion)).json();
  const requests = [
    [`/resources?${SEARCH}&filters=open_now`],
    [`/resources?${SEARCH}&filters=${SEARCH_TEXT}`],
    [`/resources/${SEARCH_TEXT}`],
    [`/resources/%zz?${SEARCH}`],
    [`/geocode?q=12+${SEARCH_TEXT}+St,+Dayton,+OH`],
    [`/geocode?q=${SEARCH_TEXT}`],
    [`/geocode/completions?q=${SEARCH_TEXT}`],
    [`/geocode/localities?${SEARCH}`],
    ['/basemap/14/4359/6217.mvt'],
    [`/${SEARCH_TEXT}?${SEARCH}`],
    [`/suggestions?installId=${installId}`],
    ['/suggestions', {installId}],
    ['/suggestions', `{"installId": ${installId}`],
    ['/admin/api/login', {...CREDENTIALS, password: 'wrong'}],
    ['/admin/api/login', CREDENTIALS],
    [`/admin/api/suggestions/${serverId}`],
    [`/admin/api/resources?q=${SEARCH_TEXT}`],
    [`/suggestions/${serverId}/withdraw`, {installId}],
  ];
  for (const [url, body] of requests) {
    await sendRequest(url, body);
  }
  database.$client.exec('DROP TABLE resource_positions');
  expect((await sendRequest(`/resources?${SEARCH}`)).statusCode).toBe(500);
  return {
    log: logStream.lines.join(''),
    databaseDirectory: dirname(database.$client.name),
  };
}

it('logs no position, search text, IP address or installId', async () => {
  const {log} = await tourProduct();

  expect(log).toContain('/suggestions/:serverId/withdraw');
  expect(PRIVATE_VALUES.filter(value => log.includes(value))).toEqual([]);
});

it('stores no position, search text, IP address or installId', async () => {
  const {databaseDirectory} = await tourProduct();

  const bytes = Buffer.concat(
    readdirSync(databaseDirectory).map(name =>
      readFileSync(join(databaseDirectory, name)),
    ),
  );

  expect(bytes.includes('withdrawn')).toBe(true);
  expect(PRIVATE_VALUES.filter(value => bytes.includes(value))).toEqual([]);
});

it('logs the route pattern, status and duration of a request', async () => {
  const logStream = createLogStream();
  const {app} = await buildTestApp({logStream});

  await app.inject('/resources/r_1');

  expect(logStream.lines.map(line => JSON.parse(line))).toMatchObject([
    {
      method: 'GET',
      route: '/resources/:id',
      statusCode: 404,
      durationMs: expect.any(Number),
    },
  ]);
});

it('logs the stack of an unexpected error without its message', async () => {
  const logStream = createLogStream();
  const {app} = await buildTestApp({logStream});
  app.get('/failure', () => {
    throw new RangeError(`Unexpected text\n    at ${SEARCH_TEXT}`);
  });

  await app.inject('/failure');

  expect(logStream.lines[0]).toMatch(/RangeError.*privacy\.test\.ts/);
  expect(logStream.lines[0]).not.toContain(SEARCH_TEXT);
});
