import cookie from '@fastify/cookie';
import type {FastifyPluginAsync} from 'fastify';
import type {RouteOptions} from '../http/route-options.js';
import {refuseCrossOriginRequest} from './access/cross-origin-guard.js';
import {createSessionGuard, sessionRoutes} from './access/session-routes.js';
import {createSessionStore} from './access/session-store.js';
import {resourceEditRoutes} from './resources/resource-edit-routes.js';
import {resourceListRoutes} from './resources/resource-list-routes.js';
import {reviewRoutes} from './review/review-routes.js';
import {exportRoutes} from './transfer/export-routes.js';
import {importRoutes} from './transfer/import-routes.js';
import {createTransferRunner} from './transfer/transfer-runner.js';

export const moderationRoutes: FastifyPluginAsync<RouteOptions> = async (
  app,
  options,
) => {
  const sessions = createSessionStore(options);
  const runner = createTransferRunner(options.database.$client.name);
  const prefix = '/admin/api';

  await app.register(cookie);
  app.decorateRequest('moderatorEmail', '');
  app.addHook('onRequest', createSessionGuard(sessions));
  app.addHook('onRequest', refuseCrossOriginRequest);

  await app.register(sessionRoutes, {prefix, sessions});
  await app.register(reviewRoutes, {...options, prefix});
  await app.register(resourceListRoutes, {...options, prefix});
  await app.register(resourceEditRoutes, {...options, prefix});
  await app.register(importRoutes, {prefix, runner});
  await app.register(exportRoutes, {prefix, runner});
};
