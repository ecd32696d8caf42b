import type {StyleProp, ViewStyle} from 'react-native';
import type {ColorName} from '../styles/themes';
import {radii, shadows, TOUCH_TARGET_SIZE} from '../styles/tokens';
import {createStylesHook} from '../styles/useTheme';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

type Props = {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorName;
  iconSize?: number;
  /** Draws a raised disc, for use over the map. */
  isFloating?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color,
  iconSize = 24,
  isFloating,
  style,
}: Props) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.button, isFloating && styles.floating, style]}>
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  floating: {backgroundColor: colors.surface, boxShadow: shadows.floating},
}));
