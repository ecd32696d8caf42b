import {join} from 'node:path';
import {expect, it} from 'vitest';
import {readConfig} from './config.js';

it('uses the defaults for unset and empty variables', () => {
  expect(readConfig({PORT: '', DATABASE_PATH: ''})).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    databasePath: join(import.meta.dirname, '../data/directory.sqlite'),
    tls: undefined,
    trustProxy: undefined,
  });
});

it.each([
  ['true', 'loopback,linklocal,uniquelocal'],
  ['false', false],
  ['10.0.0.0/8, ::1', '10.0.0.0/8, ::1'],
])('reads TRUST_PROXY=%s', (TRUST_PROXY, expected) => {
  expect(readConfig({TRUST_PROXY}).trustProxy).toBe(expected);
});

it.each([
  [{PORT: '70000'}, 'Invalid PORT (70000)'],
  [{PORT: '80.5'}, 'Invalid PORT (80.5)'],
  [
    {TRUST_PROXY: 'localhost'},
    'Invalid TRUST_PROXY (localhost): Expected true, false, or',
  ],
  [{WEB_ROOT: 'missing'}, 'Invalid WEB_ROOT (missing)'],
  [{TLS_CERT_PATH: 'cert.pem'}, 'must be set together'],
  [
    {TLS_CERT_PATH: 'cert.pem', TLS_KEY_PATH: 'key.pem'},
    'Cannot load TLS_CERT_PATH (cert.pem)',
  ],
  [
    {TLS_CERT_PATH: 'package.json', TLS_KEY_PATH: 'package.json'},
    'Cannot load TLS_CERT_PATH',
  ],
])('refuses %j', (environment, expectedMessage) => {
  expect(() => readConfig(environment)).toThrow(expectedMessage);
});
