import type {Ref} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

type Props = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
};

/** A `Pressable` with the app's pressed and disabled feedback. */
export function Touchable({
  role = 'button',
  style,
  disabled,
  ...pressableProps
}: Props) {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      disabled={disabled}
      style={({pressed}) => [
        style,
        pressed && feedbackStyles.pressed,
        disabled && feedbackStyles.disabled,
      ]}
    />
  );
}

export const feedbackStyles = StyleSheet.create({
  pressed: {opacity: 0.7},
  disabled: {opacity: 0.5},
});
