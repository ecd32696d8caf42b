import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {errorResponseSchema} from '../http/error-schemas.js';
import type {RouteOptions} from '../http/route-options.js';
import {idSchema} from '../resources/field-schemas.js';
import {createAddressLimiter} from './address-limiter.js';
import {
  listSuggestionStatuses,
  submitSuggestion,
  withdrawSuggestion,
} from './suggestion-repository.js';
import {
  installSchema,
  suggestionReceiptSchema,
  suggestionRequestSchema,
  suggestionStatusSchema,
} from './suggestion-schemas.js';

export const suggestionRoutes: FastifyPluginAsyncZod<RouteOptions> = async (
  app,
  {database, getCurrentTime},
) => {
  const runWithAddressLimit = await createAddressLimiter(app);

  app.post(
    '/suggestions',
    {
      schema: {
        operationId: 'submitSuggestion',
        summary:
          'Suggests an edit or a new site; idempotent on installId and localId',
        body: suggestionRequestSchema,
        response: {200: suggestionReceiptSchema, default: errorResponseSchema},
      },
    },
    request =>
      runWithAddressLimit(request, spendQuota =>
        submitSuggestion(database, request.body, getCurrentTime(), spendQuota),
      ),
  );

  app.get(
    '/suggestions',
    {
      schema: {
        operationId: 'listSuggestions',
        summary: "The states of one install's suggestions",
        querystring: installSchema,
        response: {
          200: z.array(suggestionStatusSchema),
          default: errorResponseSchema,
        },
      },
    },
    ({query}) => listSuggestionStatuses(database, query.installId),
  );

  app.post(
    '/suggestions/:serverId/withdraw',
    {
      schema: {
        operationId: 'withdrawSuggestion',
        summary: 'Withdraws a pending suggestion',
        params: z.object({serverId: idSchema}),
        body: installSchema,
        response: {200: suggestionReceiptSchema, default: errorResponseSchema},
      },
    },
    ({params, body}) =>
      withdrawSuggestion(database, {...params, ...body}, getCurrentTime()),
  );
};
