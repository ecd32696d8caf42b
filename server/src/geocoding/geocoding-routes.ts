import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {ApiError} from '../http/api-error.js';
import {errorResponseSchema} from '../http/error-schemas.js';
import type {RouteOptions} from '../http/route-options.js';
import {listCompletions, MAX_COMPLETION_COUNT} from './completions.js';
import {geocodeText} from './geocode.js';
import {
  completionsQuerySchema,
  geocodeQuerySchema,
  geocodeResultSchema,
  localitiesQuerySchema,
  localitySchema,
} from './geocoding-schemas.js';
import {findLocalitiesInBounds} from './localities.js';

const MAX_LOCALITY_COUNT = 40;

export const geocodingRoutes: FastifyPluginAsyncZod<RouteOptions> = async (
  app,
  {database},
) => {
  app.get(
    '/geocode',
    {
      schema: {
        operationId: 'geocode',
        summary: 'The position of a US address, city, state or ZIP code',
        querystring: geocodeQuerySchema,
        response: {200: geocodeResultSchema, default: errorResponseSchema},
      },
    },
    ({query}) => {
      const result = geocodeText(database, query.q);
      if (!result) {
        throw new ApiError(
          404,
          'not_found',
          'No US address, city, state or ZIP code matches q',
        );
      }
      return result;
    },
  );

  app.get(
    '/geocode/completions',
    {
      schema: {
        operationId: 'listCompletions',
        summary: `At most ${MAX_COMPLETION_COUNT} completions of q`,
        querystring: completionsQuerySchema,
        response: {
          200: z.array(geocodeResultSchema),
          default: errorResponseSchema,
        },
      },
    },
    ({query}) => listCompletions(database, query.q),
  );

  app.get(
    '/geocode/localities',
    {
      schema: {
        operationId: 'listLocalities',
        summary: `The ${MAX_LOCALITY_COUNT} most populous towns in bbox, largest first`,
        querystring: localitiesQuerySchema,
        response: {200: z.array(localitySchema), default: errorResponseSchema},
      },
    },
    ({query}) => findLocalitiesInBounds(query.bbox, MAX_LOCALITY_COUNT),
  );
};
