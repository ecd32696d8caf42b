import type {ExportOptions} from '../../export/export-resources.js';
import type {ImportOptions} from '../../import/import-options.js';
import type {ImportSummary} from '../../import/import-summary.js';

export type TransferTask =
  | {kind: 'import'; options: Omit<ImportOptions, 'time' | 'onProgress'>}
  | {kind: 'export'; options: ExportOptions};

/** From the server to the transfer process. */
export interface TransferRequest {
  databasePath: string;
  task: TransferTask;
}

/** From the transfer process to the server. An export has no `summary`. */
export type TransferReport =
  | {kind: 'progress'; rowCount: number}
  | {kind: 'finished'; summary?: ImportSummary}
  | {kind: 'refused'; message: string};
