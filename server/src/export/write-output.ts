import {statSync} from 'node:fs';
import {mkdir, mkdtemp, rename, rm} from 'node:fs/promises';
import {dirname, join, resolve} from 'node:path';
import type {Database} from '../database/open-database.js';
import {OperatorError} from '../operator-error.js';

/**
 * Lets `write` create a file under a temporary name, then moves it to `path`,
 * so that a failure leaves an earlier file there intact.
 */
export async function writeOutput(
  database: Database,
  path: string,
  write: (temporaryPath: string) => Promise<void>,
): Promise<void> {
  if (resolve(path) === resolve(database.$client.name)) {
    throw new OperatorError(`The output path (${path}) is the database`);
  }
  if (statSync(path, {throwIfNoEntry: false})?.isFile() === false) {
    throw new OperatorError(`The output path (${path}) is not a regular file`);
  }
  await mkdir(dirname(path), {recursive: true});
  const temporaryDirectory = await mkdtemp(`${path}.partial-`);
  try {
    const temporaryPath = join(temporaryDirectory, 'output');
    await write(temporaryPath);
    await rename(temporaryPath, path);
  } finally {
    await rm(temporaryDirectory, {recursive: true});
  }
}
