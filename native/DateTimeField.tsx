import {useState} from 'react';
import {Keyboard, Platform} from 'react-native';
import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerChangeEvent,
} from '@react-native-community/datetimepicker';
import {useTranslation} from 'react-i18next';
import {radii, spacing, TOUCH_TARGET_SIZE} from '../app/styles/tokens';
import {createStylesHook} from '../app/styles/useTheme';
import {AppText} from '../app/ui/AppText';
import {BottomSheet} from '../app/ui/BottomSheet';
import {Button} from '../app/ui/Button';
import {Touchable} from '../app/ui/Touchable';

type Props = {
  mode: 'date' | 'time';
  value: Date;
  valueText: string;
  onChange: (value: Date) => void;
  accessibilityLabel: string;
  hasError?: boolean;
};

/** Opens the system dialog on Android, and a sheet with the system spinner on iOS. */
export function DateTimeField({
  mode,
  value,
  valueText,
  onChange,
  accessibilityLabel,
  hasError,
}: Props) {
  const {t, i18n} = useTranslation();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const pickerProps = {
    mode,
    value,
    onValueChange: (_event: DateTimePickerChangeEvent, date: Date) =>
      onChange(date),
  };

  function openPicker() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({...pickerProps, is24Hour: false});
    } else {
      setIsSheetOpen(true);
    }
  }

  function closeSheet() {
    setIsSheetOpen(false);
  }

  return (
    <>
      <Touchable
        aria-label={accessibilityLabel}
        aria-valuetext={valueText}
        onPress={openPicker}
        style={[styles.field, hasError && styles.invalid]}>
        <AppText>{valueText}</AppText>
      </Touchable>
      {isSheetOpen && (
        <BottomSheet title={accessibilityLabel} onClose={closeSheet}>
          <DateTimePicker
            {...pickerProps}
            display="spinner"
            locale={`${i18n.language}-US`}
            style={styles.picker}
          />
          <Button label={t('common.done')} onPress={closeSheet} />
        </BottomSheet>
      )}
    </>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  field: {
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  invalid: {borderWidth: 2, borderColor: colors.danger},
  picker: {alignSelf: 'center'},
}));
