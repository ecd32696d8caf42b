import Sqlite from 'better-sqlite3';

/** Keyed by SQLite's primary result code. */
const STORAGE_FAULT_MESSAGES = new Map([
  ['BUSY', 'The database is locked by another process, such as an import'],
  ['FULL', 'The disk that holds the database is full'],
  ['READONLY', 'The database file or its directory is read-only'],
  ['CANTOPEN', 'The database file cannot be opened or created'],
  ['IOERR', 'The disk that holds the database is full or failing'],
  ['NOTADB', 'The file is not a SQLite database'],
  ['CORRUPT', 'The database file is corrupt; restore a backup'],
]);

interface StorageFault {
  message: string;
  isLocked: boolean;
}

/** Recognizes errors caused by the disk or by a lock instead of by the code. */
export function findStorageFault(error: unknown): StorageFault | undefined {
  if (error instanceof Sqlite.SqliteError) {
    const [, resultCode] = error.code.split('_');
    const message = STORAGE_FAULT_MESSAGES.get(resultCode);
    return message ? {message, isLocked: resultCode === 'BUSY'} : undefined;
  }
  // Drizzle wraps the driver's error.
  return error instanceof Error ? findStorageFault(error.cause) : undefined;
}
