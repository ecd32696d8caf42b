import {join} from 'node:path';

const SERVER_DIRECTORY = join(import.meta.dirname, '..');

export function readDatabasePath(environment: NodeJS.ProcessEnv): string {
  return (
    environment.DATABASE_PATH || join(SERVER_DIRECTORY, 'data/directory.sqlite')
  );
}
