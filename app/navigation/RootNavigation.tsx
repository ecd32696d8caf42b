import {useMemo} from 'react';
import {StatusBar} from 'react-native';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {joinParts} from '../common/textFormat';
import {useDeviceServices} from '../services/device/useDeviceServices';
import {useTheme} from '../styles/useTheme';
import {linkingConfig} from './routes';
import {StackNavigator} from './StackNavigator';

export function RootNavigation() {
  const {t} = useTranslation();
  const {isDark, colors} = useTheme();
  const {linkPrefixes, hideSplashScreen, focusScreen} = useDeviceServices();
  const navigationRef = useNavigationContainerRef();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {...DefaultTheme.colors, background: colors.background},
    }),
    [colors, isDark],
  );
  const linking = useMemo(
    () => ({
      enabled: linkPrefixes.length > 0,
      prefixes: linkPrefixes,
      config: linkingConfig,
    }),
    [linkPrefixes],
  );

  function focusCurrentScreen() {
    const route = navigationRef.getCurrentRoute();
    if (route) {
      focusScreen?.(route.key);
    }
  }

  function handleReady() {
    hideSplashScreen?.();
    focusCurrentScreen();
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      linking={linking}
      documentTitle={{
        formatter: options => joinParts([options?.title, t('common.appName')]),
      }}
      onReady={handleReady}
      onStateChange={focusCurrentScreen}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <StackNavigator />
    </NavigationContainer>
  );
}
