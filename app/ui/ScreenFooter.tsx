import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../styles/tokens';
import {createStylesHook} from '../styles/useTheme';

/** A bar of buttons below a screen's scrolling content, clear of the home indicator. */
export function ScreenFooter({children}: PropsWithChildren) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, {paddingBottom: insets.bottom + spacing.md}]}>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
