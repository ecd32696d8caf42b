import {createContext, useContext} from 'react';
import {useIsFocused} from '@react-navigation/native';
import {useHotkeys} from 'react-hotkeys-hook';

/** Leaving this scope turns the shortcuts off, which WCAG requires of single-key shortcuts. */
export const SHORTCUT_SCOPE = 'shortcuts';

/** The one shortcut that also works inside a text field. */
export const SUBMIT_KEY = 'Ctrl+Enter';

/** While a dialog is open, only the shortcuts inside it work. */
export const IsInDialogContext = createContext(false);

function isDialogOpen(): boolean {
  return document.querySelector('[aria-modal=true]') !== null;
}

/** Calls `onPress` for `key`, a character or `SUBMIT_KEY`, while the screen is visible. */
export function useShortcut(
  key: string,
  onPress: () => void,
  isEnabled = true,
): void {
  const isScreenFocused = useIsFocused();
  const isInDialog = useContext(IsInDialogContext);

  function handleKey(event: KeyboardEvent) {
    // Enter would also press the focused control.
    event.stopPropagation();
    onPress();
  }

  useHotkeys(key, handleKey, {
    enabled: isEnabled && isScreenFocused,
    scopes: SHORTCUT_SCOPE,
    useKey: true,
    preventDefault: true,
    enableOnFormTags: key === SUBMIT_KEY || ['radio'],
    // react-native-web's TextInput stops key events from bubbling.
    eventListenerOptions: {capture: true},
    // A held key must not decide a run of suggestions.
    ignoreEventWhen: ({repeat}) => repeat || isDialogOpen() !== isInDialog,
  });
}
