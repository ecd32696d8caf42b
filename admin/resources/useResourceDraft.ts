import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import type {Resource} from '../../app/common/resource';
import {
  parseUsPhone,
  STATE_CODES,
  ZIP_PATTERN,
} from '../../app/components/resourceForm/fieldRules';
import {useResourceForm} from '../../app/components/resourceForm/useResourceForm';
import type {ResourceEdit} from '../api/adminTypes';
import {usePinDraft} from '../pin/usePinDraft';

/** The resource form together with its pin. `current` is undefined for a new resource. */
export function useResourceDraft(
  current: Resource | undefined,
  initialEdit: ResourceEdit = {},
) {
  const form = useResourceForm({
    original: current,
    initialChanges: initialEdit.changes,
  });
  const [isChecked, setIsChecked] = useState(initialEdit.isChecked ?? false);
  const {control} = form;
  const resourceType = useWatch({control, name: 'type'}) ?? 'other';
  const [name, line1, city, state, zip, phone] = useWatch({
    control,
    name: ['name', 'line1', 'city', 'state', 'zip', 'phone'],
  }).map(text => text.trim());
  const address = {line1, city, state: state.toUpperCase(), zip};
  const pinDraft = usePinDraft({
    current,
    addressChanges: address,
    proposedPin: initialEdit.pin,
  });
  const {pin, isMoved, hasNewAddress} = pinDraft;
  const isIdentified =
    name !== '' && STATE_CODES.includes(address.state) && ZIP_PATTERN.test(zip);

  /** Calls `onValid` with the whole edit, or reveals the first error. */
  function submitEdit(onValid: (edit: ResourceEdit) => void) {
    return form.submitChanges(changes => {
      if (pinDraft.validatePin()) {
        onValid({
          changes,
          pin: isMoved || hasNewAddress ? pin : undefined,
          isChecked,
        });
      }
    });
  }

  return {
    form,
    pinDraft,
    resourceType,
    isChecked,
    setIsChecked,
    isDirty: form.isDirty || isMoved || initialEdit.changes !== undefined,
    /** Defined once a new resource has enough fields to look for duplicates. */
    newSite:
      !current && isIdentified && pin
        ? {
            name,
            type: resourceType,
            address,
            phone: parseUsPhone(phone),
            ...pin,
          }
        : undefined,
    submitEdit,
  };
}
