import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {ApiError} from '../http/api-error.js';
import {errorResponseSchema} from '../http/error-schemas.js';
import type {RouteOptions} from '../http/route-options.js';
import {sendStoredJson} from '../http/send-stored-json.js';
import {idSchema} from './field-schemas.js';
import {createResourceRepository} from './resource-repository.js';
import {resourceSchema} from './resource-schemas.js';
import {createResourceSearch} from './resource-search.js';
import {searchQuerySchema} from './search-schemas.js';

export const resourceRoutes: FastifyPluginAsyncZod<RouteOptions> = async (
  app,
  {database, getCurrentTime},
) => {
  const repository = createResourceRepository(database);
  const searchResources = createResourceSearch(database);

  app.get(
    '/resources',
    {
      schema: {
        operationId: 'searchResources',
        summary: 'At most 500 active resources in bbox, nearest first',
        querystring: searchQuerySchema,
        response: {200: z.array(resourceSchema), default: errorResponseSchema},
      },
    },
    ({query: {bbox, lat, lng, filters, referenceTime}}, reply) => {
      const json = searchResources({
        bounds: bbox,
        center: {lat, lng},
        filters,
        referenceTime: referenceTime
          ? new Date(referenceTime)
          : getCurrentTime(),
      });
      return sendStoredJson(reply, json);
    },
  );

  app.get(
    '/resources/:id',
    {
      schema: {
        operationId: 'getResource',
        summary: 'One resource, even if it is closed',
        params: z.object({id: idSchema}),
        response: {200: resourceSchema, default: errorResponseSchema},
      },
    },
    ({params: {id}}, reply) => {
      const stored = repository.findResource(id);
      if (!stored) {
        throw new ApiError(404, 'not_found', `No resource has id ${id}`);
      }
      return sendStoredJson(
        reply,
        Buffer.from(JSON.stringify(stored.resource)),
      );
    },
  );
};
