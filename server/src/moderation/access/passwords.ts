import {
  randomBytes,
  scrypt,
  timingSafeEqual,
  type ScryptOptions,
} from 'node:crypto';
import {promisify} from 'node:util';

export const MIN_PASSWORD_LENGTH = 12;
export const MAX_PASSWORD_LENGTH = 256;

/** OWASP's scrypt parameters for 32 MiB of memory. */
const SCRYPT_OPTIONS = {N: 2 ** 15, r: 8, p: 3, maxmem: 2 ** 26};
/** Names the parameters, so that hashes made with others can be told apart. */
const HASH_PREFIX = 'scrypt-15-8-3';
const SALT_BYTE_COUNT = 16;
const KEY_BYTE_COUNT = 32;

const runScrypt = promisify<string, string, number, ScryptOptions, Buffer>(
  scrypt,
);

/** NFKC gives one spelling to the accented letters of different keyboards. */
function deriveKey(password: string, salt: string): Promise<Buffer> {
  return runScrypt(
    password.normalize('NFKC'),
    salt,
    KEY_BYTE_COUNT,
    SCRYPT_OPTIONS,
  );
}

export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(SALT_BYTE_COUNT).toString('hex');
  const key = await deriveKey(password, salt);
  return [HASH_PREFIX, salt, key.toString('hex')].join('$');
}

/** Takes as long without a `passwordHash`, so timing does not reveal which accounts exist. */
export async function verifyPassword(
  password: string,
  passwordHash: string | undefined,
): Promise<boolean> {
  const [, salt = '', expectedKey] = passwordHash?.split('$') ?? [];
  const key = await deriveKey(password, salt);
  return (
    passwordHash !== undefined &&
    timingSafeEqual(key, Buffer.from(expectedKey, 'hex'))
  );
}
