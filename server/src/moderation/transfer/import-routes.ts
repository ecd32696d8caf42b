import type {FastifyReply, FastifyRequest} from 'fastify';
import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {ApiError} from '../../http/api-error.js';
import {errorResponseSchema} from '../../http/error-schemas.js';
import {idSchema} from '../../resources/field-schemas.js';
import {createImportJobs} from './import-jobs.js';
import type {TransferRunner} from './transfer-runner.js';
import {importJobSchema, uploadSchema} from './transfer-schemas.js';

const UPLOAD_CONTENT_TYPE = 'application/octet-stream';
const MAX_UPLOAD_MB = 100;
const BYTES_PER_MB = 1e6;

const paramsSchema = z.object({id: idSchema});

/** Node reads no more of a body than its Content-Length, so the header is enough to bound it. */
function assertAcceptableUpload(
  {headers}: FastifyRequest,
  reply: FastifyReply,
): void {
  const byteCount = Number(headers['content-length']);
  if (headers['content-type'] !== UPLOAD_CONTENT_TYPE || !byteCount) {
    throw new ApiError(
      400,
      'invalid_request',
      `Expected a non-empty ${UPLOAD_CONTENT_TYPE} body with a Content-Length`,
    );
  }
  if (byteCount > MAX_UPLOAD_MB * BYTES_PER_MB) {
    // Otherwise Node would read the whole body in order to reuse the connection.
    reply.header('connection', 'close');
    throw new ApiError(
      413,
      'payload_too_large',
      `The file has ${byteCount} bytes; the limit is ${MAX_UPLOAD_MB} MB`,
    );
  }
}

export const importRoutes: FastifyPluginAsyncZod<{
  runner: TransferRunner;
}> = async (app, {runner}) => {
  const jobs = createImportJobs(runner, app.log);

  // Leaves the body unread, for the handler to stream to a file.
  app.addContentTypeParser(UPLOAD_CONTENT_TYPE, async () => undefined);
  app.addHook('onClose', async () => {
    await runner.stopTasks();
    await jobs.removeAllUploads();
  });

  app.post(
    '/imports',
    {
      schema: {
        operationId: 'uploadImport',
        summary: 'Uploads a file and starts its dry run',
        description: `The body is the file, as ${UPLOAD_CONTENT_TYPE}, of at most ${MAX_UPLOAD_MB} MB.`,
        querystring: uploadSchema,
        response: {202: importJobSchema, default: errorResponseSchema},
      },
    },
    (request, reply) => {
      assertAcceptableUpload(request, reply);
      reply.code(202);
      return jobs.startDryRun(
        request.moderatorEmail,
        request.query,
        request.raw,
      );
    },
  );

  app.get(
    '/imports/latest',
    {
      schema: {
        operationId: 'getLatestImport',
        summary: "The state of the moderator's latest upload",
        response: {
          200: z.object({job: importJobSchema.optional()}),
          default: errorResponseSchema,
        },
      },
    },
    ({moderatorEmail}) => ({job: jobs.findJob(moderatorEmail)}),
  );

  app.post(
    '/imports/:id/confirm',
    {
      schema: {
        operationId: 'confirmImport',
        summary: 'Starts the import of a file whose dry run has finished',
        params: paramsSchema,
        body: z.object({confirmClosures: z.boolean().default(false)}),
        response: {202: importJobSchema, default: errorResponseSchema},
      },
    },
    ({moderatorEmail, params, body}, reply) => {
      reply.code(202);
      return jobs.confirmJob(moderatorEmail, params.id, body.confirmClosures);
    },
  );

  app.delete(
    '/imports/:id',
    {
      schema: {
        operationId: 'deleteImport',
        summary: 'Deletes an upload and its summary',
        params: paramsSchema,
        response: {204: z.undefined(), default: errorResponseSchema},
      },
    },
    async ({moderatorEmail, params}, reply) => {
      await jobs.deleteJob(moderatorEmail, params.id);
      return reply.code(204).send();
    },
  );
};
