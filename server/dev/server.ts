import {join} from 'node:path';
import {readConfig} from '../src/config.js';
import {runWithDatabase} from '../src/database/run-with-database.js';
import {reportFatalError} from '../src/operator-error.js';
import {startServer} from '../src/start-server.js';
import {seedModeration} from './seed-moderation.js';
import {seedResources} from './seed-resources.js';

process.env.DATABASE_PATH ||= join(
  import.meta.dirname,
  '../data/development.sqlite',
);

try {
  const config = readConfig(process.env);
  await runWithDatabase(async database => {
    seedResources(database, new Date());
    await seedModeration(database);
  });
  // Worker threads would slow each restart, and need a TypeScript loader of their own.
  await startServer({...config, searchThreadCount: 0});
} catch (error) {
  reportFatalError(error);
}
