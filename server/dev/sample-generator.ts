import {faker} from '@faker-js/faker/locale/en';
import type {ZipCode} from '../src/geocoding/zip-codes.js';
import type {ResourceFields} from '../src/resources/resource-schemas.js';
import {buildSamplePrograms, formatRelativeDate} from './sample-programs.js';

export const SAMPLE_SOURCE_NAME = 'Sample data';

const SOURCES = [
  {name: SAMPLE_SOURCE_NAME},
  {
    name: `${SAMPLE_SOURCE_NAME} (regional food bank)`,
    url: 'https://example.org/food-bank',
  },
];
const NAME_PREFIXES =
  `Eastside, Westside, Northside, Southside, Riverbend, Hillcrest,
  Parkview, Maple Street, Oak Grove, Cedar Hill, St. Anne's, St. Brendan's,
  Good Neighbor, New Hope, Open Door, Harvest, Cornerstone, La Esperanza,
  Buen Vecino, Unity, Sunrise, Old Town, Fairview, Common Ground, Bridgeway,
  Willow Park, Five Points, Lincoln Heights, Full Basket`.split(/,\s+/);
const STREETS =
  `Oak St, Main St, Maple Ave, Park Ave, 2nd St, 5th St, Church St,
  Washington Blvd, Lincoln Ave, Market St, Walnut St, Highland Dr`.split(
    /,\s+/,
  );
const LANGUAGE_LISTS = [
  [],
  [],
  ['en'],
  ['en', 'es'],
  ['en', 'es'],
  ['en', 'es', 'vi'],
  ['en', 'zh'],
  ['en', 'ar'],
];
/** Any valid area code will do: 555-0100 to 555-0199 are reserved for fiction. */
const PHONE_PREFIX = '+193755501';
const MAX_OFFSET_DEGREES = 0.009;

function buildContact(name: string): Partial<ResourceFields> {
  const slug = name.toLowerCase().replace(/[^a-z]/g, '');
  const {helpers, string} = faker;
  return {
    phone: helpers.maybe(() => PHONE_PREFIX + string.numeric(2), {
      probability: 0.9,
    }),
    email: helpers.maybe(() => `${slug}@example.org`),
    website: helpers.maybe(() => `https://example.org/${slug}`),
  };
}

export function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(5));
}

function addRandomOffset(degrees: number): number {
  const offset = faker.number.float({
    min: -MAX_OFFSET_DEGREES,
    max: MAX_OFFSET_DEGREES,
  });
  return roundDegrees(degrees + offset);
}

/**
 * Returns a function that gives a fictional resource in one of `zipCodes`. The
 * sequence is the same on every run, and cycles through the sample programs.
 */
export function createSampleGenerator(today: Date) {
  const programs = buildSamplePrograms(today);
  const {helpers, number, datatype} = faker;
  let index = -1;
  faker.seed(1);

  return (zipCodes: ZipCode[]): ResourceFields => {
    index += 1;
    const {city, state, zip, lat, lng} = helpers.arrayElement(zipCodes);
    const {name: programName, ...program} = programs[index % programs.length];
    const name = `${NAME_PREFIXES[index % NAME_PREFIXES.length]} ${programName}`;
    const line1 = `${number.int({min: 10, max: 2400})} ${helpers.arrayElement(STREETS)}`;
    const maxAgeDays = datatype.boolean(0.25) ? 800 : 120;
    return {
      name,
      address: {line1, city, state, zip},
      lat: addRandomOffset(lat),
      lng: addRandomOffset(lng),
      ...buildContact(name),
      languages: helpers.arrayElement(LANGUAGE_LISTS),
      lastVerified: formatRelativeDate(
        today,
        -number.int({min: 1, max: maxAgeDays}),
      ),
      isVerified: datatype.boolean(0.6),
      status: 'active',
      source: helpers.arrayElement(SOURCES),
      ...program,
    };
  };
}
