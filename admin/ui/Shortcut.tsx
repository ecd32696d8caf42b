import {useHotkeysContext} from 'react-hotkeys-hook';
import type {StyleProp, TextStyle} from 'react-native';
import {capitalizeText} from '../../app/common/textFormat';
import {spacing} from '../../app/styles/tokens';
import {createStylesHook} from '../../app/styles/useTheme';
import {AppText} from '../../app/ui/AppText';
import {SHORTCUT_SCOPE, useShortcut} from './useShortcut';

type Props = {
  shortcutKey: string;
  onPress: () => void;
  isEnabled?: boolean;
  style?: StyleProp<TextStyle>;
};

/** Binds a key and shows it, so that no shortcut is hidden. */
export function Shortcut({shortcutKey, onPress, isEnabled, style}: Props) {
  const styles = useStyles();
  const {activeScopes} = useHotkeysContext();
  useShortcut(shortcutKey, onPress, isEnabled);
  return (
    activeScopes.includes(SHORTCUT_SCOPE) && (
      <AppText
        variant="caption"
        weight="bold"
        color="textSecondary"
        isCentered
        style={[styles.key, style]}>
        {capitalizeText(shortcutKey)}
      </AppText>
    )
  );
}

const useStyles = createStylesHook(({colors}) => ({
  key: {
    minWidth: 22,
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderWidth: 1,
    borderBottomWidth: 2,
    borderColor: colors.outline,
    borderRadius: 6,
    backgroundColor: colors.surface,
  },
}));
