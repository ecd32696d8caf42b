import {mkdirSync} from 'node:fs';
import {dirname, join} from 'node:path';
import Sqlite from 'better-sqlite3';
import {drizzle, type BetterSQLite3Database} from 'drizzle-orm/better-sqlite3';
import {migrate} from 'drizzle-orm/better-sqlite3/migrator';
import {readMigrationFiles} from 'drizzle-orm/migrator';
import {OperatorError} from '../operator-error.js';

export type Database = BetterSQLite3Database & {$client: Sqlite.Database};

const MIGRATION_CONFIG = {
  migrationsFolder: join(import.meta.dirname, '../../migrations'),
  migrationsTable: '__drizzle_migrations',
};
const OWNER_ONLY_MODE = 0o700;
const PAGE_CACHE_KIB = 2 ** 16;
const MEMORY_MAP_BYTES = 2 ** 31;
/** The write-ahead log shrinks back to this size after a large import. */
const WAL_SIZE_LIMIT_BYTES = 2 ** 26;

function configureConnection(connection: Sqlite.Database): void {
  connection.pragma('journal_mode = WAL');
  // An acknowledged write must survive a power failure.
  connection.pragma('synchronous = FULL');
  connection.pragma(`cache_size = -${PAGE_CACHE_KIB}`);
  connection.pragma(`mmap_size = ${MEMORY_MAP_BYTES}`);
  connection.pragma(`journal_size_limit = ${WAL_SIZE_LIMIT_BYTES}`);
}

/** The timestamp of the last applied migration, or 0 for a new database. */
function readSchemaVersion(connection: Sqlite.Database): number {
  const {migrationsTable} = MIGRATION_CONFIG;
  const table = connection
    .prepare('SELECT name FROM sqlite_schema WHERE name = ?')
    .get(migrationsTable);
  if (!table) {
    return 0;
  }
  const version = connection
    .prepare<[], number | null>(
      `SELECT max(created_at) FROM ${migrationsTable}`,
    )
    .pluck()
    .get();
  return version ?? 0;
}

function upgradeSchema(database: Database): void {
  const version = readSchemaVersion(database.$client);
  const supportedVersion = Math.max(
    ...readMigrationFiles(MIGRATION_CONFIG).map(file => file.folderMillis),
  );
  if (version > supportedVersion) {
    throw new Error(
      `It was written by a newer version of the server (schema version ${version}, supported ${supportedVersion}); upgrade the server or restore an older backup`,
    );
  }
  if (version < supportedVersion) {
    migrate(database, MIGRATION_CONFIG);
  }
}

/** Opens the database at `path`, creating and migrating it when needed. */
export function openDatabase(path: string): Database {
  let connection: Sqlite.Database | undefined;
  try {
    mkdirSync(dirname(path), {recursive: true, mode: OWNER_ONLY_MODE});
    connection = new Sqlite(path);
    configureConnection(connection);
    const database = drizzle(connection);
    upgradeSchema(database);
    return database;
  } catch (error) {
    connection?.close();
    throw OperatorError.wrap(`Cannot open DATABASE_PATH (${path})`, error);
  }
}

/**
 * Runs the synchronous `operation` atomically, holding the write lock from the
 * start so that what it reads cannot change. Inside another transaction it
 * becomes part of that one.
 */
export function runInTransaction<Result>(
  database: Database,
  operation: () => Result,
): Result {
  const connection = database.$client;
  return connection.inTransaction
    ? operation()
    : connection.transaction(operation).immediate();
}
