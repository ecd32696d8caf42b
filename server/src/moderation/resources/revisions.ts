import type {resourceRevisions} from '../../database/schema/resources.js';
import {
  isSameJson,
  listChangedFields,
} from '../../resources/resource-fields.js';
import type {
  ResourceFieldName,
  ResourceFields,
} from '../../resources/resource-schemas.js';
import type {Revision} from './resource-edit-schemas.js';

/** Reverting only part of these would leave the pin at another address. */
const LOCATION_FIELDS: ResourceFieldName[] = ['address', 'lat', 'lng'];

/** A revision can be reverted while that would overwrite no later change. */
export function describeRevision(
  row: typeof resourceRevisions.$inferSelect,
  current: ResourceFields,
): Revision {
  const changedFields = row.before
    ? listChangedFields(row.before, row.after)
    : [];
  const canRevert =
    row.before !== null &&
    changedFields
      .flatMap(name =>
        LOCATION_FIELDS.includes(name) ? LOCATION_FIELDS : name,
      )
      .every(name => isSameJson(current[name], row.after[name]));
  return {...row, changedFields, canRevert};
}

/** `current`, with the earlier value of each field that the revision changed. */
export function revertFields(
  {before, changedFields}: Revision,
  current: ResourceFields,
): ResourceFields {
  const earlierEntries = changedFields.map(
    name => [name, before?.[name]] as const,
  );
  return {...current, ...Object.fromEntries(earlierEntries)};
}
