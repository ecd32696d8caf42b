import type {TFunction} from 'i18next';
import {formatDate} from '../../app/common/dateFormat';
import {isOneOf} from '../../app/common/isOneOf';
import {
  formatFieldLabel,
  formatFieldLines,
} from '../../app/components/resourceForm/fieldFormat';
import {FIELD_NAMES} from '../../app/components/resourceForm/resourceFields';
import type {StoredFields} from '../api/adminTypes';
import {formatCoordinates} from '../pin/coordinateText';

/** The resource form's fields, and those that only the back office shows. */
export const ROW_NAMES = [
  'status',
  ...FIELD_NAMES,
  'pin',
  'lastVerified',
  'source',
] as const;

export type RowName = (typeof ROW_NAMES)[number];

const LABELS = {
  status: 'Status',
  pin: 'Pin',
  lastVerified: 'Last check',
  source: 'Source',
};

export function formatRowLabel(t: TFunction, name: RowName): string {
  return isOneOf(FIELD_NAMES, name) ? formatFieldLabel(t, name) : LABELS[name];
}

export function formatVerification(
  t: TFunction,
  {lastVerified, isVerified}: StoredFields,
): string {
  return `${isVerified ? 'Checked' : 'Updated'} ${formatDate(t, lastVerified, 'monthDayYear')}`;
}

export function formatRowLines(
  t: TFunction,
  name: RowName,
  fields: StoredFields,
): string[] {
  switch (name) {
    case 'status':
      return [fields.status === 'active' ? 'Listed' : 'Closed'];
    case 'pin':
      return [formatCoordinates(fields)];
    case 'lastVerified':
      return [formatVerification(t, fields)];
    case 'source':
      return Object.values(fields.source ?? {});
    default:
      return formatFieldLines(t, name, fields);
  }
}
