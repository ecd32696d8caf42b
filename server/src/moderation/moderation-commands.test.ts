import {spawnSync} from 'node:child_process';
import {join} from 'node:path';
import {expect, it} from 'vitest';
import {CREDENTIALS, buildBackOffice} from '../../test/back-office.js';

const NEW_PASSWORD = 'a new long password';

function runCli(database, args, input) {
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', join(import.meta.dirname, '../cli.ts'), ...args],
    {
      input,
      encoding: 'utf8',
      env: {...process.env, DATABASE_PATH: database.$client.name},
    },
  );
}

it('create-moderator reads the password from the first line of standard input', async () => {
  const {database, logIn} = await buildBackOffice();

  const {stdout} = runCli(
    database,
    ['create-moderator', 'ben@example.org'],
    `${NEW_PASSWORD}\r\n`,
  );

  expect(stdout).toBe('Created moderator ben@example.org\n');
  expect(
    (await logIn({email: 'ben@example.org', password: NEW_PASSWORD}))
      .statusCode,
  ).toBe(200);
});

it('create-moderator fails with a message when the password is missing', async () => {
  const {database} = await buildBackOffice();

  const {status, stderr} = runCli(
    database,
    ['create-moderator', 'ben@example.org'],
    '',
  );

  expect(status).toBe(1);
  expect(stderr).toContain('The password has 0 characters');
});

it('reset-password replaces the password on a running server', async () => {
  const {database, logIn} = await buildBackOffice();

  runCli(database, ['reset-password', CREDENTIALS.email], NEW_PASSWORD);

  expect((await logIn()).statusCode).toBe(401);
  expect(
    (await logIn({...CREDENTIALS, password: NEW_PASSWORD})).statusCode,
  ).toBe(200);
});

it('disable-moderator ends the session on a running server', async () => {
  const {database, sendRequest} = await buildBackOffice();

  runCli(database, ['disable-moderator', CREDENTIALS.email]);

  expect((await sendRequest('GET', '/session')).statusCode).toBe(401);
});
