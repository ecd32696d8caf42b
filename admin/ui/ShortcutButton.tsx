import type {ComponentProps} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../app/styles/tokens';
import {useIsWideLayout} from '../../app/styles/useIsWideLayout';
import {Button} from '../../app/ui/Button';
import {layoutStyles} from './layoutStyles';
import {Shortcut} from './Shortcut';
import {SUBMIT_KEY} from './useShortcut';

type Props = ComponentProps<typeof Button> & {shortcutKey: string};

/** In a narrow window the key still works, but gives its room to the label. */
export function ShortcutButton({shortcutKey, style, ...buttonProps}: Props) {
  const isWideLayout = useIsWideLayout();
  const {onPress, isDisabled, isBusy} = buttonProps;
  return (
    <View style={[styles.container, !isWideLayout && layoutStyles.grow, style]}>
      <Button
        {...buttonProps}
        style={
          isWideLayout &&
          (shortcutKey === SUBMIT_KEY ? styles.submitButton : styles.button)
        }
      />
      <Shortcut
        shortcutKey={shortcutKey}
        onPress={onPress}
        isEnabled={!isDisabled && !isBusy}
        style={isWideLayout ? styles.key : styles.hiddenKey}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {justifyContent: 'center'},
  button: {paddingRight: 46},
  submitButton: {paddingRight: 100},
  key: {position: 'absolute', right: spacing.md, pointerEvents: 'none'},
  hiddenKey: {display: 'none'},
});
