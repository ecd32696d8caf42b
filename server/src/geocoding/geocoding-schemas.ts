import {z} from 'zod';
import {latitudeSchema, longitudeSchema} from '../resources/field-schemas.js';
import {boundsSchema} from '../resources/search-schemas.js';

const MAX_QUERY_LENGTH = 200;

const queryTextSchema = z.string().max(MAX_QUERY_LENGTH).trim();

export const geocodeQuerySchema = z.object({
  q: queryTextSchema
    .min(1)
    .describe('A US street address, city, state or ZIP code'),
});

export const completionsQuerySchema = z.object({
  q: queryTextSchema.describe('The text typed so far'),
});

export const localitiesQuerySchema = z.object({
  bbox: boundsSchema.describe(
    'west,south,east,north, of any size; west greater than east crosses the antimeridian',
  ),
});

export const geocodeResultSchema = z
  .object({
    lat: latitudeSchema,
    lng: longitudeSchema,
    label: z.string().describe('Such as "Dayton, OH 45402"'),
    precision: z.enum(['address', 'zip', 'city', 'state']),
  })
  .meta({id: 'GeocodeResult'});

export const localitySchema = z
  .object({
    name: z.string(),
    lat: latitudeSchema,
    lng: longitudeSchema,
    population: z.int().min(0).describe('0 when unknown'),
  })
  .meta({id: 'Locality'});

export type GeocodeResult = z.infer<typeof geocodeResultSchema>;
