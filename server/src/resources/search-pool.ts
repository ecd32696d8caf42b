import {extname, join} from 'node:path';
import {Tinypool} from 'tinypool';
import type {Database} from '../database/open-database.js';
import type {EncodedJson} from '../http/send-stored-json.js';
import {createSearchHandler, type SearchTask} from './search-task.js';

/** The extension is .js in the build and .ts in the source. */
const WORKER_PATH = join(
  import.meta.dirname,
  `search-worker${extname(import.meta.filename)}`,
);

/** A thread that already holds its next task does not wait for the main thread. */
const TASKS_PER_THREAD = 4;

interface SearchPool {
  runSearch(task: SearchTask): Promise<EncodedJson>;
  stopThreads(): Promise<void>;
}

/** Runs searches on `threadCount` worker threads or, with 0, on the calling thread. */
export function createSearchPool(
  database: Database,
  threadCount: number,
): SearchPool {
  if (threadCount === 0) {
    const handleSearch = createSearchHandler(database);
    return {
      runSearch: async task => handleSearch(task),
      stopThreads: async () => {},
    };
  }
  const pool = new Tinypool({
    filename: WORKER_PATH,
    env: {DATABASE_PATH: database.$client.name},
    minThreads: threadCount,
    maxThreads: threadCount,
    concurrentTasksPerWorker: TASKS_PER_THREAD,
  });
  return {runSearch: task => pool.run(task), stopThreads: () => pool.destroy()};
}
