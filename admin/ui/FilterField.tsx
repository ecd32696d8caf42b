import {useRef, type ComponentProps} from 'react';
import {StyleSheet, View, type TextInput} from 'react-native';
import {spacing} from '../../app/styles/tokens';
import {TextField} from '../../app/ui/TextField';
import {Shortcut} from './Shortcut';

/** The text field above a list. The slash key moves the focus to it. */
export function FilterField(props: ComponentProps<typeof TextField>) {
  const inputRef = useRef<TextInput>(null);
  return (
    <View>
      <TextField
        {...props}
        ref={inputRef}
        autoCorrect={false}
        blurOnSubmit={false}
      />
      <Shortcut
        shortcutKey="/"
        onPress={() => inputRef.current?.focus()}
        style={styles.key}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  key: {
    position: 'absolute',
    top: 36,
    right: spacing.md,
    pointerEvents: 'none',
  },
});
