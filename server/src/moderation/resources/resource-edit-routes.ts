import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {errorResponseSchema} from '../../http/error-schemas.js';
import type {RouteOptions} from '../../http/route-options.js';
import {idSchema} from '../../resources/field-schemas.js';
import {pageQuerySchema, readPage} from '../paging.js';
import {
  resourceEditSchema,
  resourceUpdateSchema,
  revisionPageSchema,
  storedResourceSchema,
  versionSchema,
} from './resource-edit-schemas.js';
import {createResourceEditor} from './resource-editor.js';

const paramsSchema = z.object({id: idSchema});
const resourceResponses = {
  200: storedResourceSchema,
  default: errorResponseSchema,
};

export const resourceEditRoutes: FastifyPluginAsyncZod<RouteOptions> = async (
  app,
  options,
) => {
  const editor = createResourceEditor(options);

  app.post(
    '/resources',
    {
      schema: {
        operationId: 'createResource',
        summary: 'Publishes a new resource',
        body: resourceEditSchema,
        response: resourceResponses,
      },
    },
    ({body, moderatorEmail}) => editor.createResource(body, moderatorEmail),
  );

  app.get(
    '/resources/:id',
    {
      schema: {
        operationId: 'getStoredResource',
        summary: 'One resource with its version and corrected fields',
        params: paramsSchema,
        response: resourceResponses,
      },
    },
    ({params}) => editor.getResource(params.id),
  );

  app.patch(
    '/resources/:id',
    {
      schema: {
        operationId: 'updateResource',
        summary: 'Edits, moves, closes, reopens or verifies a resource',
        params: paramsSchema,
        body: resourceUpdateSchema,
        response: resourceResponses,
      },
    },
    ({params, body, moderatorEmail}) =>
      editor.updateResource(params.id, body, moderatorEmail),
  );

  app.get(
    '/resources/:id/revisions',
    {
      schema: {
        operationId: 'listRevisions',
        summary: 'Who changed what in a resource, newest first',
        params: paramsSchema,
        querystring: pageQuerySchema,
        response: {200: revisionPageSchema, default: errorResponseSchema},
      },
    },
    ({params, query}) =>
      readPage(query.page, (limit, offset) =>
        editor.listRevisions(params.id).slice(offset, offset + limit),
      ),
  );

  app.post(
    '/resources/:id/revisions/:revisionId/revert',
    {
      schema: {
        operationId: 'revertRevision',
        summary: 'Restores the fields that a revision changed',
        params: paramsSchema.extend({revisionId: z.coerce.number().int()}),
        body: z.object({version: versionSchema}),
        response: resourceResponses,
      },
    },
    ({params, body, moderatorEmail}) =>
      editor.revertRevision({...params, ...body}, moderatorEmail),
  );
};
