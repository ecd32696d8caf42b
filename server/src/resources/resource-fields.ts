import {isDeepStrictEqual} from 'node:util';
import {findStateAt} from '../geocoding/state-locator.js';
import {deriveCategories} from './categories.js';
import {
  RESOURCE_FIELD_NAMES,
  type Resource,
  type ResourceFieldName,
  type ResourceFields,
} from './resource-schemas.js';
import {findTimeZone} from './time-zones.js';

/** Adds the derived fields. */
export function toResource(id: string, fields: ResourceFields): Resource {
  const state = fields.address.state || (findStateAt(fields) ?? '');
  return {
    id,
    ...fields,
    address: {...fields.address, state},
    timeZone: findTimeZone(fields, state),
    categories: deriveCategories(fields),
  };
}

export function toResourceFields(resource: Resource): ResourceFields {
  const {id, timeZone, categories, ...fields} = resource;
  return fields;
}

/** Compares as stored: key order and undefined properties do not count. */
export function isSameJson(first: unknown, second: unknown): boolean {
  const [firstJson, secondJson] = [first, second].map(value =>
    JSON.stringify(value ?? null),
  );
  return (
    firstJson === secondJson ||
    isDeepStrictEqual(JSON.parse(firstJson), JSON.parse(secondJson))
  );
}

export function listChangedFields(
  before: ResourceFields,
  after: ResourceFields,
): ResourceFieldName[] {
  return RESOURCE_FIELD_NAMES.filter(
    name => !isSameJson(before[name], after[name]),
  );
}
