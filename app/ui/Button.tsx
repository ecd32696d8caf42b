import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {toneColors} from '../styles/themes';
import {radii, spacing, TOUCH_TARGET_SIZE} from '../styles/tokens';
import {useTheme} from '../styles/useTheme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

const variantColors = {
  primary: {foreground: 'onAccent', background: 'accent'},
  secondary: toneColors.accent,
  neutral: {foreground: 'text', background: 'neutralSurface'},
  plain: {foreground: 'text', background: 'surface'},
  inverse: {foreground: 'surface', background: 'text'},
  danger: {foreground: 'onAccent', background: 'danger'},
} as const;

type Props = {
  label: string;
  /** Replaces `label` for screen readers. It must start with `label`, for voice control. */
  accessibilityLabel?: string;
  onPress: () => void;
  variant?: keyof typeof variantColors;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  icon,
  isBusy,
  isDisabled,
  style,
}: Props) {
  const {colors} = useTheme();
  const {foreground, background} = variantColors[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      // A busy button stays enabled, so that it keeps the keyboard focus.
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.button, {backgroundColor: colors[background]}, style]}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} color={foreground} />}
      <AppText weight="bold" color={foreground} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  label: {flexShrink: 1},
});
