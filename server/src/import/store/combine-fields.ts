import {FIELD_LIMITS} from '../../resources/field-schemas.js';
import type {ResourceFields} from '../../resources/resource-schemas.js';
import {truncateText} from '../normalize/text.js';

function listDistinct(lists: string[][], maxCount: number): string[] {
  return [...new Set(lists.flat())].slice(0, maxCount);
}

/** Licences require credit for every source that a resource draws on. */
function combineSources(rows: ResourceFields[]): ResourceFields['source'] {
  const sources = rows.flatMap(({source}) => source ?? []);
  const names = new Set(sources.flatMap(({name}) => name.split('; ')));
  const name = truncateText([...names].join('; '), FIELD_LIMITS.sourceName);
  return sources.length > 0 ? {...sources[0], name} : undefined;
}

/**
 * Combines what several rows say about one site. The latest row that has a
 * field wins, and the earlier of `rows` on a tie. The schedule comes whole from
 * one row, with that row's date, so that old hours never look recently checked.
 */
export function combineFields(rows: ResourceFields[]): ResourceFields {
  const latestFirst = rows.toSorted((first, second) =>
    second.lastVerified.localeCompare(first.lastVerified),
  );
  const [latest] = latestFirst;
  const findRow = (hasField: (row: ResourceFields) => unknown) =>
    latestFirst.find(hasField) ?? latest;
  const {hours, hoursNote, season, closures, lastVerified, isVerified} =
    findRow(row => row.hours.length > 0 || row.hoursNote || row.season);
  const {eligibility, audience} = findRow(
    row => row.eligibility ?? row.audience,
  );
  return {
    ...latest,
    type: findRow(row => row.type !== 'other').type,
    address: findRow(({address}) => address.line1 && address.city).address,
    phone: findRow(row => row.phone).phone,
    email: findRow(row => row.email).email,
    website: findRow(row => row.website).website,
    hours,
    hoursNote,
    season,
    closures,
    languages: listDistinct(
      rows.map(row => row.languages),
      FIELD_LIMITS.languageCount,
    ),
    services: listDistinct(
      rows.map(row => row.services),
      FIELD_LIMITS.serviceCount,
    ),
    eligibility,
    audience,
    lastVerified,
    isVerified,
    source: combineSources(latestFirst),
  };
}
