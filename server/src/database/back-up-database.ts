import {
  existsSync,
  mkdirSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {dirname} from 'node:path';
import {OperatorError} from '../operator-error.js';
import type {Database} from './open-database.js';

/** The copy holds password hashes. */
const OWNER_ONLY_MODE = 0o600;

function writeCopy(database: Database, path: string): void {
  // The rename is atomic, so a failed run never leaves a partial file at `path`.
  const temporaryPath = `${path}.${process.pid}.partial`;
  mkdirSync(dirname(path), {recursive: true});
  writeFileSync(temporaryPath, '', {mode: OWNER_ONLY_MODE});
  try {
    // Unlike the backup API, this does not restart when another process writes.
    database.$client.prepare('VACUUM INTO ?').run(temporaryPath);
    renameSync(temporaryPath, path);
  } finally {
    rmSync(temporaryPath, {force: true});
  }
}

/** Writes one consistent snapshot to `path` without blocking other processes. */
export function backUpDatabase(database: Database, path: string): void {
  if (existsSync(path)) {
    throw new OperatorError(
      `PATH (${path}) already exists; a backup never replaces a file`,
    );
  }
  try {
    writeCopy(database, path);
  } catch (error) {
    throw OperatorError.wrap(`Cannot write the backup to ${path}`, error);
  }
}
