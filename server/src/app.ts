import compress from '@fastify/compress';
import Fastify, {type FastifyInstance} from 'fastify';
import {serializerCompiler} from 'fastify-type-provider-zod';
import {basemapRoutes} from './basemap/basemap-routes.js';
import type {Database} from './database/open-database.js';
import {geocodingRoutes} from './geocoding/geocoding-routes.js';
import {
  handleClientError,
  handleError,
  handleNotFound,
} from './http/error-handler.js';
import {healthRoutes} from './http/health-routes.js';
import {
  PrivateLogController,
  createLoggerOptions,
  type LogStream,
} from './http/logging.js';
import {registerOpenApi} from './http/openapi.js';
import {setSecurityHeaders} from './http/security-headers.js';
import {compileValidator} from './http/validation.js';
import {moderationRoutes} from './moderation/moderation-routes.js';
import {resourceRoutes} from './resources/resource-routes.js';
import {suggestionRoutes} from './suggestions/suggestion-routes.js';
import {websiteRoutes} from './website/website-routes.js';

/** Holds a suggestion with every field at its limit. */
const MAX_BODY_BYTES = 128 * 1024;
/** Long enough for a back office upload on a slow connection. */
const REQUEST_TIMEOUT_MS = 300_000;

export interface AppOptions {
  database: Database;
  getCurrentTime?: () => Date;
  /** Receives the log as JSON lines. Without it nothing is logged. */
  logStream?: LogStream;
  /** Absolute path of the built website and back office. */
  webRoot?: string;
  basemapPath?: string;
  /** With 0, searches run on the calling thread. */
  searchThreadCount?: number;
  tls?: {cert: Buffer; key: Buffer};
  /** Addresses, CIDR ranges or range names whose X-Forwarded-* headers count. */
  trustProxy?: string | boolean;
}

/** Registers every plugin and route. It opens no port. */
export async function buildApp({
  database,
  getCurrentTime = () => new Date(),
  logStream,
  webRoot,
  basemapPath,
  searchThreadCount = 0,
  tls,
  trustProxy,
}: AppOptions): Promise<FastifyInstance> {
  // Waiting for a lock would block the event loop, so a write fails with a 503.
  database.$client.pragma('busy_timeout = 0');

  const app: FastifyInstance = Fastify({
    https: tls ?? null,
    trustProxy,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    logger: logStream && createLoggerOptions(logStream),
    logController: new PrivateLogController(),
    frameworkErrors: handleError,
    clientErrorHandler: handleClientError,
  });
  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleNotFound);
  app.addHook('onRequest', setSecurityHeaders);

  await registerOpenApi(app);
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
  });

  const routeOptions = {database, getCurrentTime};
  await app.register(healthRoutes, routeOptions);
  await app.register(resourceRoutes, {...routeOptions, searchThreadCount});
  await app.register(geocodingRoutes, routeOptions);
  await app.register(suggestionRoutes, routeOptions);
  await app.register(moderationRoutes, routeOptions);
  await app.register(basemapRoutes, {basemapPath});
  if (webRoot) {
    await app.register(websiteRoutes, {webRoot});
  }
  return app;
}
