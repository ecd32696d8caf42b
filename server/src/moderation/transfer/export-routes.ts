import {createReadStream} from 'node:fs';
import {join} from 'node:path';
import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {EXPORT_FORMATS} from '../../export/export-resources.js';
import {errorResponseSchema} from '../../http/error-schemas.js';
import {
  createTransferDirectory,
  removeTransferDirectory,
  type TransferRunner,
} from './transfer-runner.js';

const formatSchema = z.enum(EXPORT_FORMATS).meta({id: 'ExportFormat'});

const FILES_BY_FORMAT = {
  json: {fileName: 'free-food-sites.json', contentType: 'application/json'},
  csv: {fileName: 'free-food-sites.csv', contentType: 'text/csv'},
  hsds: {fileName: 'free-food-sites-hsds.zip', contentType: 'application/zip'},
};

const fileResponse = {
  description: 'The file, as an attachment',
  content: Object.fromEntries(
    Object.values(FILES_BY_FORMAT).map(({contentType}) => [
      contentType,
      {schema: z.unknown()},
    ]),
  ),
};

export const exportRoutes: FastifyPluginAsyncZod<{
  runner: TransferRunner;
}> = async (app, {runner}) => {
  app.get(
    '/export',
    {
      schema: {
        operationId: 'downloadExport',
        summary: 'Every resource, closed and out-of-season ones included',
        querystring: z.object({format: formatSchema}),
        response: {200: fileResponse, default: errorResponseSchema},
      },
    },
    async ({query: {format}}, reply) => {
      const {fileName, contentType} = FILES_BY_FORMAT[format];
      const directory = await createTransferDirectory();
      try {
        const path = join(directory, fileName);
        await runner.runTask({kind: 'export', options: {path, format}});
        reply
          .type(contentType)
          .header('content-disposition', `attachment; filename="${fileName}"`);
        // A reply resolves when it has been sent, or when the client has gone.
        return await reply.send(createReadStream(path));
      } finally {
        await removeTransferDirectory(directory);
      }
    },
  );
};
