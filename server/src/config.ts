import {existsSync, readFileSync} from 'node:fs';
import {availableParallelism} from 'node:os';
import {join, resolve} from 'node:path';
import {createSecureContext} from 'node:tls';
import {z} from 'zod';
import {OperatorError} from './operator-error.js';

const DEFAULT_DATABASE_PATH = join(
  import.meta.dirname,
  '../data/directory.sqlite',
);
const DEFAULT_WEB_ROOT = join(import.meta.dirname, '../../dist');
/** Bounds the memory that the default takes on a machine with many cores. */
const MAX_DEFAULT_SEARCH_THREAD_COUNT = 8;
const PRIVATE_RANGE_NAMES = ['loopback', 'linklocal', 'uniquelocal'];

function isWebRoot(path: string): boolean {
  return existsSync(join(path, 'index.html'));
}

const proxyAddressSchema = z.union([
  z.enum(PRIVATE_RANGE_NAMES),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const trustProxySchema = z.union([
  // Trusting every hop would let a client choose its own address.
  z
    .stringbool()
    .transform(isTrusted => isTrusted && PRIVATE_RANGE_NAMES.join(',')),
  z
    .string()
    .refine(
      list =>
        list
          .split(',')
          .every(
            address => proxyAddressSchema.safeParse(address.trim()).success,
          ),
      'Expected true, false, or comma-separated IP addresses and CIDR ranges',
    ),
]);

const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number('Expected an integer from 0 to 65535')
    .int()
    .min(0)
    .max(65535)
    .default(3000),
  WEB_ROOT: z
    .string()
    .refine(isWebRoot, 'Expected a directory that holds index.html')
    .optional(),
  SEARCH_THREAD_COUNT: z.coerce
    .number('Expected an integer from 0 to 64')
    .int()
    .min(0)
    .max(64)
    .default(Math.min(availableParallelism(), MAX_DEFAULT_SEARCH_THREAD_COUNT)),
  BASEMAP_PATH: z.string().optional(),
  TLS_CERT_PATH: z.string().optional(),
  TLS_KEY_PATH: z.string().optional(),
  TRUST_PROXY: trustProxySchema.optional(),
});

export type Config = ReturnType<typeof readConfig>;

/** An empty variable counts as unset. */
function parseEnvironment(environment: NodeJS.ProcessEnv) {
  const entries = Object.entries(environment).filter(([, value]) => value);
  const result = environmentSchema.safeParse(Object.fromEntries(entries));
  if (!result.success) {
    const messages = result.error.issues.map(({path, message}) => {
      const name = String(path[0]);
      return `Invalid ${name} (${environment[name]}): ${message}`;
    });
    throw new OperatorError(messages.join('\n'));
  }
  return result.data;
}

function readTlsFiles(certPath?: string, keyPath?: string) {
  if (!certPath && !keyPath) {
    return undefined;
  }
  if (!certPath || !keyPath) {
    throw new OperatorError(
      'TLS_CERT_PATH and TLS_KEY_PATH must be set together',
    );
  }
  try {
    const tls = {cert: readFileSync(certPath), key: readFileSync(keyPath)};
    // Throws unless both are PEM and belong together.
    createSecureContext(tls);
    return tls;
  } catch (error) {
    throw OperatorError.wrap(
      `Cannot load TLS_CERT_PATH (${certPath}) and TLS_KEY_PATH (${keyPath})`,
      error,
    );
  }
}

export function readDatabasePath(environment: NodeJS.ProcessEnv): string {
  return environment.DATABASE_PATH || DEFAULT_DATABASE_PATH;
}

export function readConfig(environment: NodeJS.ProcessEnv) {
  const variables = parseEnvironment(environment);
  const webRoot = resolve(variables.WEB_ROOT ?? DEFAULT_WEB_ROOT);
  return {
    host: variables.HOST,
    port: variables.PORT,
    databasePath: readDatabasePath(environment),
    webRoot: isWebRoot(webRoot) ? webRoot : undefined,
    searchThreadCount: variables.SEARCH_THREAD_COUNT,
    basemapPath: variables.BASEMAP_PATH,
    tls: readTlsFiles(variables.TLS_CERT_PATH, variables.TLS_KEY_PATH),
    trustProxy: variables.TRUST_PROXY,
  };
}
