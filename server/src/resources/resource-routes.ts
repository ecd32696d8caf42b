import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {ApiError} from '../http/api-error.js';
import {errorResponseSchema} from '../http/error-schemas.js';
import type {RouteOptions} from '../http/route-options.js';
import {
  acceptsGzip,
  encodeJson,
  sendStoredJson,
} from '../http/send-stored-json.js';
import {idSchema} from './field-schemas.js';
import {createResourceRepository} from './resource-repository.js';
import {resourceSchema} from './resource-schemas.js';
import {createSearchPool} from './search-pool.js';
import {searchQuerySchema} from './search-schemas.js';

export const resourceRoutes: FastifyPluginAsyncZod<
  RouteOptions & {searchThreadCount: number}
> = async (app, {database, getCurrentTime, searchThreadCount}) => {
  const repository = createResourceRepository(database);
  const searchPool = createSearchPool(database, searchThreadCount);
  app.addHook('onClose', searchPool.stopThreads);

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
    async (request, reply) => {
      const {bbox, lat, lng, filters, referenceTime} = request.query;
      const query = {
        bounds: bbox,
        center: {lat, lng},
        filters,
        referenceTime: referenceTime
          ? new Date(referenceTime)
          : getCurrentTime(),
      };
      const json = await searchPool.runSearch({
        query,
        allowsGzip: acceptsGzip(request),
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
    async (request, reply) => {
      const {id} = request.params;
      const stored = repository.findResource(id);
      if (!stored) {
        throw new ApiError(404, 'not_found', `No resource has id ${id}`);
      }
      const json = Buffer.from(JSON.stringify(stored.resource));
      return sendStoredJson(reply, encodeJson(json, acceptsGzip(request)));
    },
  );
};
