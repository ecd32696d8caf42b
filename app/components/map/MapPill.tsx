import {ActivityIndicator, View} from 'react-native';
import {radii, shadows, spacing} from '../../styles/tokens';
import {createStylesHook, useTheme} from '../../styles/useTheme';
import {AppText} from '../../ui/AppText';
import {Icon, type IconName} from '../../ui/Icon';

type Props = {
  label: string;
  /** Without it, a spinner is shown. */
  icon?: IconName;
  color?: 'text' | 'accent';
};

export function MapPill({label, icon, color = 'text'}: Props) {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View style={styles.pill}>
      {icon ? (
        <Icon name={icon} size={17} color={color} />
      ) : (
        <ActivityIndicator aria-hidden color={colors.accent} />
      )}
      <AppText
        variant="detail"
        weight="semiBold"
        color={color}
        style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  pill: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 40,
    maxWidth: '100%',
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  label: {flexShrink: 1},
}));
