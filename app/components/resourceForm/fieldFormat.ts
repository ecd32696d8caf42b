import type {TFunction} from 'i18next';
import {
  formatLanguage,
  formatPhone,
  formatService,
} from '../../common/resourceFormat';
import {
  formatDateRange,
  formatHoursLines,
} from '../../common/schedule/hoursFormat';
import {
  flattenFields,
  type FieldName,
  type ResourceFields,
} from './resourceFields';

export function formatFieldLabel(t: TFunction, name: FieldName): string {
  return t(`resourceForm.fields.${name}`);
}

/** A field's value as text, with one line per item of a list. An empty field has no lines. */
export function formatFieldLines(
  t: TFunction,
  name: FieldName,
  fields: ResourceFields,
): string[] {
  const values = flattenFields(fields);
  switch (name) {
    case 'type':
      return formatOptional(values.type, type => t(`vocabulary.types.${type}`));
    case 'audience':
      return formatOptional(values.audience, audience =>
        t(`vocabulary.audiences.${audience}`),
      );
    case 'phone':
      return formatOptional(values.phone, formatPhone);
    case 'season':
      return formatOptional(values.season, range => formatDateRange(t, range));
    case 'closures':
      return (values.closures ?? []).map(range => formatDateRange(t, range));
    case 'hours':
      return formatHoursLines(t, values.hours ?? []);
    case 'languages':
      return (values.languages ?? []).map(tag => formatLanguage(t, tag));
    case 'services':
      return (values.services ?? []).map(service => formatService(t, service));
    default:
      return formatOptional(values[name], String);
  }
}

function formatOptional<Value>(
  value: Value | null | undefined,
  formatValue: (value: Value) => string,
): string[] {
  return value ? [formatValue(value)] : [];
}
