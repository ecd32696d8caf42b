import type {TFunction} from 'i18next';
import type {Coordinates} from '../../app/common/coordinates';
import type {Resource} from '../../app/common/resource';
import {formatFieldLines} from '../../app/components/resourceForm/fieldFormat';
import {listChangedFields} from '../../app/components/resourceForm/resourceFields';
import type {ResourceChanges} from '../../app/services/api/apiTypes';
import type {ReviewSuggestion} from '../api/adminTypes';
import {formatCoordinates} from '../pin/coordinateText';
import {
  formatRowLabel,
  formatRowLines,
  type RowName,
} from '../resources/fieldRows';

/** One part of a suggestion, which the moderator accepts or leaves out. */
export type Proposal = {
  name: RowName;
  label: string;
  currentLines: string[];
  proposedLines: string[];
};

export function findProposedPin(
  changes: ResourceChanges,
  current: Resource | undefined,
): Coordinates | undefined {
  const {lat, lng} = {...current, ...changes};
  const isMoved = lat !== current?.lat || lng !== current?.lng;
  return isMoved && lat !== undefined && lng !== undefined
    ? {lat, lng}
    : undefined;
}

export function listProposals(
  t: TFunction,
  {changes, flags}: Pick<ReviewSuggestion, 'changes' | 'flags'>,
  current: Resource,
): Proposal[] {
  const linesByName = new Map<RowName, string[]>();
  if (flags.length > 0) {
    linesByName.set(
      'status',
      flags.map(flag => t(`suggestions.form.flags.${flag}`)),
    );
  }
  for (const name of listChangedFields(changes)) {
    linesByName.set(name, formatFieldLines(t, name, changes));
  }
  const pin = findProposedPin(changes, current);
  if (pin) {
    linesByName.set('pin', [formatCoordinates(pin)]);
  }
  return [...linesByName].map(([name, proposedLines]) => ({
    name,
    label: formatRowLabel(t, name),
    currentLines: formatRowLines(t, name, current),
    proposedLines,
  }));
}

function omitKeys<Value>(
  values: Record<string, Value>,
  keys: readonly string[],
) {
  return Object.fromEntries(
    Object.entries(values).filter(([key]) => !keys.includes(key)),
  );
}

/** `changes` without the excluded fields and address parts, and without the position, which is sent as the pin. */
export function selectChanges(
  {address = {}, ...fields}: ResourceChanges,
  excludedNames: readonly RowName[],
): ResourceChanges {
  return {
    ...omitKeys(fields, [...excludedNames, 'lat', 'lng']),
    address: omitKeys(address, excludedNames),
  };
}
