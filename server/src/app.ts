import swagger from '@fastify/swagger';
import Fastify, {type FastifyInstance} from 'fastify';
import {
  jsonSchemaTransform,
  jsonSchemaTransformObject,
  serializerCompiler,
} from 'fastify-type-provider-zod';
import type {Database} from './database/open-database.js';
import {handleError, handleNotFound} from './http/error-handler.js';
import {healthRoutes} from './http/health-routes.js';
import {compileValidator} from './http/validation.js';
import {resourceRoutes} from './resources/resource-routes.js';
import {suggestionRoutes} from './suggestions/suggestion-routes.js';

export interface AppOptions {
  database: Database;
  getCurrentTime?: () => Date;
  trustProxy?: string | boolean;
}

export async function buildApp({
  database,
  getCurrentTime = () => new Date(),
  trustProxy,
}: AppOptions): Promise<FastifyInstance> {
  const app = Fastify({bodyLimit: 64 * 1024, trustProxy});
  database.$client.pragma('busy_timeout = 0');
  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleNotFound);
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Free Food Finder', version: '1.0.0'},
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });
  const routeOptions = {database, getCurrentTime};
  await app.register(healthRoutes, routeOptions);
  await app.register(resourceRoutes, routeOptions);
  await app.register(suggestionRoutes, routeOptions);
  return app;
}
