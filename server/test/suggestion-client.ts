import {randomUUID} from 'node:crypto';
import type {InjectOptions} from 'fastify';
import type {AppOptions} from '../src/app.js';
import {suggestions} from '../src/database/schema/suggestions.js';
import {buildSuggestionRequest} from './factories.js';
import {buildTestApp} from './test-app.js';

/** An app with one resource, and the suggestion routes as one install calls them. */
export async function buildSuggestionClient(options: Partial<AppOptions> = {}) {
  const testApp = await buildTestApp(options);
  const {app, database, addResource} = testApp;
  const resourceId = addResource().id;
  const installId = randomUUID();
  return {
    ...testApp,
    installId,
    submitSuggestion: (overrides = {}, request: InjectOptions = {}) =>
      app.inject({
        method: 'POST',
        url: '/suggestions',
        body: buildSuggestionRequest({installId, resourceId, ...overrides}),
        ...request,
      }),
    listSuggestions: async (query = {installId}) =>
      (await app.inject({url: '/suggestions', query})).json(),
    withdrawSuggestion: (serverId: string, body = {installId}) =>
      app.inject({
        method: 'POST',
        url: `/suggestions/${serverId}/withdraw`,
        body,
      }),
    readRows: () => database.select().from(suggestions).all(),
    acceptSuggestions: () =>
      database.update(suggestions).set({state: 'accepted'}).run(),
  };
}
