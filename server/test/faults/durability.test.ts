import {readdirSync, writeFileSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {describe, expect, it} from 'vitest';
import {suggestions} from '../../src/database/schema/suggestions.js';
import {buildResourceFields, buildSuggestionRequest} from '../factories.js';
import {runCommand, startServerProcess} from '../processes.js';
import {createTempDirectory, openTestDatabase} from '../test-app.js';

const KILL_COUNT = 20;
const SENDER_COUNT = 4;
const KILL_TEST_TIMEOUT_MS = 600_000;

let addressCount = 0;

function buildNewSiteRequest() {
  const {name, type, address} = buildResourceFields();
  return buildSuggestionRequest({changes: {name, type, address}});
}

/** Resolves to the serverId, or to undefined when the connection fails. */
async function sendSuggestion(server, body) {
  addressCount += 1;
  const reply = await fetch(`${server.url}/suggestions`, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      'x-forwarded-for': `203.0.113.${addressCount % 256}`,
    },
    body: JSON.stringify(body),
  })
    .then(response => response.json())
    .catch(() => undefined);
  if (reply) {
    expect(reply).toMatchObject({state: 'pending'});
  }
  return reply?.serverId;
}

function readServerIds(databasePath) {
  const rows = openTestDatabase(databasePath).select().from(suggestions).all();
  return rows.map(row => row.serverId);
}

it(
  `stores each acknowledged suggestion once across ${KILL_COUNT} kills`,
  async () => {
    const DATABASE_PATH = join(createTempDirectory(), 'directory.sqlite');
    const acknowledgedIds = [];
    const unacknowledgedBodies = [];

    async function sendUntilKilled(server, killAtCount) {
      for (;;) {
        const body = unacknowledgedBodies.pop() ?? buildNewSiteRequest();
        const serverId = await sendSuggestion(server, body);
        if (!serverId) {
          return unacknowledgedBodies.push(body);
        }
        if (acknowledgedIds.push(serverId) === killAtCount) {
          return server.stopServer('SIGKILL');
        }
      }
    }

    for (let round = 1; round <= KILL_COUNT; round += 1) {
      const server = await startServerProcess({DATABASE_PATH});
      const killAtCount = acknowledgedIds.length + SENDER_COUNT + round;
      await Promise.all(
        Array.from({length: SENDER_COUNT}, () =>
          sendUntilKilled(server, killAtCount),
        ),
      );
    }
    const server = await startServerProcess({DATABASE_PATH});
    for (const body of unacknowledgedBodies) {
      acknowledgedIds.push(await sendSuggestion(server, body));
    }

    expect(readServerIds(DATABASE_PATH).sort()).toEqual(acknowledgedIds.sort());
  },
  KILL_TEST_TIMEOUT_MS,
);

describe('backup-database', () => {
  it('restores whole when taken under load', async () => {
    const DATABASE_PATH = join(createTempDirectory(), 'directory.sqlite');
    const backupDirectory = createTempDirectory();
    const backupPath = join(backupDirectory, 'backup.sqlite');
    const server = await startServerProcess({
      DATABASE_PATH,
      TRUST_PROXY: 'loopback',
    });
    const serverIds = [await sendSuggestion(server, buildNewSiteRequest())];
    let isFinished = false;
    async function sendUntilFinished() {
      while (!isFinished) {
        serverIds.push(await sendSuggestion(server, buildNewSiteRequest()));
      }
    }

    await Promise.all([
      runCommand(DATABASE_PATH, ['backup-database', backupPath]).finally(() => {
        isFinished = true;
      }),
      sendUntilFinished(),
    ]);

    expect(readdirSync(backupDirectory)).toEqual(['backup.sqlite']);
    const restoredIds = readServerIds(backupPath);
    expect(restoredIds).toEqual(
      serverIds.slice(0, Math.max(1, restoredIds.length)),
    );
    expect(
      openTestDatabase(backupPath).$client.pragma('integrity_check', {
        simple: true,
      }),
    ).toBe('ok');
  });

  it('refuses to replace a file', async () => {
    const path = join(createTempDirectory(), 'backup.sqlite');
    writeFileSync(path, 'earlier backup');

    await expect(
      runCommand(':memory:', ['backup-database', path]),
    ).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('already exists'),
    });
    expect(readFileSync(path, 'utf8')).toBe('earlier backup');
  });
});
