import {radii, spacing} from '../../styles/tokens';
import {createStylesHook} from '../../styles/useTheme';
import {AppText} from '../../ui/AppText';
import {Icon, type IconName} from '../../ui/Icon';
import {Touchable} from '../../ui/Touchable';

type Props = {
  icon: IconName;
  label: string;
  accessibilityLabel?: string;
  isPrimary?: boolean;
  onPress: () => void;
};

export function ActionTile({
  icon,
  label,
  accessibilityLabel = label,
  isPrimary,
  onPress,
}: Props) {
  const styles = useStyles();
  const color = isPrimary ? 'onAccent' : 'accent';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.tile, isPrimary && styles.primary]}>
      <Icon name={icon} size={22} color={color} />
      <AppText variant="caption" weight="semiBold" color={color} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  // Four tiles fit on a line at 320 pt. With large text, the line wraps.
  tile: {
    flexGrow: 1,
    minWidth: '17%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
    borderRadius: radii.button,
    backgroundColor: colors.accentSurface,
  },
  primary: {backgroundColor: colors.accent},
}));
