import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {buildSuggestionClient} from '../../test/suggestion-client.js';
import {TEST_TIME} from '../../test/test-app.js';

const localId = randomUUID();

describe('POST /suggestions', () => {
  it('stores a pending suggestion', async () => {
    const client = await buildSuggestionClient();

    const response = await client.submitSuggestion({flags: ['closed']});

    expect(response.json()).toEqual({
      serverId: expect.any(String),
      state: 'pending',
    });
    expect(client.readRows()).toMatchObject([
      {...response.json(), flags: ['closed']},
    ]);
  });

  it("ignores the client's own state, serverId and timestamps", async () => {
    const client = await buildSuggestionClient();
    const createdAt = '2020-01-01T00:00:00Z';

    await client.submitSuggestion({
      state: 'accepted',
      serverId: 'mine',
      createdAt,
      updatedAt: createdAt,
    });

    expect(client.readRows()).toMatchObject([
      {
        state: 'pending',
        serverId: expect.stringMatching(/^s_/),
        createdAt: TEST_TIME.toISOString(),
      },
    ]);
  });

  it('stores a repeat once', async () => {
    const client = await buildSuggestionClient();

    const first = await client.submitSuggestion({localId});
    const second = await client.submitSuggestion({localId});

    expect(second.json()).toEqual(first.json());
    expect(client.readRows()).toMatchObject([{version: 1}]);
  });

  it('replaces a pending suggestion with new content', async () => {
    const client = await buildSuggestionClient();
    const first = await client.submitSuggestion({localId});

    const second = await client.submitSuggestion({localId, note: 'Edited'});

    expect(second.json()).toEqual(first.json());
    expect(client.readRows()).toMatchObject([{version: 2, note: 'Edited'}]);
  });

  it('keeps the same localId of two installs apart', async () => {
    const client = await buildSuggestionClient();

    await client.submitSuggestion({localId});
    await client.submitSuggestion({localId, installId: randomUUID()});

    expect(client.readRows()).toHaveLength(2);
  });

  it('answers a repeat of a reviewed suggestion with its state', async () => {
    const client = await buildSuggestionClient();
    await client.submitSuggestion({localId});
    client.acceptSuggestions();

    const response = await client.submitSuggestion({localId});

    expect(response.json().state).toBe('accepted');
  });

  it('answers 409 to new content after the review', async () => {
    const client = await buildSuggestionClient();
    await client.submitSuggestion({localId});
    client.acceptSuggestions();

    const response = await client.submitSuggestion({localId, note: 'Edited'});

    expect(response.json()).toMatchObject({
      statusCode: 409,
      code: 'already_reviewed',
    });
  });

  it('stores a new site without resourceId', async () => {
    const client = await buildSuggestionClient();
    const address = {
      line1: '3 Elm St',
      city: 'Dayton',
      state: 'OH',
      zip: '45402',
    };
    const changes = {name: 'Elm Pantry', type: 'pantry', address};

    await client.submitSuggestion({resourceId: undefined, changes});

    expect(client.readRows()).toMatchObject([{resourceId: null, changes}]);
  });
});

describe('GET /suggestions', () => {
  it("lists only the install's own suggestions", async () => {
    const client = await buildSuggestionClient();
    const receipt = (await client.submitSuggestion({localId})).json();
    await client.submitSuggestion({installId: randomUUID()});

    expect(await client.listSuggestions()).toEqual([
      {...receipt, localId, updatedAt: TEST_TIME.toISOString()},
    ]);
  });
});

describe('POST /suggestions/{serverId}/withdraw', () => {
  it('withdraws a pending suggestion, also when repeated', async () => {
    const client = await buildSuggestionClient();
    const {serverId} = (await client.submitSuggestion()).json();

    await client.withdrawSuggestion(serverId);
    const response = await client.withdrawSuggestion(serverId);

    expect(response.json()).toEqual({serverId, state: 'withdrawn'});
    expect(await client.listSuggestions()).toMatchObject([
      {state: 'withdrawn'},
    ]);
  });

  it('answers 404 to another install', async () => {
    const client = await buildSuggestionClient();
    const {serverId} = (await client.submitSuggestion()).json();

    const response = await client.withdrawSuggestion(serverId, {
      installId: randomUUID(),
    });

    expect(response.statusCode).toBe(404);
    expect(client.readRows()).toMatchObject([{state: 'pending'}]);
  });

  it('answers 409 after the review', async () => {
    const client = await buildSuggestionClient();
    const {serverId} = (await client.submitSuggestion()).json();
    client.acceptSuggestions();

    const response = await client.withdrawSuggestion(serverId);

    expect(response.json()).toMatchObject({
      statusCode: 409,
      code: 'already_reviewed',
    });
  });
});
