import {once} from 'node:events';
import {Agent, request} from 'node:http';
import {json} from 'node:stream/consumers';
import {expect, it, vi} from 'vitest';
import {buildResourceFields, buildSuggestionRequest} from '../factories.js';
import {startServerProcess} from '../processes.js';

// Windows has no signals: it ends a process at once.
it.skipIf(process.platform === 'win32')(
  'finishes a request in flight on SIGTERM, then exits with 0',
  async () => {
    const server = await startServerProcess({});
    const {name, type, address} = buildResourceFields();
    const pendingRequest = request(`${server.url}/suggestions`, {
      method: 'POST',
      agent: new Agent({keepAlive: true}),
      headers: {'content-type': 'application/json', expect: '100-continue'},
    });
    await once(pendingRequest, 'continue');

    const exitCode = server.stopServer('SIGTERM');
    await vi.waitFor(
      () => expect(fetch(`${server.url}/health`)).rejects.toThrow(),
      {timeout: 20_000},
    );
    pendingRequest.end(
      JSON.stringify(buildSuggestionRequest({changes: {name, type, address}})),
    );

    const [response] = await once(pendingRequest, 'response');
    expect(await json(response)).toMatchObject({state: 'pending'});
    expect(await exitCode).toBe(0);
  },
);

it('exits with one line that names a bad setting', async () => {
  await expect(startServerProcess({PORT: 'eighty'})).rejects.toThrow(
    /^Exit code 1: error: Invalid PORT \(eighty\): .*\n$/,
  );
});

it('names the port when it is in use', async () => {
  const {port} = new URL((await startServerProcess({})).url);

  await expect(startServerProcess({PORT: port})).rejects.toThrow(
    `PORT (${port}): listen EADDRINUSE`,
  );
});
