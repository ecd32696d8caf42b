import {StyleSheet, Text, type TextProps} from 'react-native';
import type {ColorName} from '../styles/themes';
import {fontFamilies, typography} from '../styles/tokens';
import {useTheme} from '../styles/useTheme';

type Props = TextProps & {
  variant?: keyof typeof typography;
  weight?: keyof typeof fontFamilies;
  color?: ColorName;
  isCentered?: boolean;
};

export function AppText({
  variant = 'body',
  weight,
  color = 'text',
  isCentered,
  style,
  ...textProps
}: Props) {
  const {colors} = useTheme();
  return (
    <Text
      {...textProps}
      style={[
        styles[variant],
        weight && {fontFamily: fontFamilies[weight]},
        isCentered && styles.centered,
        {color: colors[color]},
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  centered: {textAlign: 'center'},
});
