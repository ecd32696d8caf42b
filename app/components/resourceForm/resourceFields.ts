import type {ResourceChanges} from '../../services/api/apiTypes';

/** The editable fields. Each address part is a field of its own. */
export const FIELD_NAMES = [
  'name',
  'type',
  'line1',
  'city',
  'state',
  'zip',
  'hours',
  'hoursNote',
  'season',
  'closures',
  'phone',
  'email',
  'website',
  'services',
  'languages',
  'audience',
  'eligibility',
] as const;

export type FieldName = (typeof FIELD_NAMES)[number];

/** Field values in the API's shape. A `Resource` is assignable to it. */
export type ResourceFields = ResourceChanges;

export function flattenFields({address, ...otherFields}: ResourceFields) {
  return {...otherFields, ...address};
}

export function listChangedFields(changes: ResourceChanges): FieldName[] {
  const values = flattenFields(changes);
  return FIELD_NAMES.filter(name => values[name] !== undefined);
}

/** A cleared field is null in the result. */
export function mergeChanges(
  original: ResourceFields,
  changes: ResourceChanges,
): ResourceFields {
  return {
    ...original,
    ...changes,
    address: {...original.address, ...changes.address},
  };
}

/** The field that a server error path names: `changes.hours.2.close` gives `hours`. */
export function findFieldInPath(path: string): FieldName | undefined {
  const segments = path.split('.');
  return FIELD_NAMES.find(name => segments.includes(name));
}
