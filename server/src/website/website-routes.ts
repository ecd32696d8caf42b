import {join, sep} from 'node:path';
import fastifyStatic from '@fastify/static';
import type {FastifyPluginAsync} from 'fastify';
import {handleNotFound} from '../http/error-handler.js';

/** Page URLs, which are routed in the browser, by the file that renders them. */
const PAGE_URLS_BY_FILE = {
  'index.html': ['/', '/site/*', '/saved', '/more', '/more/*', '/handout'],
  'admin/index.html': ['/admin', '/admin/*'],
};

const HIDDEN_FROM_OPENAPI = {schema: {hide: true}};

export const websiteRoutes: FastifyPluginAsync<{webRoot: string}> = async (
  app,
  {webRoot},
) => {
  // The name of each file in this directory holds a hash of its content.
  const assetsDirectory = join(webRoot, 'assets', sep);
  await app.register(fastifyStatic, {
    root: webRoot,
    preCompressed: true,
    setHeaders(reply, path) {
      reply.header(
        'cache-control',
        path.startsWith(assetsDirectory)
          ? 'public, max-age=31536000, immutable'
          : 'no-cache',
      );
    },
  });

  for (const [fileName, urls] of Object.entries(PAGE_URLS_BY_FILE)) {
    for (const url of urls) {
      app.get(url, HIDDEN_FROM_OPENAPI, (_request, reply) =>
        reply.sendFile(fileName),
      );
    }
  }
  app.get('/admin/api/*', HIDDEN_FROM_OPENAPI, handleNotFound);
};
