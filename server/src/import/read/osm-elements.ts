import type {SkipReason} from '../import-summary.js';
import {toCells, type RowRecord} from './source-record.js';

type Tags = Partial<Record<string, string>>;

/** Tag values for free food, in words that the type column accepts. */
const TYPES = new Map([
  ['food_bank', 'food bank'],
  ['food_pantry', 'food pantry'],
  ['soup_kitchen', 'soup kitchen'],
  ['food_sharing', 'community fridge'],
]);
const PRIVATE_ACCESS_PATTERN = /^(private|no|customers|members|permit)$/;
const PUBLIC_ACCESS_PATTERN = /^(yes|public|permissive|unknown)$/;

export function hasOsmTags(properties: Record<string, unknown>): boolean {
  return 'social_facility' in properties || TYPES.has(`${properties.amenity}`);
}

function listTypes({amenity, social_facility}: Tags): string[] {
  return `${amenity};${social_facility}`
    .split(';')
    .flatMap(value => TYPES.get(value.trim()) ?? []);
}

function findSkipReason(tags: Tags): SkipReason | undefined {
  if (listTypes(tags).length === 0) {
    return {
      code: 'not_food',
      message: 'No tag marks a food bank, a soup kitchen or food sharing',
    };
  }
  const isRetired = [tags.disused, tags.abandoned].includes('yes');
  if (isRetired || /^(closed|off)$/.test(tags.opening_hours ?? '')) {
    return {code: 'closed', message: 'Tagged as disused or closed'};
  }
  return PRIVATE_ACCESS_PATTERN.test(tags.access ?? '')
    ? {code: 'not_public', message: `Tagged access=${tags.access}`}
    : undefined;
}

function describeEligibility(tags: Tags): string {
  const groups = [
    tags['social_facility:for']
      ?.replace(/^(community|everyone|all)$/, '')
      .replaceAll('_', ' ')
      .replace(/; */g, ', '),
    tags.access?.replace(PUBLIC_ACCESS_PATTERN, ''),
    tags.min_age && `ages ${tags.min_age} and older`,
    tags.max_age && `ages ${tags.max_age} and under`,
  ].filter(Boolean);
  return groups.length > 0 ? `For: ${groups.join(', ')}` : '';
}

function formatStreetAddress(tags: Tags): string | undefined {
  return tags['addr:street']
    ? `${tags['addr:housenumber'] ?? ''} ${tags['addr:street']}`
    : tags['addr:full'];
}

/** A date tag may give only a year, or a year and a month. */
function completeDate(date: string | undefined): string | undefined {
  return date && date + '0000-01-01'.slice(date.length);
}

/** `properties` are an element's tags, with its `id` and `timestamp`. */
export function convertOsmElement(
  properties: Record<string, unknown>,
  coordinates: string,
  rowNumber: number,
): RowRecord {
  const tags: Tags = Object.fromEntries(
    Object.entries(properties)
      .filter(([, value]) => value !== null && value !== undefined)
      .map(([key, value]) => [key.replace(/^@/, ''), String(value)]),
  );
  const checkDates = [
    tags.check_date,
    tags['check_date:opening_hours'],
    tags['survey:date'],
  ];
  const cells = toCells({
    id: tags.id,
    name: tags.name ?? tags['name:en'] ?? tags.brand,
    organization: tags.operator,
    type: listTypes(tags).join(', '),
    address: formatStreetAddress(tags),
    address2: tags['addr:unit'],
    city: tags['addr:city'],
    state: tags['addr:state'],
    zip: tags['addr:postcode'],
    coordinates,
    phone: tags.phone ?? tags['contact:phone'],
    email: tags.email ?? tags['contact:email'],
    website: tags.website ?? tags['contact:website'] ?? tags.url,
    hours: tags['opening_hours:food_bank'] ?? tags.opening_hours,
    seasonal: tags.seasonal,
    eligibility: describeEligibility(tags),
    fee: tags.fee,
    description: tags.description,
    notes: tags.note,
    startDate: completeDate(tags.opening_date),
    endDate: completeDate(tags.end_date),
    verifiedDate: completeDate(checkDates.filter(Boolean).sort().at(-1)),
    updatedDate: tags.timestamp,
  });
  return {kind: 'row', rowNumber, cells, skipReason: findSkipReason(tags)};
}
