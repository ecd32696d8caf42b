import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {join} from 'node:path';

export const SERVER_DIRECTORY = join(import.meta.dirname, '..');

export interface ServerProcess {
  url: string;
  /** Sends `signal`, and resolves to the exit code. */
  stopServer(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs Node with `nodeArguments` on a free port, and waits until it listens. */
export function spawnServer(
  nodeArguments: string[],
  environment: NodeJS.ProcessEnv = {},
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: SERVER_DIRECTORY,
    env: {...process.env, HOST: '127.0.0.1', PORT: '0', ...environment},
  });
  const closed = once(child, 'close');
  const killChild = () => child.kill();
  process.once('exit', killChild);
  child.once('exit', () => process.off('exit', killChild));

  async function stopServer(signal?: NodeJS.Signals) {
    child.kill(signal);
    await closed;
    return child.exitCode;
  }

  return new Promise((resolve, reject) => {
    let output = '';
    function readOutput(chunk: Buffer) {
      output += chunk;
      const url = /listening at ([^"]+)"/.exec(output)?.[1];
      if (url) {
        child.stdout.off('data', readOutput).resume();
        resolve({url, stopServer});
      }
    }
    child.stdout.on('data', readOutput);
    child.stderr.on('data', readOutput);
    closed.then(
      () => reject(new Error(`Exit code ${child.exitCode}: ${output}`)),
      reject,
    );
  });
}
