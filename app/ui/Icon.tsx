import type {StyleProp, TextStyle} from 'react-native';
import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import type {ColorName} from '../styles/themes';
import {useTheme} from '../styles/useTheme';

/** Write each name as a whole string literal: the website's font subset is built from the literals in the source. */
export type IconName = IoniconsIconName;

type Props = {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
};

/** Decorative. The surrounding control carries the accessible name. */
export function Icon({name, size = 20, color = 'text', style}: Props) {
  const {colors} = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
}
