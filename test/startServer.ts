import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {createInterface} from 'node:readline';
import type {Readable} from 'node:stream';
import {promisify} from 'node:util';
import type {Resource} from '../app/common/resource';

const SERVER_DIRECTORY = join(__dirname, '../server');

/** Node's arguments for an entry point: `source` runs the TypeScript files, and `build` the output of `npm run build`. */
const entryArguments = {
  source: (name: string) => [
    '--import',
    './dev/register-tsx.js',
    `src/${name}.ts`,
  ],
  build: (name: string) => [`dist/${name}.js`],
};

export type RunningServer = Awaited<ReturnType<typeof startServer>>;

function readListeningUrl(stdout: Readable): Promise<string> {
  return new Promise((resolve, reject) => {
    createInterface(stdout)
      .on('line', line => {
        const url = /Server listening at ([^"]+)/.exec(line)?.[1];
        if (url) {
          resolve(url);
        }
      })
      .on('close', () =>
        reject(
          new Error(
            `The server in ${SERVER_DIRECTORY} exited before it listened`,
          ),
        ),
      );
  });
}

/** Starts the real server on a free port, with an empty temporary database. */
export async function startServer(variant: keyof typeof entryArguments) {
  const directory = await mkdtemp(join(tmpdir(), 'free-food-finder-'));
  const env = {
    ...process.env,
    HOST: '127.0.0.1',
    PORT: '0',
    SEARCH_THREAD_COUNT: '1',
    DATABASE_PATH: join(directory, 'directory.sqlite'),
  };
  const serverProcess = spawn(
    process.execPath,
    entryArguments[variant]('server'),
    {
      cwd: SERVER_DIRECTORY,
      env,
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exit = once(serverProcess, 'exit');
  const url = await readListeningUrl(serverProcess.stdout);
  let importCount = 0;

  /** Resolves to the command's standard output, and rejects when the command fails. */
  async function runCli(args: string[], stdin?: string): Promise<string> {
    const execution = promisify(execFile)(
      process.execPath,
      [...entryArguments[variant]('cli'), ...args],
      {cwd: SERVER_DIRECTORY, env},
    );
    execution.child.stdin?.end(stdin);
    return (await execution).stdout;
  }

  /** Resolves to the stored resources, in the same order. Their names must be unique in the database. */
  async function importResources(
    resources: Resource[],
    sourceName = `Test source ${++importCount}`,
  ): Promise<Resource[]> {
    const importPath = join(directory, 'import.json');
    const exportPath = join(directory, 'export.json');
    await writeFile(importPath, JSON.stringify(resources));
    const summary = await runCli([
      'import-resources',
      importPath,
      '--source',
      sourceName,
    ]);
    await runCli(['export-resources', exportPath, '--format', 'json']);
    const storedResources: Resource[] = JSON.parse(
      await readFile(exportPath, 'utf8'),
    );
    await rm(exportPath);
    return resources.map(({name}) => {
      const storedResource = storedResources.find(
        candidate => candidate.name === name,
      );
      if (!storedResource) {
        throw new Error(`Resource "${name}" was not imported:\n${summary}`);
      }
      return storedResource;
    });
  }

  async function stopServer(): Promise<void> {
    serverProcess.kill();
    await exit;
    await rm(directory, {recursive: true});
  }

  return {url, runCli, importResources, stopServer};
}
