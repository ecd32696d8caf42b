import fc from 'fast-check';
import {expect, it} from 'vitest';
import document from '../../openapi.json' with {type: 'json'};
import {errorResponseSchema} from '../../src/http/error-schemas.js';
import {buildBackOffice} from '../back-office.js';
import {DAYTON_QUERY} from '../search.js';
import {TEST_TIME, openTestDatabase} from '../test-app.js';
import {generateRequests} from './openapi-arbitraries.js';

const SEED = 20270110;
const RUN_COUNT = 300;
/** Every well-formed export starts a process. */
const EXPORT_RUN_COUNT = 4;

const operations = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.keys(methods).map(method => [method, path]),
);

async function buildValidValues({addResource, addSuggestion}) {
  const resource = addResource();
  const suggestion = await addSuggestion({resourceId: resource.id});
  return {
    ...DAYTON_QUERY,
    ...resource,
    ...resource.address,
    ...resource.hours[0],
    ...suggestion,
    email: 'pantry@example.org',
    website: 'https://example.org',
    languages: 'es',
    services: 'lunch',
    filters: 'open_now',
    q: 'Dayton',
    // By JSON Schema format or type, for every other property.
    date: '2027-01-12',
    'date-time': TEST_TIME.toISOString(),
    string: 'text',
    integer: 1,
    number: 1,
    boolean: true,
  };
}

it.each(operations)(
  '%s %s never answers 5xx, and stores nothing that it refuses',
  async (method, path) => {
    const backOffice = await buildBackOffice();
    const {app, database, cookies} = backOffice;
    const requests = generateRequests(
      document,
      path,
      method,
      await buildValidValues(backOffice),
    );
    // data_version changes when another connection commits.
    const observer = openTestDatabase(database.$client.name).$client;
    const readDataVersion = () =>
      observer.pragma('data_version', {simple: true});

    await fc.assert(
      fc.asyncProperty(requests, async request => {
        const dataVersion = readDataVersion();

        const response = await app.inject({...request, cookies});

        expect(response.statusCode).toBeLessThan(500);
        if (response.statusCode >= 400) {
          expect(errorResponseSchema.parse(response.json()).statusCode).toBe(
            response.statusCode,
          );
          expect(readDataVersion()).toBe(dataVersion);
        }
      }),
      {
        seed: SEED,
        numRuns: path === '/admin/api/export' ? EXPORT_RUN_COUNT : RUN_COUNT,
      },
    );
  },
);
