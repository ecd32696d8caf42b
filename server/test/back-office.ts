import {readdirSync} from 'node:fs';
import type {InjectOptions} from 'fastify';
import {onTestFinished, vi} from 'vitest';
import type {AppOptions} from '../src/app.js';
import {moderators} from '../src/database/schema/moderators.js';
import {hashPassword} from '../src/moderation/access/passwords.js';
import type {SuggestionRequest} from '../src/suggestions/suggestion-schemas.js';
import {buildSuggestionRequest} from './factories.js';
import {buildTestApp, createTempDirectory} from './test-app.js';

export const CREDENTIALS = {
  email: 'ana@example.org',
  password: 'correct horse battery',
};

/** Hashed once, because scrypt is slow by design. */
const passwordHash = await hashPassword(CREDENTIALS.password);

const JOB_POLLING = {timeout: 50_000, interval: 100};

/** The whole app with a moderator who is logged in. */
export async function buildBackOffice(options: Partial<AppOptions> = {}) {
  // The transfer process runs from TypeScript source, outside Vitest's loader.
  vi.stubEnv('NODE_OPTIONS', '--import tsx');
  const testApp = await buildTestApp(options);
  const {app, database} = testApp;
  database
    .insert(moderators)
    .values({email: CREDENTIALS.email, passwordHash})
    .run();

  function logIn(credentials = CREDENTIALS, request: InjectOptions = {}) {
    return app.inject({
      method: 'POST',
      url: '/admin/api/login',
      payload: credentials,
      ...request,
    });
  }

  const [{name, value}] = (await logIn()).cookies;
  const cookies = {[name]: value};

  /** `path` is relative to /admin/api. */
  function sendRequest(
    method: InjectOptions['method'],
    path: string,
    payload?: InjectOptions['payload'],
    request: InjectOptions = {},
  ) {
    return app.inject({
      method,
      url: `/admin/api${path}`,
      payload,
      cookies,
      ...request,
    });
  }

  async function getJson(path: string, query?: Record<string, string>) {
    return (await sendRequest('GET', path, undefined, {query})).json();
  }

  async function addSuggestion(overrides: Partial<SuggestionRequest>) {
    const payload = buildSuggestionRequest(overrides);
    const response = await app.inject({
      method: 'POST',
      url: '/suggestions',
      payload,
    });
    return {...payload, serverId: response.json<{serverId: string}>().serverId};
  }

  function uploadFile(content: string, query: Record<string, string> = {}) {
    return sendRequest('POST', '/imports', content, {
      headers: {'content-type': 'application/octet-stream'},
      query: {
        fileName: 'sites.csv',
        sourceName: 'Valley Food Bank',
        verifiedDate: '2026-11-01',
        ...query,
      },
    });
  }

  /** Resolves with the latest import job once it has stopped running. */
  function waitForJob() {
    return vi.waitUntil(async () => {
      const {job} = await getJson('/imports/latest');
      return !['checking', 'importing'].includes(job.state) && job;
    }, JOB_POLLING);
  }

  return {
    ...testApp,
    cookies,
    logIn,
    sendRequest,
    getJson,
    addSuggestion,
    uploadFile,
    waitForJob,
  };
}

/** Gives the test its own temporary directory, and returns a function that lists the transfers in it. */
export function trackTransferDirectories() {
  const tempDirectory = createTempDirectory();
  ['TMPDIR', 'TEMP'].forEach(name => vi.stubEnv(name, tempDirectory));
  onTestFinished(() => {
    vi.unstubAllEnvs();
  });
  return () =>
    readdirSync(tempDirectory).filter(name => name.includes('transfer'));
}
