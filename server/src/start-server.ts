import closeWithGrace from 'close-with-grace';
import {buildApp} from './app.js';
import type {Config} from './config.js';
import {openDatabase} from './database/open-database.js';
import {OperatorError} from './operator-error.js';

const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Listens until a signal arrives, then finishes the requests in flight. */
export async function startServer({
  host,
  port,
  databasePath,
  ...appOptions
}: Config): Promise<void> {
  // A log on a full disk loses lines, but must not stop the server.
  process.stdout.on('error', () => {});
  const database = openDatabase(databasePath);
  const app = await buildApp({
    ...appOptions,
    database,
    logStream: process.stdout,
  });
  try {
    await app.listen({host, port});
  } catch (error) {
    await app.close();
    throw OperatorError.wrap(
      `Cannot listen on HOST (${host}) and PORT (${port})`,
      error,
    );
  }
  closeWithGrace({delay: SHUTDOWN_TIMEOUT_MS}, async ({signal, err}) => {
    app.log[err ? 'fatal' : 'info']({signal, err}, 'Server stopping');
    // Otherwise a connection would stay open after its last reply.
    app.server.keepAliveTimeout = 1;
    await app.close();
    database.$client.close();
  });
}
