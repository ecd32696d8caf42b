import {createContext} from 'react';
import type {View} from 'react-native';
import type {TFunction} from 'i18next';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useRequiredContext} from '../../common/useRequiredContext';
import {formatFieldLabel} from './fieldFormat';
import {FIELD_LIMITS} from './fieldRules';
import {isValueChanged} from './formValues';
import type {FieldName} from './resourceFields';
import type {ResourceForm} from './useResourceForm';

export type FieldContextValue = {
  form: ResourceForm;
  /** Scrolls to an invalid field that has no text input. A browser does that itself, on focus. */
  scrollToField?: (field: View) => void;
};

export const FieldContext = createContext<FieldContextValue | null>(null);

function formatError(
  t: TFunction,
  name: FieldName,
  code: string,
  value: unknown,
): string {
  const limits: Partial<Record<FieldName, number>> = FIELD_LIMITS;
  const limit = limits[name];
  if (code === 'too_long' && limit) {
    return t(
      Array.isArray(value) ? 'resourceForm.tooMany' : 'resourceForm.tooLong',
      {limit},
    );
  }
  const messages: Partial<Record<string, string>> = t('resourceForm.errors', {
    returnObjects: true,
  });
  return messages[code] ?? t('resourceForm.errors.invalid');
}

export function useResourceField<Name extends FieldName>(name: Name) {
  const {t} = useTranslation();
  const {clearErrors, control, originalValues} = useRequiredContext(
    FieldContext,
    'FieldContext',
  ).form;
  const {field, fieldState} = useController({control, name});
  const errorCode = fieldState.error?.message;

  function setValue(value: typeof field.value) {
    if (fieldState.error?.type === 'server') {
      clearErrors(name);
    }
    field.onChange(value);
  }

  return {
    value: field.value,
    setValue,
    originalValue: originalValues?.[name],
    /** For a `TextField` or a `FieldGroup`. */
    fieldProps: {
      ref: field.ref,
      label: formatFieldLabel(t, name),
      isChanged:
        originalValues &&
        isValueChanged(name, field.value, originalValues[name]),
      errorMessage: errorCode && formatError(t, name, errorCode, field.value),
    },
  };
}
