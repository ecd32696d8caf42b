/** Entry point of the child process that runs one import or export for the back office. */
import {openDatabase, type Database} from '../../database/open-database.js';
import {findStorageFault} from '../../database/storage-errors.js';
import {exportResources} from '../../export/export-resources.js';
import {importResources} from '../../import/import-resources.js';
import type {ImportSummary} from '../../import/import-summary.js';
import {OperatorError} from '../../operator-error.js';
import type {
  TransferReport,
  TransferRequest,
  TransferTask,
} from './transfer-messages.js';

/** Bounds the summary that the server holds and serializes. Its counts stay complete. */
const MAX_REPORTED_ROW_COUNT = 1000;

function sendReport(report: TransferReport, onSent?: () => void): void {
  process.send?.(report, undefined, undefined, onSent);
}

async function runTask(
  database: Database,
  task: TransferTask,
): Promise<ImportSummary | undefined> {
  if (task.kind === 'export') {
    await exportResources(database, task.options);
    return undefined;
  }
  const summary = await importResources(database, {
    ...task.options,
    onProgress: ({rowCount}) => sendReport({kind: 'progress', rowCount}),
  });
  return {
    ...summary,
    skippedRows: summary.skippedRows.slice(0, MAX_REPORTED_ROW_COUNT),
    warnings: summary.warnings.slice(0, MAX_REPORTED_ROW_COUNT),
  };
}

async function handleRequest({
  databasePath,
  task,
}: TransferRequest): Promise<TransferReport> {
  const database = openDatabase(databasePath);
  try {
    return {kind: 'finished', summary: await runTask(database, task)};
  } catch (error) {
    const refusal =
      error instanceof OperatorError ? error : findStorageFault(error);
    if (!refusal) {
      throw error;
    }
    return {kind: 'refused', message: refusal.message};
  } finally {
    database.$client.close();
  }
}

// An import must not outlive the server that would report its result.
process.once('disconnect', () => process.exit());
process.once('message', async (request: TransferRequest) => {
  sendReport(await handleRequest(request), () => process.exit());
});
