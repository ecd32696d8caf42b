import {StyleSheet} from 'react-native';
import type {ColorName} from '../styles/themes';
import {spacing, TOUCH_TARGET_SIZE} from '../styles/tokens';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

type Props = {
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
  icon?: IconName;
  color?: ColorName;
};

export function TextButton({
  label,
  accessibilityLabel = label,
  onPress,
  icon,
  color = 'accent',
}: Props) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.button}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText
        variant="detail"
        weight="bold"
        color={color}
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
  },
  label: {flexShrink: 1},
});
