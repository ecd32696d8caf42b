import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {errorResponseSchema} from '../../http/error-schemas.js';
import type {RouteOptions} from '../../http/route-options.js';
import {idSchema} from '../../resources/field-schemas.js';
import {readQueue} from './review-queue.js';
import {
  acceptanceSchema,
  decisionSchema,
  queuePageSchema,
  queueQuerySchema,
  reviewSchema,
  reviewVersionsSchema,
} from './review-schemas.js';
import {createReviewer} from './reviewer.js';

const paramsSchema = z.object({serverId: idSchema});

export const reviewRoutes: FastifyPluginAsyncZod<RouteOptions> = async (
  app,
  options,
) => {
  const reviewer = createReviewer(options);

  app.get(
    '/suggestions',
    {
      schema: {
        operationId: 'getQueue',
        summary: 'Pending suggestions grouped by site, oldest first',
        querystring: queueQuerySchema,
        response: {200: queuePageSchema, default: errorResponseSchema},
      },
    },
    ({query}) => readQueue(options.database, query),
  );

  app.get(
    '/suggestions/:serverId',
    {
      schema: {
        operationId: 'getReview',
        summary: 'One suggestion with the current resource',
        params: paramsSchema,
        response: {200: reviewSchema, default: errorResponseSchema},
      },
    },
    ({params}) => reviewer.getReview(params.serverId),
  );

  app.post(
    '/suggestions/:serverId/accept',
    {
      schema: {
        operationId: 'acceptSuggestion',
        summary:
          'Updates or creates the resource and accepts the suggestion, atomically',
        params: paramsSchema,
        body: acceptanceSchema,
        response: {200: decisionSchema, default: errorResponseSchema},
      },
    },
    ({params, body, moderatorEmail}) =>
      reviewer.acceptSuggestion(params.serverId, body, moderatorEmail),
  );

  app.post(
    '/suggestions/:serverId/reject',
    {
      schema: {
        operationId: 'rejectSuggestion',
        summary: 'Rejects the suggestion and leaves the resource as it is',
        params: paramsSchema,
        body: reviewVersionsSchema,
        response: {200: decisionSchema, default: errorResponseSchema},
      },
    },
    ({params, body, moderatorEmail}) =>
      reviewer.rejectSuggestion(params.serverId, body, moderatorEmail),
  );
};
