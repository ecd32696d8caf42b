import {mkdirSync, writeFileSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {brotliCompressSync} from 'node:zlib';
import {expect, it} from 'vitest';
import {buildTestApp, createTempDirectory} from '../../test/test-app.js';

const FILES = {
  'index.html': 'website',
  'admin/index.html': 'back office',
  'service-worker.js': 'worker',
  'assets/main-1a2b.js': 'script',
  'assets/main-1a2b.js.br': brotliCompressSync('script'),
  '.env': 'secret',
  '../outside.txt': 'secret',
};

async function requestFile(url, headers = {}) {
  const webRoot = join(createTempDirectory(), 'dist');
  for (const [name, content] of Object.entries(FILES)) {
    mkdirSync(dirname(join(webRoot, name)), {recursive: true});
    writeFileSync(join(webRoot, name), content);
  }
  const {app} = await buildTestApp({webRoot});
  return app.inject({url, headers});
}

it.each([
  ['/', 'website'],
  ['/site/r_1', 'website'],
  ['/saved', 'website'],
  ['/more', 'website'],
  ['/more/settings', 'website'],
  ['/handout', 'website'],
  ['/admin', 'back office'],
  ['/admin/listings/r_1', 'back office'],
  ['/service-worker.js', 'worker'],
])('serves %s with revalidation', async (url, expectedBody) => {
  const response = await requestFile(url, {'accept-encoding': 'br, gzip'});

  expect(response.body).toBe(expectedBody);
  expect(response.headers['cache-control']).toBe('no-cache');
});

it('serves a precompressed asset as immutable', async () => {
  const response = await requestFile('/assets/main-1a2b.js', {
    'accept-encoding': 'gzip, br',
  });

  expect(response.rawPayload).toEqual(FILES['assets/main-1a2b.js.br']);
  expect(response.headers).toMatchObject({
    'content-encoding': 'br',
    'cache-control': expect.stringContaining('immutable'),
  });
});

it.each([
  '/assets/missing.js',
  '/admin/api/missing',
  '/missing',
  '/.env',
  '/..%2foutside.txt',
])('answers 404 for %s', async url => {
  const response = await requestFile(url);

  expect(response.json()).toMatchObject({statusCode: 404, code: 'not_found'});
});

it('allows no other origin and sends no referrer', async () => {
  const {headers} = await requestFile('/');

  expect(headers['content-security-policy']).toContain("default-src 'self';");
  expect(headers['content-security-policy']).not.toMatch(/http|\*/);
  expect(headers['referrer-policy']).toBe('no-referrer');
});
