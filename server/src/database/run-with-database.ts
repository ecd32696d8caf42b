import {readDatabasePath} from '../config.js';
import {openDatabase, type Database} from './open-database.js';

/** Runs an operator command on the database at DATABASE_PATH, then closes it. */
export async function runWithDatabase<Result>(
  operation: (database: Database) => Result | Promise<Result>,
): Promise<Result> {
  const database = openDatabase(readDatabasePath(process.env));
  try {
    return await operation(database);
  } finally {
    database.$client.close();
  }
}
