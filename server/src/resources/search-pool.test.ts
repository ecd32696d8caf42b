import {expect, it} from 'vitest';
import {startServerProcess} from '../../test/processes.js';
import {buildTestApp, TEST_TIME} from '../../test/test-app.js';

const SEARCH_PATH = `/resources?bbox=-85,39,-84,40&lat=39.758&lng=-84.191&referenceTime=${new Date(TEST_TIME).toISOString()}`;

/** A server process with search threads, on the database of an app that has none. */
async function startThreadedServer() {
  const testApp = await buildTestApp();
  const server = await startServerProcess({
    DATABASE_PATH: testApp.database.$client.name,
    SEARCH_THREAD_COUNT: '2',
  });
  return {...testApp, server};
}

it.each(['gzip', 'identity'])(
  'gives the reply of the main thread with accept-encoding %s',
  async encoding => {
    const {app, addResource, server} = await startThreadedServer();
    for (let index = 0; index < 10; index++) {
      addResource({name: `Pantry ${index}`});
    }

    const response = await fetch(server.url + SEARCH_PATH, {
      headers: {'accept-encoding': encoding},
    });

    expect(response.headers.get('content-encoding') ?? 'identity').toBe(
      encoding,
    );
    expect(await response.text()).toBe((await app.inject(SEARCH_PATH)).body);
  },
);

it('finds a resource that was stored after an earlier search', async () => {
  const {addResource, server} = await startThreadedServer();
  await fetch(server.url + SEARCH_PATH);
  addResource({name: 'New Pantry'});

  const response = await fetch(server.url + SEARCH_PATH);

  expect(await response.json()).toMatchObject([{name: 'New Pantry'}]);
});

it.skipIf(process.platform === 'win32')(
  'stops the threads on SIGTERM and exits with 0',
  async () => {
    const {server} = await startThreadedServer();
    await fetch(server.url + SEARCH_PATH);

    expect(await server.stopServer('SIGTERM')).toBe(0);
  },
);
