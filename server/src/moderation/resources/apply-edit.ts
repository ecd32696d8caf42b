import {z} from 'zod';
import {createValidationError, parseInput} from '../../http/validation.js';
import {getLocalTime} from '../../resources/calendar.js';
import {isSameJson} from '../../resources/resource-fields.js';
import {
  resourceFieldsSchema,
  type ResourceFields,
} from '../../resources/resource-schemas.js';
import {findTimeZone} from '../../resources/time-zones.js';
import type {ResourceEdit} from './resource-edit-schemas.js';

/** The wrapper gives field errors the path that they have in the request. */
const editResultSchema = z.object({
  changes: resourceFieldsSchema.omit({lastVerified: true}),
});

const NEW_RESOURCE_DEFAULTS: Partial<ResourceFields> = {
  address: {line1: '', city: '', state: '', zip: ''},
  hours: [],
  languages: [],
  services: [],
  status: 'active',
};

/** The fields of a resource after `edit`. Without `current`, it builds a new resource. */
export function applyEdit(
  {changes = {}, pin, isChecked = false}: ResourceEdit,
  time: Date,
  current = NEW_RESOURCE_DEFAULTS,
): ResourceFields {
  const address = {...current.address, ...changes.address};
  const needsPin =
    current.lat === undefined || !isSameJson(address, current.address);
  if (needsPin && !pin) {
    const message =
      'Required with a new address, because directions use the coordinates';
    throw createValidationError([{path: 'pin', code: 'required', message}]);
  }
  const entries = Object.entries({
    ...current,
    ...changes,
    ...pin,
    address,
  }).filter(([, value]) => value !== null);
  const {changes: fields} = parseInput(editResultSchema, {
    changes: Object.fromEntries(entries),
  });
  const {today} = getLocalTime(
    time,
    findTimeZone(fields, fields.address.state),
  );
  return isChecked
    ? {...fields, lastVerified: today.date, isVerified: true}
    : {...fields, lastVerified: current.lastVerified ?? today.date};
}
