import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {errorResponseSchema} from './error-schemas.js';
import type {RouteOptions} from './route-options.js';

export const healthRoutes: FastifyPluginAsyncZod<RouteOptions> = async (
  app,
  {database},
) => {
  const probe = database.$client.prepare('SELECT 1 FROM resources LIMIT 1');

  app.get(
    '/health',
    {
      schema: {
        operationId: 'getHealth',
        summary: '200 while the database answers',
        response: {
          200: z.object({status: z.literal('ok')}),
          default: errorResponseSchema,
        },
      },
    },
    () => {
      probe.get();
      return {status: 'ok'} as const;
    },
  );
};
