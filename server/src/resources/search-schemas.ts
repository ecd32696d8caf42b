import {z} from 'zod';
import {
  dateSchema,
  languageSchema,
  latitudeSchema,
  longitudeSchema,
} from './field-schemas.js';
import {getLongerSideKm} from './geometry.js';
import {CATEGORIES, type Category} from './resource-schemas.js';

const MAX_BBOX_SIDE_KM = 600;
const MAX_PARAMETER_LENGTH = 200;

export interface SearchFilters {
  isOpenNow: boolean;
  openDates: string[];
  categories: Category[];
  languages: string[];
}

const parameterSchema = z.string().max(MAX_PARAMETER_LENGTH, {abort: true});

/** Unlike `Number`, refuses empty text and hexadecimal. */
const decimalSchema = parameterSchema
  .trim()
  .regex(/^-?(\d+(\.\d*)?|\.\d+)(e-?\d+)?$/, 'Expected a decimal number')
  .transform(Number);
const latitudeParameterSchema = decimalSchema.pipe(latitudeSchema);
const longitudeParameterSchema = decimalSchema.pipe(longitudeSchema);

const bboxValuesSchema = z.tuple([
  longitudeParameterSchema,
  latitudeParameterSchema,
  longitudeParameterSchema,
  latitudeParameterSchema,
]);

export const boundsSchema = parameterSchema.transform((text, context) => {
  const values = bboxValuesSchema.safeParse(text.split(','));
  if (!values.success) {
    context.addIssue('Expected west,south,east,north in degrees');
    return z.NEVER;
  }
  const [west, south, east, north] = values.data;
  if (south >= north) {
    context.addIssue(`south (${south}) must be less than north (${north})`);
  }
  return {west, south, east, north};
});

const bboxSchema = boundsSchema.refine(
  bounds => getLongerSideKm(bounds) <= MAX_BBOX_SIDE_KM,
  `A side must not exceed ${MAX_BBOX_SIDE_KM} km`,
);

const filtersSchema = parameterSchema.default('').transform((text, context) => {
  const filters: SearchFilters = {
    isOpenNow: false,
    openDates: [],
    categories: [],
    languages: [],
  };
  for (const filter of text.split(',').filter(Boolean)) {
    const value = filter.slice(filter.indexOf(':') + 1);
    const category = CATEGORIES.find(name => name === filter);
    if (category) {
      filters.categories.push(category);
    } else if (filter === 'open_now') {
      filters.isOpenNow = true;
    } else if (
      filter.startsWith('open_on:') &&
      dateSchema.safeParse(value).success
    ) {
      filters.openDates.push(value);
    } else if (
      filter.startsWith('language:') &&
      languageSchema.safeParse(value).success
    ) {
      filters.languages.push(value.trim());
    } else {
      context.addIssue(`Invalid filter "${filter}"`);
    }
  }
  return filters;
});

export const searchQuerySchema = z.object({
  bbox: bboxSchema.describe(
    `west,south,east,north, at most ${MAX_BBOX_SIDE_KM} km a side; west greater than east crosses the antimeridian`,
  ),
  lat: latitudeParameterSchema.describe('Latitude of the search center'),
  lng: longitudeParameterSchema.describe('Longitude of the search center'),
  filters: filtersSchema.describe(
    'Comma-separated: open_now, open_on:YYYY-MM-DD, meals, groceries, kids, language:TAG',
  ),
  referenceTime: z.iso
    .datetime({offset: true})
    .optional()
    .describe("The device's time; defaults to the server's"),
});
