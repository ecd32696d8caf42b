import {fork} from 'node:child_process';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {extname, join} from 'node:path';
import type {ImportSummary} from '../../import/import-summary.js';
import {OperatorError} from '../../operator-error.js';
import type {
  TransferReport,
  TransferRequest,
  TransferTask,
} from './transfer-messages.js';

/** The extension is .js in the build and .ts under tsx, whose loader the child inherits. */
const PROCESS_PATH = join(
  import.meta.dirname,
  `transfer-process${extname(import.meta.filename)}`,
);

type ProgressListener = (rowCount: number) => void;

export type TransferRunner = ReturnType<typeof createTransferRunner>;

export function createTransferDirectory(): Promise<string> {
  return mkdtemp(join(tmpdir(), 'free-food-finder-transfer-'));
}

/** Retries, because Windows refuses while a stream is still closing a file in it. */
export function removeTransferDirectory(directory: string): Promise<void> {
  return rm(directory, {recursive: true, force: true, maxRetries: 5});
}

/** Settles when the process has exited, and so has released its files. */
function runProcess(
  request: TransferRequest,
  signal: AbortSignal,
  onProgress?: ProgressListener,
): Promise<ImportSummary | undefined> {
  return new Promise((resolve, reject) => {
    let lastReport: TransferReport | undefined;
    let cause: Error | undefined;
    fork(PROCESS_PATH, {signal})
      .on('message', (report: TransferReport) => {
        lastReport = report;
        if (report.kind === 'progress') {
          onProgress?.(report.rowCount);
        }
      })
      .on('error', error => {
        cause = error;
      })
      .on('close', (exitCode, signalName) => {
        if (lastReport?.kind === 'finished') {
          resolve(lastReport.summary);
        } else if (lastReport?.kind === 'refused') {
          reject(new OperatorError(lastReport.message));
        } else {
          reject(
            new Error(
              `The ${request.task.kind} process exited with ${signalName ?? exitCode}`,
              {cause},
            ),
          );
        }
      })
      .send(request);
  });
}

/**
 * Runs imports and exports in a child process, so that neither blocks the event
 * loop and a file that exhausts memory cannot stop the server. They run one at
 * a time, because SQLite has one writer and an import can take 1 GB.
 */
export function createTransferRunner(databasePath: string) {
  const abortController = new AbortController();
  let lastRun: Promise<unknown> = Promise.resolve();

  /** Rejects with an OperatorError when the file or the disk is at fault. */
  function runTask(task: TransferTask, onProgress?: ProgressListener) {
    const run = lastRun.then(() =>
      runProcess({databasePath, task}, abortController.signal, onProgress),
    );
    lastRun = Promise.allSettled([run]);
    return run;
  }

  /** An import that is stopped rolls back. */
  async function stopTasks(): Promise<void> {
    abortController.abort();
    await lastRun;
  }

  return {runTask, stopTasks};
}
