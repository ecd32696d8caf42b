import {useState} from 'react';
import {Keyboard, Platform} from 'react-native';
import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerChangeEvent,
} from '@react-native-community/datetimepicker';
import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';
import {useTranslation} from 'react-i18next';
import {formatTime} from '../app/common/dateFormat';
import type {TimeInputProps} from '../app/services/device/deviceServices';
import {radii, spacing, TOUCH_TARGET_SIZE} from '../app/styles/tokens';
import {createStylesHook} from '../app/styles/useTheme';
import {AppText} from '../app/ui/AppText';
import {BottomSheet} from '../app/ui/BottomSheet';
import {Button} from '../app/ui/Button';
import {Touchable} from '../app/ui/Touchable';

/** The pickers edit a `Date`. This day has no daylight saving transition, so every time exists on it. */
const REFERENCE_DATE = '2025-01-15';

export function NativeTimeInput({
  value,
  onChange,
  accessibilityLabel,
  hasError,
}: TimeInputProps) {
  const {t, i18n} = useTranslation();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const timeLabel = formatTime(t, value);
  const pickerProps = {
    mode: 'time',
    value: parseISO(`${REFERENCE_DATE}T${value}`),
    onValueChange: (_event: DateTimePickerChangeEvent, date: Date) =>
      onChange(lightFormat(date, 'HH:mm')),
  } as const;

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
        aria-valuetext={timeLabel}
        onPress={openPicker}
        style={[styles.field, hasError && styles.invalid]}>
        <AppText>{timeLabel}</AppText>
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
