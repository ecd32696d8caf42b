import isEqual from 'fast-deep-equal';
import type {DateRange, Resource, ResourceType} from '../../common/resource';
import {formatPhone} from '../../common/resourceFormat';
import type {ResourceChanges} from '../../services/api/apiTypes';
import {parseUsPhone} from './fieldRules';
import {
  toHoursInterval,
  toIntervalValues,
  type IntervalValues,
} from './intervalValues';
import {
  FIELD_NAMES,
  type FieldName,
  type ResourceFields,
} from './resourceFields';

export type TextFieldName =
  | 'name'
  | 'line1'
  | 'city'
  | 'state'
  | 'zip'
  | 'hoursNote'
  | 'phone'
  | 'email'
  | 'website'
  | 'eligibility';

export type FormValues = Record<TextFieldName, string> & {
  type: ResourceType | null;
  hours: IntervalValues[];
  season: DateRange | null;
  closures: DateRange[];
  services: string[];
  languages: string[];
  audience: NonNullable<Resource['audience']> | null;
};

export function toFormValues(fields: ResourceFields): FormValues {
  return {
    name: fields.name ?? '',
    type: fields.type ?? null,
    line1: fields.address?.line1 ?? '',
    city: fields.address?.city ?? '',
    state: fields.address?.state ?? '',
    zip: fields.address?.zip ?? '',
    hours: (fields.hours ?? []).map(toIntervalValues),
    hoursNote: fields.hoursNote ?? '',
    season: fields.season ?? null,
    closures: fields.closures ?? [],
    phone: formatPhone(fields.phone ?? ''),
    email: fields.email ?? '',
    website: fields.website ?? '',
    services: fields.services ?? [],
    languages: fields.languages ?? [],
    audience: fields.audience ?? null,
    eligibility: fields.eligibility ?? '',
  };
}

/** Gives text the spelling that the server stores. Invalid text stays invalid. */
function normalizeValue(name: FieldName, value: unknown): unknown {
  if (typeof value !== 'string') {
    return value;
  }
  const text = value.trim();
  if (name === 'phone') {
    return parseUsPhone(text) ?? text;
  }
  return name === 'state' ? text.toUpperCase() : text;
}

function containsAll(
  list: readonly unknown[],
  items: readonly unknown[],
): boolean {
  return items.every(item => list.some(candidate => isEqual(candidate, item)));
}

/** Another spelling of a text, or another order of a list, is not a change. */
export function isValueChanged(
  name: FieldName,
  value: unknown,
  originalValue: unknown,
): boolean {
  if (Array.isArray(value) && Array.isArray(originalValue)) {
    return (
      !containsAll(value, originalValue) || !containsAll(originalValue, value)
    );
  }
  return !isEqual(
    normalizeValue(name, value),
    normalizeValue(name, originalValue),
  );
}

/** The normalized value of each field that differs from `originalValues`. */
export function pickChangedValues(
  values: FormValues,
  originalValues: FormValues,
): unknown {
  return Object.fromEntries(
    FIELD_NAMES.filter(name =>
      isValueChanged(name, values[name], originalValues[name]),
    ).map(name => [name, normalizeValue(name, values[name])]),
  );
}

export function toResourceChanges(
  changedValues: Partial<FormValues>,
): ResourceChanges {
  const {line1, city, state, zip, ...values} = changedValues;
  const address = omitUndefined({line1, city, state, zip});
  return omitUndefined({
    ...values,
    type: values.type ?? undefined,
    address: Object.keys(address).length > 0 ? address : undefined,
    hours: values.hours && removeDuplicates(values.hours.map(toHoursInterval)),
    hoursNote: convertEmptyToNull(values.hoursNote),
    closures: convertEmptyToNull(values.closures),
    phone: convertEmptyToNull(values.phone),
    email: convertEmptyToNull(values.email),
    website: convertEmptyToNull(values.website),
    eligibility: convertEmptyToNull(values.eligibility),
  });
}

function convertEmptyToNull<Value extends {length: number}>(
  value: Value | undefined,
) {
  return value?.length === 0 ? null : value;
}

function removeDuplicates<Item>(items: Item[]): Item[] {
  return items.filter(
    (item, index) => !containsAll(items.slice(0, index), [item]),
  );
}

function omitUndefined<Values extends object>(values: Values): Partial<Values> {
  const result: Partial<Values> = {};
  for (const key in values) {
    if (values[key] !== undefined) {
      result[key] = values[key];
    }
  }
  return result;
}
