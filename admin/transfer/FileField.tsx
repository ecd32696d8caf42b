import {useRef, type ChangeEvent} from 'react';
import {View} from 'react-native';
import {useController} from 'react-hook-form';
import {radii, spacing} from '../../app/styles/tokens';
import {createStylesHook} from '../../app/styles/useTheme';
import {AppText} from '../../app/ui/AppText';
import {FieldError} from '../../app/ui/FieldError';
import {Icon} from '../../app/ui/Icon';
import {Touchable} from '../../app/ui/Touchable';
import {MAX_UPLOAD_MB, type UploadFormState} from './useUploadForm';

type Props = {control: UploadFormState['control']};

const EXTENSIONS = '.csv,.tsv,.txt,.xlsx,.json,.geojson,.zip';

export function FileField({control}: Props) {
  const styles = useStyles();
  const inputRef = useRef<HTMLInputElement>(null);
  const {field, fieldState} = useController({control, name: 'file'});
  const errorMessage = fieldState.error?.message;

  function handleChange({target}: ChangeEvent<HTMLInputElement>) {
    field.onChange(target.files?.[0]);
    // Otherwise choosing the same file again, after correcting it, reports no change.
    target.value = '';
  }

  return (
    <View style={styles.field}>
      <input
        ref={inputRef}
        type="file"
        accept={EXTENSIONS}
        hidden
        onChange={handleChange}
      />
      <Touchable
        ref={field.ref}
        onPress={() => inputRef.current?.click()}
        style={styles.picker}>
        <Icon
          name={field.value ? 'document-text-outline' : 'cloud-upload-outline'}
          size={28}
          color="accent"
        />
        <AppText weight="bold" color="accent" isCentered>
          {field.value?.name ?? 'Choose a file'}
        </AppText>
        <AppText variant="detail" color="textSecondary" isCentered>
          {`CSV, Excel, JSON, GeoJSON or zipped HSDS, up to ${MAX_UPLOAD_MB} MB`}
        </AppText>
      </Touchable>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  field: {gap: spacing.xs},
  picker: {
    alignItems: 'center',
    padding: spacing.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
  },
}));
