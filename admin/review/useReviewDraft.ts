import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {toggleItem} from '../../app/components/resourceForm/listUpdates';
import type {ResourceChanges} from '../../app/services/api/apiTypes';
import type {Review} from '../api/adminTypes';
import {usePinDraft} from '../pin/usePinDraft';
import type {RowName} from '../resources/fieldRows';
import {findProposedPin, listProposals, selectChanges} from './proposals';

export type ReviewDraft = ReturnType<typeof useReviewDraft>;

/** What the moderator has chosen from a suggestion, and corrected in it, so far. */
export function useReviewDraft({suggestion, current}: Review) {
  const {t} = useTranslation();
  const [changes, setChanges] = useState(suggestion.changes);
  const [excludedNames, setExcludedNames] = useState<RowName[]>([]);
  const [isChecked, setIsChecked] = useState(false);

  const resource = current?.resource;
  const selectedChanges = selectChanges(changes, excludedNames);
  const proposedPin = excludedNames.includes('pin')
    ? undefined
    : findProposedPin(changes, resource);
  const pinDraft = usePinDraft({
    current: resource,
    addressChanges: selectedChanges.address,
    proposedPin,
  });
  const changesPin = pinDraft.hasNewAddress || proposedPin !== undefined;

  /** The form has no position field, so the proposed one stays. */
  function correctChanges(correctedChanges: ResourceChanges) {
    setChanges({...findProposedPin(changes, resource), ...correctedChanges});
  }

  return {
    changes,
    correctChanges,
    /** Empty for a new resource, which has nothing to compare with. */
    proposals: resource
      ? listProposals(t, {...suggestion, changes}, resource)
      : [],
    excludedNames,
    toggleProposal: (name: RowName) =>
      setExcludedNames(names => toggleItem(names, name)),
    setIsChecked,
    pinDraft: changesPin ? pinDraft : undefined,
    acceptance: {
      changes: selectedChanges,
      flags:
        resource && !excludedNames.includes('status') ? suggestion.flags : [],
      pin: changesPin ? pinDraft.pin : undefined,
      isChecked,
    },
  };
}
