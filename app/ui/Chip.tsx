import {View} from 'react-native';
import {radii, shadows, spacing, TOUCH_TARGET_SIZE} from '../styles/tokens';
import {createStylesHook} from '../styles/useTheme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

type Props = {
  label: string;
  accessibilityLabel?: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  /** `button` is for a chip that opens a picker. */
  role?: 'checkbox' | 'radio' | 'button';
  /** Draws a shadow in place of the outline, for use over the map. */
  isFloating?: boolean;
};

export function Chip({
  label,
  accessibilityLabel = label,
  isSelected,
  onPress,
  icon,
  role = 'checkbox',
  isFloating,
}: Props) {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'text';
  const isToggle = role !== 'button';
  const leadingIcon = isSelected && isToggle ? 'checkmark' : icon;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isToggle ? isSelected : undefined}
      onPress={() => onPress()}
      style={styles.target}>
      <View
        style={[
          styles.pill,
          isFloating && styles.floating,
          isSelected && styles.selected,
        ]}>
        {leadingIcon && <Icon name={leadingIcon} size={17} color={color} />}
        <AppText
          variant="detail"
          weight="semiBold"
          color={color}
          style={styles.label}>
          {label}
        </AppText>
        {!isToggle && <Icon name="chevron-down" size={14} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  target: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  pill: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  floating: {borderColor: colors.surface, boxShadow: shadows.floating},
  selected: {borderColor: colors.accent, backgroundColor: colors.accentSurface},
  label: {flexShrink: 1},
}));
