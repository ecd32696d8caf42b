import {useMemo, type ReactNode} from 'react';
import {View} from 'react-native';
import {
  getFocusedRouteNameFromRoute,
  type StackNavigationState,
} from '@react-navigation/native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {MapPane} from '../components/map/MapPane';
import {useDeviceServices} from '../services/device/useDeviceServices';
import {useIsWideLayout} from '../styles/useIsWideLayout';
import {createStylesHook} from '../styles/useTheme';
import type {StackParamList} from './routes';
import {TopBar} from './TopBar';

type Props = {state: StackNavigationState<StackParamList>; children: ReactNode};

/** A link opens its screen over the Map tab, also when the screen belongs to More. */
function getActiveTabName({routes}: Props['state']): string {
  if (routes.some(({path}) => path?.startsWith('/more/'))) {
    return 'More';
  }
  return getFocusedRouteNameFromRoute(routes[0]) ?? 'Map';
}

/**
 * In a wide window, every screen appears in a panel beside one persistent map.
 * `children` keeps its position in the tree, so resizing or rotating loses no state.
 */
export function WindowLayout({state, children}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWideLayout = useIsWideLayout();
  const {MapView} = useDeviceServices();
  const hasMapPane = isWideLayout && MapView !== null;
  const {params} = state.routes[state.index];
  // This layout absorbs the side insets, and the top bar absorbs the top one.
  const contentInsets = useMemo(
    () => ({
      top: isWideLayout ? 0 : insets.top,
      bottom: insets.bottom,
      left: 0,
      right: 0,
    }),
    [insets, isWideLayout],
  );

  return (
    <View
      style={[
        styles.window,
        {paddingLeft: insets.left, paddingRight: insets.right},
      ]}>
      {isWideLayout && <TopBar activeTabName={getActiveTabName(state)} />}
      <SafeAreaInsetsContext value={contentInsets}>
        <View role="main" style={styles.content}>
          <View style={hasMapPane ? styles.sidePanel : styles.singlePanel}>
            {children}
          </View>
          {hasMapPane && (
            <MapPane
              focusedResourceId={
                params && 'resourceId' in params ? params.resourceId : undefined
              }
            />
          )}
        </View>
      </SafeAreaInsetsContext>
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  window: {flex: 1, backgroundColor: colors.background},
  content: {flex: 1, flexDirection: 'row', justifyContent: 'center'},
  singlePanel: {flex: 1, maxWidth: 744},
  sidePanel: {
    width: '48%',
    maxWidth: 440,
    overflow: 'hidden',
    borderRightWidth: 1,
    borderRightColor: colors.divider,
  },
}));
