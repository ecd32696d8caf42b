import {describe, expect, it} from 'vitest';
import {searchNames} from '../search.js';
import {buildSuggestionClient} from '../suggestion-client.js';
import {openTestDatabase} from '../test-app.js';

describe('while another connection holds the write lock', () => {
  async function buildLockedClient() {
    const client = await buildSuggestionClient();
    const writer = openTestDatabase(client.database.$client.name).$client;
    writer.exec('BEGIN IMMEDIATE; DELETE FROM resource_positions');
    return {client, writer};
  }

  it('answers a search from the last commit', async () => {
    const {client} = await buildLockedClient();

    expect(await searchNames(client.app)).toEqual(['Eastside Pantry']);
  });

  it('answers a suggestion with 503 without waiting for the lock', async () => {
    const {client} = await buildLockedClient();

    const response = await client.submitSuggestion();

    expect(response.json()).toMatchObject({
      statusCode: 503,
      code: 'database_busy',
    });
    expect(response.headers['retry-after']).toBeDefined();
    expect(client.database.$client.pragma('busy_timeout', {simple: true})).toBe(
      0,
    );
  });

  it('stores the suggestion once the lock is released', async () => {
    const {client, writer} = await buildLockedClient();
    await client.submitSuggestion();
    writer.exec('ROLLBACK');

    await client.submitSuggestion();

    expect(client.readRows()).toHaveLength(1);
  });
});

// These pragmas make SQLite return the result codes of the real faults.
describe.each([
  ['full', 'max_page_count = 1'],
  ['read-only', 'query_only = true'],
])('on a %s disk', (fault, pragma) => {
  const hours = Array(100).fill({
    day: 2,
    open: '09:00',
    close: '13:00',
    service: 'groceries',
  });

  async function submitOnFaultyDisk() {
    const client = await buildSuggestionClient();
    client.database.$client.pragma(pragma);
    return {
      client,
      response: await client.submitSuggestion({changes: {hours}}),
    };
  }

  it('refuses a suggestion with a 503 that names the cause', async () => {
    const {client, response} = await submitOnFaultyDisk();

    expect(response.json()).toEqual({
      statusCode: 503,
      code: 'storage_unavailable',
      message: expect.stringContaining(fault),
    });
    expect(client.readRows()).toEqual([]);
  });

  it('keeps answering searches', async () => {
    const {client} = await submitOnFaultyDisk();

    expect(await searchNames(client.app)).toEqual(['Eastside Pantry']);
  });
});
