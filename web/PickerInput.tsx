import {useState, type ChangeEvent, type CSSProperties} from 'react';
import type {TimeInputProps} from '../app/services/device/deviceServices';
import {
  radii,
  spacing,
  TOUCH_TARGET_SIZE,
  typography,
} from '../app/styles/tokens';
import {useTheme} from '../app/styles/useTheme';

type Props = TimeInputProps & {type: 'date' | 'time'};

export function WebTimeInput(props: TimeInputProps) {
  return <PickerInput {...props} type="time" />;
}

export function WebDateInput(props: TimeInputProps) {
  return <PickerInput {...props} type="date" />;
}

function PickerInput({
  type,
  value,
  onChange,
  accessibilityLabel,
  hasError,
}: Props) {
  const {colors} = useTheme();
  // The element's value is empty while one of its parts is deleted. The form keeps the last complete value.
  const [isIncomplete, setIsIncomplete] = useState(false);

  function handleChange({target}: ChangeEvent<HTMLInputElement>) {
    setIsIncomplete(target.value === '');
    if (target.value) {
      onChange(target.value);
    }
  }

  const style = {
    ...baseStyle,
    border: hasError
      ? `2px solid ${colors.danger}`
      : `1px solid ${colors.inputBorder}`,
    background: colors.surface,
    color: colors.text,
  };
  return (
    <input
      type={type}
      // Without a maximum, the year accepts six digits.
      max={type === 'date' ? '9999-12-31' : undefined}
      aria-label={accessibilityLabel}
      aria-invalid={hasError}
      value={isIncomplete ? '' : value}
      onChange={handleChange}
      onBlur={() => setIsIncomplete(false)}
      style={style}
    />
  );
}

const baseStyle: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: TOUCH_TARGET_SIZE,
  paddingInline: spacing.sm,
  borderRadius: radii.input,
  fontFamily: typography.body.fontFamily,
  fontSize: typography.body.fontSize,
};
