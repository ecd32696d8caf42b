import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {Keyboard, type TextInput} from 'react-native';
import isEqual from 'fast-deep-equal';
import type {Resource} from '../../../common/resource';
import type {
  EditSuggestion,
  SendFailure,
  SuggestionContent,
} from '../../../common/suggestion';
import {useAppDispatch} from '../../../redux/hooks';
import {submitSuggestion} from '../../../redux/suggestionsSending';
import type {ResourceChanges} from '../../../services/api/apiTypes';
import {useDeviceServices} from '../../../services/device/useDeviceServices';
import {generateUuid} from '../../../services/generateUuid';
import {FIELD_LIMITS} from '../../resourceForm/fieldRules';
import {useResourceForm} from '../../resourceForm/useResourceForm';
import type {NoticeName} from '../notices';
import {useEditingLock} from '../useEditingLock';

export type SuggestionFormOptions = {
  /** Undefined for a new resource. */
  resource?: Resource;
  draft?: EditSuggestion;
};

export function useSuggestionForm({resource, draft}: SuggestionFormOptions) {
  const dispatch = useAppDispatch();
  const services = useDeviceServices();
  const [original] = useState(resource);
  const [localId] = useState(() => draft?.localId ?? generateUuid(services));
  const resourceForm = useResourceForm({
    original,
    initialChanges: draft?.changes,
  });
  const [flags, setFlags] = useState(draft?.flags ?? []);
  const [note, setNote] = useState(draft?.note ?? '');
  const [savedInput, setSavedInput] = useState({flags, note});
  const [noticeName, setNoticeName] = useState<NoticeName>();
  const [isComplete, setIsComplete] = useState(false);
  const noteRef = useRef<TextInput>(null);
  useEditingLock(localId);

  function showFailure(failure: SendFailure) {
    const isShownByFields =
      failure.reason === 'invalid' &&
      resourceForm.showServerErrors(failure.fieldErrors);
    setNoticeName(isShownByFields ? undefined : failure.reason);
  }

  const showStoredErrors = useEffectEvent(() => {
    if (draft?.failure?.reason === 'invalid') {
      showFailure(draft.failure);
    }
  });
  useEffect(() => showStoredErrors(), []);

  async function sendContent(content: SuggestionContent) {
    Keyboard.dismiss();
    const failure = (
      await dispatch(submitSuggestion({localId, original, ...content}))
    )?.failure;
    if (failure?.reason !== 'storage') {
      resourceForm.markAsSaved();
      setSavedInput({flags, note});
    }
    if (failure) {
      showFailure(failure);
    } else {
      setIsComplete(true);
    }
  }

  async function handleValidChanges(changes: ResourceChanges) {
    const trimmedNote = note.trim() || undefined;
    if (note.length > FIELD_LIMITS.note) {
      noteRef.current?.focus();
    } else if (
      Object.keys(changes).length === 0 &&
      flags.length === 0 &&
      !trimmedNote
    ) {
      setNoticeName('empty');
    } else {
      await sendContent({changes, flags, note: trimmedNote});
    }
  }

  function dismissNotice() {
    setNoticeName(undefined);
  }

  function submitForm() {
    dismissNotice();
    resourceForm.submitChanges(handleValidChanges);
  }

  return {
    localId,
    resourceForm,
    flags,
    setFlags,
    note,
    setNote,
    noteRef,
    noticeName,
    dismissNotice,
    /** True once the suggestion is sent or queued. */
    isComplete,
    hasUnsavedInput:
      !isComplete &&
      !resourceForm.isSubmitting &&
      (resourceForm.isDirty || !isEqual({flags, note}, savedInput)),
    submitForm,
  };
}
