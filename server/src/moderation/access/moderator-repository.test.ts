import {expect, it} from 'vitest';
import {openTestDatabase} from '../../../test/test-app.js';
import {
  createModerator,
  disableModerator,
  findPasswordHash,
  resetPassword,
} from './moderator-repository.js';
import {verifyPassword} from './passwords.js';

const EMAIL = 'ana@example.org';
const PASSWORD = 'contraseña segura';

it('stores a salted scrypt hash', async () => {
  const database = openTestDatabase();

  await createModerator(database, EMAIL, PASSWORD);
  await createModerator(database, 'ben@example.org', PASSWORD);

  expect(findPasswordHash(database, EMAIL)).toMatch(
    /^scrypt-[\d-]+\$[\da-f]{32}\$[\da-f]{64}$/,
  );
  expect(findPasswordHash(database, EMAIL)).not.toBe(
    findPasswordHash(database, 'ben@example.org'),
  );
});

it('accepts a password whose accents are encoded differently', async () => {
  const database = openTestDatabase();

  await createModerator(database, EMAIL, PASSWORD);

  expect(
    await verifyPassword(
      PASSWORD.normalize('NFD'),
      findPasswordHash(database, EMAIL),
    ),
  ).toBe(true);
});

it.each([
  ['ana', PASSWORD, 'EMAIL (ana) is not an e-mail address'],
  [EMAIL, 'short', 'The password has 5 characters; expected 12 to 256'],
])(
  'refuses to create %s with the password %s',
  async (email, password, expectedMessage) => {
    await expect(
      createModerator(openTestDatabase(), email, password),
    ).rejects.toThrow(expectedMessage);
  },
);

it('does not overwrite an existing moderator', async () => {
  const database = openTestDatabase();
  await createModerator(database, EMAIL, PASSWORD);

  await expect(
    createModerator(database, 'ANA@example.org', PASSWORD),
  ).rejects.toThrow('already exists');
});

it('does not enable a disabled moderator on a password reset', async () => {
  const database = openTestDatabase();
  await createModerator(database, EMAIL, PASSWORD);
  disableModerator(database, EMAIL);

  await expect(resetPassword(database, EMAIL, PASSWORD)).rejects.toThrow(
    'unknown or disabled',
  );
});

it('refuses to disable an unknown moderator', () => {
  expect(() => disableModerator(openTestDatabase(), EMAIL)).toThrow(
    'is unknown',
  );
});
