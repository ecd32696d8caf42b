import {randomUUID} from 'node:crypto';
import {addHours} from 'date-fns';
import {describe, expect, it} from 'vitest';
import {buildSuggestionClient} from '../../test/suggestion-client.js';
import {TEST_TIME, openTestDatabase} from '../../test/test-app.js';
import {MAX_DAILY_COUNT_PER_ADDRESS} from './address-limiter.js';

function runConcurrently(count, sendRequest) {
  return Promise.all(Array.from({length: count}, () => sendRequest()));
}

describe('the limit per install', () => {
  it('stores 10 of 15 concurrent suggestions', async () => {
    const client = await buildSuggestionClient();

    const responses = await runConcurrently(15, client.submitSuggestion);

    expect(responses.filter(({statusCode}) => statusCode === 429)).toHaveLength(
      5,
    );
    expect(client.readRows()).toHaveLength(10);
  });

  it('counts withdrawn suggestions', async () => {
    const client = await buildSuggestionClient();
    const [first] = await runConcurrently(10, client.submitSuggestion);
    await client.withdrawSuggestion(first.json().serverId);

    expect((await client.submitSuggestion()).json().code).toBe('rate_limited');
  });

  it('gives the seconds until the oldest expires in Retry-After', async () => {
    const client = await buildSuggestionClient();
    await client.submitSuggestion();
    client.clock.time = addHours(TEST_TIME, 23);
    await runConcurrently(9, client.submitSuggestion);

    expect((await client.submitSuggestion()).headers['retry-after']).toBe(
      '3600',
    );
  });

  it('accepts another suggestion after 24 hours', async () => {
    const client = await buildSuggestionClient();
    await runConcurrently(10, client.submitSuggestion);
    client.clock.time = addHours(TEST_TIME, 24);

    expect((await client.submitSuggestion()).statusCode).toBe(200);
  });

  it('accepts a repeat at the limit', async () => {
    const client = await buildSuggestionClient();
    await runConcurrently(10, client.submitSuggestion);
    const [{localId}] = client.readRows();

    expect((await client.submitSuggestion({localId})).statusCode).toBe(200);
  });
});

describe('the limit per address', () => {
  async function buildClientAtLimit(options = {}) {
    const client = await buildSuggestionClient({
      ...options,
      database: openTestDatabase(':memory:'),
    });
    await client.submitSuggestion();
    for (let count = 1; count < MAX_DAILY_COUNT_PER_ADDRESS; count += 1) {
      await client.submitSuggestion({installId: randomUUID()});
    }
    return client;
  }

  it('refuses a new installId', async () => {
    const client = await buildClientAtLimit();

    const response = await client.submitSuggestion({installId: randomUUID()});

    expect(response.statusCode).toBe(429);
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
    expect(client.readRows()).toHaveLength(MAX_DAILY_COUNT_PER_ADDRESS);
  });

  it('holds under concurrent requests', async () => {
    const client = await buildSuggestionClient({
      database: openTestDatabase(':memory:'),
    });

    await runConcurrently(MAX_DAILY_COUNT_PER_ADDRESS + 20, () =>
      client.submitSuggestion({installId: randomUUID()}),
    );

    expect(client.readRows()).toHaveLength(MAX_DAILY_COUNT_PER_ADDRESS);
  });

  it('accepts a repeat at the limit', async () => {
    const client = await buildClientAtLimit();
    const [{localId}] = client.readRows();

    expect((await client.submitSuggestion({localId})).statusCode).toBe(200);
  });

  it.each([
    [undefined, 429],
    ['loopback', 200],
  ])(
    'with trustProxy %s answers %i to another X-Forwarded-For',
    async (trustProxy, expectedStatus) => {
      const client = await buildClientAtLimit({trustProxy});

      const response = await client.submitSuggestion(
        {},
        {headers: {'x-forwarded-for': '203.0.113.7'}},
      );

      expect(response.statusCode).toBe(expectedStatus);
    },
  );
});
