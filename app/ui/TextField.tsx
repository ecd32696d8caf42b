import type {Ref} from 'react';
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import {radii, spacing, TOUCH_TARGET_SIZE, typography} from '../styles/tokens';
import {createStylesHook, useTheme} from '../styles/useTheme';
import {AppText} from './AppText';
import {FieldError} from './FieldError';
import {FieldLabel} from './FieldLabel';

type Props = Omit<TextInputProps, 'style'> & {
  label: string;
  errorMessage?: string;
  hint?: string;
  isChanged?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  errorMessage,
  hint,
  isChanged,
  style,
  ...inputProps
}: Props) {
  const styles = useStyles();
  const {colors} = useTheme();
  const hasError = Boolean(errorMessage);
  return (
    <View style={[styles.field, style]}>
      <FieldLabel label={label} isChanged={isChanged} />
      <TextInput
        aria-label={label}
        aria-invalid={hasError}
        accessibilityHint={errorMessage ?? hint}
        placeholderTextColor={colors.textSecondary}
        {...inputProps}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isChanged && styles.changed,
          hasError && styles.invalid,
        ]}
      />
      {errorMessage ? <FieldError message={errorMessage} /> : null}
      {hint ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  field: {gap: spacing.xs},
  // No lineHeight: iOS misaligns a single-line input that has one.
  input: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  multiline: {minHeight: 96, paddingVertical: spacing.md, verticalAlign: 'top'},
  changed: {borderColor: colors.accent, backgroundColor: colors.accentSurface},
  invalid: {
    borderWidth: 2,
    borderColor: colors.danger,
    backgroundColor: colors.surface,
  },
}));
