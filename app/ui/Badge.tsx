import {StyleSheet, View} from 'react-native';
import {toneColors, type Tone} from '../styles/themes';
import {radii, spacing} from '../styles/tokens';
import {useTheme} from '../styles/useTheme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

type Props = {label: string; tone: Tone; icon?: IconName};

export function Badge({label, tone, icon}: Props) {
  const {colors} = useTheme();
  const {foreground, background} = toneColors[tone];
  return (
    <View style={[styles.badge, {backgroundColor: colors[background]}]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <AppText
        variant="caption"
        weight="semiBold"
        color={foreground}
        style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
  },
  label: {flexShrink: 1},
});
