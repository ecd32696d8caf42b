import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing, TOUCH_TARGET_SIZE} from '../styles/tokens';
import {createStylesHook} from '../styles/useTheme';
import {AppText} from './AppText';

type Props = {title: string; action?: ReactNode; children: ReactNode};

/** The frame of a tab's screen: a large title, an optional action and the content. */
export function TabScreen({title, action, children}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, {paddingTop: insets.top + spacing.sm}]}>
      <View style={styles.header}>
        <AppText role="heading" variant="display" maxFontSizeMultiplier={1.5}>
          {title}
        </AppText>
        {action}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.lg,
  },
}));
