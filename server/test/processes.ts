import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {onTestFinished} from 'vitest';
import {SERVER_DIRECTORY, spawnServer} from '../dev/spawn-server.js';

/** The production entry point, killed when the current test finishes. */
export async function startServerProcess(environment: NodeJS.ProcessEnv) {
  const server = await spawnServer(
    ['--import', './dev/register-tsx.js', 'src/server.ts'],
    {
      DATABASE_PATH: ':memory:',
      SEARCH_THREAD_COUNT: '0',
      ...environment,
    },
  );
  onTestFinished(async () => {
    await server.stopServer('SIGKILL');
  });
  return server;
}

/** Rejects with `code` and `stderr` when the command fails. */
export function runCommand(databasePath: string, commandArguments: string[]) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'src/cli.ts', ...commandArguments],
    {
      cwd: SERVER_DIRECTORY,
      env: {...process.env, DATABASE_PATH: databasePath},
    },
  );
}
