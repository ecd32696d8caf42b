import type {FastifyInstance} from 'fastify';
import type {Resource} from '../src/resources/resource-schemas.js';

export const DAYTON_QUERY = {
  bbox: '-84.3,39.7,-84.1,39.8',
  lat: '39.758',
  lng: '-84.191',
};

export function requestSearch(
  app: FastifyInstance,
  query: Record<string, string> = {},
) {
  return app.inject({url: '/resources', query: {...DAYTON_QUERY, ...query}});
}

export async function searchNames(
  app: FastifyInstance,
  query: Record<string, string> = {},
) {
  const response = await requestSearch(app, query);
  return response.json<Resource[]>().map(resource => resource.name);
}
