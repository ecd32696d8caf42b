import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {errorResponseSchema} from '../../http/error-schemas.js';
import type {RouteOptions} from '../../http/route-options.js';
import {FIELD_LIMITS, createTextSchema} from '../../resources/field-schemas.js';
import {resourceSchema} from '../../resources/resource-schemas.js';
import {createPageSchema, pageQuerySchema} from '../paging.js';
import {callListQuerySchema, readCallList} from './call-list.js';
import {duplicateQuerySchema, findDuplicates} from './duplicates.js';
import {searchResourcesByText} from './text-search.js';

const resourcePageSchema = createPageSchema(resourceSchema).meta({
  id: 'ResourcePage',
});

const searchPageSchema = resourcePageSchema
  .extend({
    isTruncated: z
      .boolean()
      .describe('More resources match than the pages hold'),
  })
  .meta({id: 'ResourceSearchPage'});

export const resourceListRoutes: FastifyPluginAsyncZod<RouteOptions> = async (
  app,
  {database, getCurrentTime},
) => {
  app.get(
    '/resources',
    {
      schema: {
        operationId: 'searchResourcesByText',
        summary:
          'Resources by name, city, state or ZIP code, closed ones included',
        querystring: pageQuerySchema.extend({
          q: createTextSchema(FIELD_LIMITS.name).default(''),
        }),
        response: {200: searchPageSchema, default: errorResponseSchema},
      },
    },
    ({query}) => searchResourcesByText(database, query.q, query.page),
  );

  app.get(
    '/call-list',
    {
      schema: {
        operationId: 'getCallList',
        summary: 'Resources that need a call, least recently verified first',
        querystring: callListQuerySchema,
        response: {200: resourcePageSchema, default: errorResponseSchema},
      },
    },
    ({query}) => readCallList(database, query, getCurrentTime()),
  );

  app.post(
    '/duplicates',
    {
      schema: {
        operationId: 'findDuplicates',
        summary:
          'Resources that are likely the same site as a new one; stores nothing',
        body: duplicateQuerySchema,
        response: {200: z.array(resourceSchema), default: errorResponseSchema},
      },
    },
    ({body}) => findDuplicates(database, body),
  );
};
