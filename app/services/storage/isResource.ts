import type {Resource} from '../../common/resource';
import {resourceTypeIcons} from '../../styles/tokens';
import {isObject} from './recordFormat';

/** Checks the fields that every screen reads. It runs at start-up, where zod is not loaded. */
export function isResource(value: unknown): value is Resource {
  return (
    isObject(value) &&
    [
      value.id,
      value.name,
      value.timeZone,
      value.lastVerified,
      value.status,
    ].every(isString) &&
    [value.lat, value.lng].every(Number.isFinite) &&
    [value.languages, value.services, value.categories].every(
      list => Array.isArray(list) && list.every(isString),
    ) &&
    isString(value.type) &&
    value.type in resourceTypeIcons &&
    isObject(value.address) &&
    Array.isArray(value.hours) &&
    value.hours.every(isHoursInterval)
  );
}

function isHoursInterval(value: unknown): boolean {
  return (
    isObject(value) &&
    Number.isInteger(value.day) &&
    isString(value.open) &&
    isString(value.close)
  );
}

function isString(value: unknown): value is string {
  return typeof value === 'string';
}
