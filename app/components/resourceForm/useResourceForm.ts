import {useEffect, useState} from 'react';
import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {formatList} from '../../common/textFormat';
import type {ErrorResponse, ResourceChanges} from '../../services/api/apiTypes';
import {useDeviceServices} from '../../services/device/useDeviceServices';
import {formatFieldLabel} from './fieldFormat';
import {createFormSchema} from './formSchema';
import {listSections, type SectionName} from './formSections';
import {toFormValues} from './formValues';
import {
  findFieldInPath,
  listChangedFields,
  mergeChanges,
  type FieldName,
  type ResourceFields,
} from './resourceFields';
import {toggleItem} from './listUpdates';

type Options = {
  /** The current listing. Undefined for a new resource. */
  original?: ResourceFields;
  /** Pre-filled over `original`. */
  initialChanges?: ResourceChanges;
};

export type ResourceForm = ReturnType<typeof useResourceForm>;

function buildFormSetup({original, initialChanges = {}}: Options) {
  return {
    sections: listSections(!original),
    originalValues: original && toFormValues(original),
    defaultValues: toFormValues(mergeChanges(original ?? {}, initialChanges)),
    resolver: zodResolver(createFormSchema(original)),
  };
}

/** The state behind `ResourceFormSections`. It reads `options` once, so a refetched listing resets no input. */
export function useResourceForm(options: Options) {
  const {t} = useTranslation();
  const {announceMessage} = useDeviceServices();
  const [{sections, originalValues, ...formOptions}] = useState(() =>
    buildFormSetup(options),
  );
  const {
    clearErrors,
    control,
    formState,
    getValues,
    handleSubmit,
    resetDefaultValues,
    setError,
    setFocus,
  } = useForm({
    ...formOptions,
    shouldFocusError: false,
  });
  const [expandedSections, setExpandedSections] = useState(() => {
    const changedFields = listChangedFields(options.initialChanges ?? {});
    return findSections(changedFields.length > 0 ? changedFields : ['name']);
  });
  const [focusRequest, setFocusRequest] = useState<{fieldName: FieldName}>();

  // A field in a collapsed section can take the focus only after the render that expands it.
  useEffect(() => {
    if (focusRequest) {
      setFocus(focusRequest.fieldName);
    }
  }, [focusRequest, setFocus]);

  function findSections(fieldNames: readonly FieldName[]): SectionName[] {
    return sections
      .filter(section =>
        section.fieldNames.some(name => fieldNames.includes(name)),
      )
      .map(section => section.name);
  }

  function revealErrors(hasError: (name: FieldName) => boolean) {
    const fieldNames = sections
      .flatMap(section => section.fieldNames)
      .filter(hasError);
    setExpandedSections(names => [
      ...new Set([...names, ...findSections(fieldNames)]),
    ]);
    setFocusRequest({fieldName: fieldNames[0]});
    const labels = fieldNames.map(name => formatFieldLabel(t, name));
    announceMessage(
      t('resourceForm.checkFields', {fields: formatList(t, labels)}),
    );
  }

  /** Calls `onValid` with the changed fields, or reveals the first error. */
  function submitChanges(onValid: (changes: ResourceChanges) => unknown) {
    return handleSubmit(onValid, errors =>
      revealErrors(name => name in errors),
    )();
  }

  /** Returns false when no item of `fieldErrors` names a field of this form. */
  function showServerErrors(
    fieldErrors: ErrorResponse['fieldErrors'] = [],
  ): boolean {
    const invalidFields = new Set<FieldName>();
    for (const {path, code} of fieldErrors) {
      const name = findFieldInPath(path);
      if (name) {
        setError(name, {type: 'server', message: code});
        invalidFields.add(name);
      }
    }
    if (invalidFields.size > 0) {
      revealErrors(name => invalidFields.has(name));
    }
    return invalidFields.size > 0;
  }

  return {
    control,
    originalValues,
    sections,
    expandedSections,
    isDirty: formState.isDirty,
    isSubmitting: formState.isSubmitting,
    toggleSection: (name: SectionName) =>
      setExpandedSections(names => toggleItem(names, name)),
    /** Makes `isDirty` false until the next edit. */
    markAsSaved: () => resetDefaultValues(getValues()),
    clearErrors,
    submitChanges,
    showServerErrors,
  };
}
