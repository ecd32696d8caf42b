import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {ApiError} from '../http/api-error.js';
import {errorResponseSchema} from '../http/error-schemas.js';
import {openTileArchive} from './tile-archive.js';

const TILE_CONTENT_TYPE = 'application/vnd.mapbox-vector-tile';
/** The deepest zoom level that PMTiles can address. */
const MAX_ZOOM = 26;

const basemapSchema = z
  .discriminatedUnion('isAvailable', [
    z.object({isAvailable: z.literal(false)}),
    z.object({
      isAvailable: z.literal(true),
      bounds: z
        .tuple([z.number(), z.number(), z.number(), z.number()])
        .describe('west, south, east, north'),
      minZoom: z.number(),
      maxZoom: z.number(),
    }),
  ])
  .meta({id: 'Basemap'});

const tileIndexSchema = z.coerce.number().int().min(0);
const tileParamsSchema = z
  .object({
    z: tileIndexSchema.max(MAX_ZOOM),
    x: tileIndexSchema,
    y: tileIndexSchema,
  })
  .refine(
    tile => Math.max(tile.x, tile.y) < 2 ** tile.z,
    'x and y must be less than 2^z',
  );

export const basemapRoutes: FastifyPluginAsyncZod<{
  basemapPath?: string;
}> = async (app, {basemapPath}) => {
  const archive = basemapPath ? await openTileArchive(basemapPath) : undefined;
  app.addHook('onClose', async () => archive?.close());

  app.get(
    '/basemap',
    {
      schema: {
        operationId: 'getBasemap',
        summary: 'Whether the server has a tile archive, and what it covers',
        response: {200: basemapSchema, default: errorResponseSchema},
      },
    },
    (): z.infer<typeof basemapSchema> => {
      if (!archive) {
        return {isAvailable: false};
      }
      const {minLon, minLat, maxLon, maxLat, minZoom, maxZoom} = archive.header;
      return {
        isAvailable: true,
        bounds: [minLon, minLat, maxLon, maxLat],
        minZoom,
        maxZoom,
      };
    },
  );

  app.get(
    '/basemap/:z/:x/:y.mvt',
    {
      logLevel: 'error',
      // A gzipped tile is sent as stored, or inflated for a client without gzip.
      compress: {
        encodings: ['gzip'],
        customTypes: type => type === TILE_CONTENT_TYPE,
        inflateIfDeflated: true,
        threshold: 0,
      },
      schema: {
        operationId: 'getTile',
        summary: 'One vector tile',
        params: tileParamsSchema,
        response: {
          200: {content: {[TILE_CONTENT_TYPE]: {schema: z.instanceof(Buffer)}}},
          204: z.undefined().describe('The archive has no such tile'),
          default: errorResponseSchema,
        },
      },
    },
    async ({params}, reply) => {
      if (!archive) {
        throw new ApiError(404, 'not_found', 'The server has no tile archive');
      }
      const tile = await archive.readTile(params.z, params.x, params.y);
      reply.header('cache-control', 'private, max-age=86400');
      return tile
        ? reply.type(TILE_CONTENT_TYPE).send(tile)
        : reply.code(204).send();
    },
  );
};
