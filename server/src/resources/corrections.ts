import type {ResourceFieldName, ResourceFields} from './resource-schemas.js';

const VERIFICATION_FIELDS: ResourceFieldName[] = ['lastVerified', 'isVerified'];

/** Fields that would contradict each other if they had different authors. */
const LINKED_FIELDS: ResourceFieldName[][] = [
  ['address', 'lat', 'lng'],
  ['hours', 'hoursNote'],
  VERIFICATION_FIELDS,
];

/** The corrected fields after a moderator has changed `changedFields`. */
export function addCorrections(
  correctedFields: ResourceFieldName[],
  changedFields: ResourceFieldName[],
): ResourceFieldName[] {
  const addedFields = changedFields.flatMap(
    name => LINKED_FIELDS.find(group => group.includes(name)) ?? name,
  );
  return [...new Set([...correctedFields, ...addedFields])];
}

/**
 * Returns `imported` with the `current` value of each corrected field. A
 * moderator's check lasts only until the source gives a later date.
 */
export function keepCorrections(
  imported: ResourceFields,
  current: ResourceFields,
  correctedFields: ResourceFieldName[],
): ResourceFields {
  const isImportNewer = imported.lastVerified > current.lastVerified;
  const keptEntries = correctedFields
    .filter(name => !(isImportNewer && VERIFICATION_FIELDS.includes(name)))
    .map(name => [name, current[name]] as const);
  return {...imported, ...Object.fromEntries(keptEntries)};
}
