import {writeFile} from 'node:fs/promises';
import {basename, dirname, extname, join} from 'node:path';
import type {Readable} from 'node:stream';
import type {FastifyBaseLogger} from 'fastify';
import {generateId} from '../../database/generate-id.js';
import {ApiError} from '../../http/api-error.js';
import {OperatorError} from '../../operator-error.js';
import {
  createTransferDirectory,
  removeTransferDirectory,
  type TransferRunner,
} from './transfer-runner.js';
import type {ImportJob, Upload} from './transfer-schemas.js';

type StoredJob = ImportJob & {path: string};

/** Only the extension of `fileName` reaches the disk. */
async function saveUpload(
  content: Readable,
  fileName: string,
): Promise<string> {
  const directory = await createTransferDirectory();
  const path = join(directory, `upload${extname(fileName)}`);
  try {
    await writeFile(path, content);
  } catch (error) {
    await removeTransferDirectory(directory);
    throw error;
  }
  return path;
}

async function removeUpload(job: StoredJob | undefined): Promise<void> {
  if (job) {
    await removeTransferDirectory(dirname(job.path));
  }
}

function assertNotRunning(job: StoredJob | undefined): void {
  if (job?.state === 'checking' || job?.state === 'importing') {
    throw new ApiError(
      409,
      'conflict',
      `Import job ${job.id} is still ${job.state}`,
    );
  }
}

/** The importer names the temporary file, which means nothing to the moderator. */
function describeRefusal(
  {message}: OperatorError,
  {path, fileName}: StoredJob,
): string {
  return message
    .replaceAll(path, basename(path))
    .replaceAll(basename(path), () => fileName);
}

/** Holds each moderator's latest upload from its dry run to its confirmed import. */
export function createImportJobs(
  runner: TransferRunner,
  log: FastifyBaseLogger,
) {
  const jobsByModerator = new Map<string, StoredJob>();

  async function runJob(
    job: StoredJob,
    mode: {dryRun: boolean; confirmClosures?: boolean},
  ): Promise<void> {
    const {path, sourceName, sourceUrl, verifiedDate, defaultType} = job;
    const options = {
      path,
      sourceName,
      sourceUrl,
      verifiedDate,
      defaultType,
      ...mode,
    };
    job.state = mode.dryRun ? 'checking' : 'importing';
    job.processedRowCount = 0;
    job.summary = undefined;
    try {
      job.summary = await runner.runTask(
        {kind: 'import', options},
        rowCount => {
          job.processedRowCount = rowCount;
        },
      );
      job.state = mode.dryRun ? 'checked' : 'imported';
    } catch (error) {
      job.state = 'failed';
      if (error instanceof OperatorError) {
        job.errorMessage = describeRefusal(error, job);
      } else {
        job.errorMessage =
          'The import stopped unexpectedly; the server log has the cause';
        log.error({err: error}, `Import job ${job.id} failed`);
      }
    }
  }

  function findJob(moderatorEmail: string): ImportJob | undefined {
    return jobsByModerator.get(moderatorEmail);
  }

  function getJob(moderatorEmail: string, id: string): StoredJob {
    const job = jobsByModerator.get(moderatorEmail);
    if (job?.id !== id) {
      throw new ApiError(
        404,
        'not_found',
        `This moderator has no import job with id ${id}`,
      );
    }
    return job;
  }

  /** Replaces the moderator's previous job, and returns without waiting for the dry run. */
  async function startDryRun(
    moderatorEmail: string,
    upload: Upload,
    content: Readable,
  ): Promise<ImportJob> {
    assertNotRunning(jobsByModerator.get(moderatorEmail));
    const path = await saveUpload(content, upload.fileName);
    const job: StoredJob = {
      ...upload,
      id: generateId('i'),
      state: 'checking',
      processedRowCount: 0,
      path,
    };
    const previousJob = jobsByModerator.get(moderatorEmail);
    jobsByModerator.set(moderatorEmail, job);
    void runJob(job, {dryRun: true});
    await removeUpload(previousJob);
    return job;
  }

  /** Returns without waiting for the import. */
  function confirmJob(
    moderatorEmail: string,
    id: string,
    confirmClosures: boolean,
  ): ImportJob {
    const job = getJob(moderatorEmail, id);
    if (job.state !== 'checked') {
      throw new ApiError(
        409,
        'conflict',
        `Import job ${id} is ${job.state}; expected checked`,
      );
    }
    void runJob(job, {dryRun: false, confirmClosures});
    return job;
  }

  async function deleteJob(moderatorEmail: string, id: string): Promise<void> {
    const job = getJob(moderatorEmail, id);
    assertNotRunning(job);
    jobsByModerator.delete(moderatorEmail);
    await removeUpload(job);
  }

  async function removeAllUploads(): Promise<void> {
    await Promise.all([...jobsByModerator.values()].map(removeUpload));
  }

  return {findJob, startDryRun, confirmJob, deleteJob, removeAllUploads};
}
