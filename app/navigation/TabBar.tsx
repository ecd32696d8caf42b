import {View} from 'react-native';
import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useIsWideLayout} from '../styles/useIsWideLayout';
import {createStylesHook} from '../styles/useTheme';
import {TabButton} from './TabButton';
import {TABS} from './tabs';

/** A wide layout has its tabs in the `TopBar`. */
export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const styles = useStyles();
  if (useIsWideLayout()) {
    return null;
  }
  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {TABS.map((tab, index) => (
        <TabButton
          key={tab.name}
          tab={tab}
          layout="stacked"
          isActive={index === state.index}
          onPress={() => navigation.navigate(tab.name)}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
