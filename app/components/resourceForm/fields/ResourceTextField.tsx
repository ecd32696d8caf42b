import {StyleSheet, type TextInputProps} from 'react-native';
import {useTranslation} from 'react-i18next';
import {TextField} from '../../../ui/TextField';
import type {TextFieldName} from '../formValues';
import {useResourceField} from '../useResourceField';

type Props = {name: TextFieldName};

const inputPropsByField: Record<
  TextFieldName,
  Omit<TextInputProps, 'style'>
> = {
  name: {autoCapitalize: 'words'},
  line1: {autoCapitalize: 'words', autoCorrect: false},
  city: {autoCapitalize: 'words', autoCorrect: false},
  state: {autoCapitalize: 'characters', autoCorrect: false},
  zip: {inputMode: 'numeric'},
  phone: {inputMode: 'tel'},
  email: {inputMode: 'email', autoCapitalize: 'none', autoCorrect: false},
  website: {inputMode: 'url', autoCapitalize: 'none', autoCorrect: false},
  hoursNote: {multiline: true},
  eligibility: {multiline: true},
};

export function ResourceTextField({name}: Props) {
  const {t} = useTranslation();
  const {value, setValue, fieldProps} = useResourceField(name);
  const placeholders: Partial<Record<TextFieldName, string>> = t(
    'resourceForm.placeholders',
    {returnObjects: true},
  );
  return (
    <TextField
      {...fieldProps}
      {...inputPropsByField[name]}
      // Autofill would offer the user's own address and phone number.
      autoComplete="off"
      placeholder={placeholders[name]}
      value={value}
      onChangeText={setValue}
      style={
        name === 'state' || name === 'zip' ? styles.halfRow : styles.fullRow
      }
    />
  );
}

const styles = StyleSheet.create({
  fullRow: {width: '100%'},
  halfRow: {flexGrow: 1, width: '40%'},
});
