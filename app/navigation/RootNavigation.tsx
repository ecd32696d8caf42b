import {useMemo} from 'react';
import {StatusBar} from 'react-native';
import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {joinParts} from '../common/textFormat';
import {useDeviceServices} from '../services/device/useDeviceServices';
import {useTheme} from '../styles/useTheme';
import {linkingConfig} from './routes';
import {StackNavigator} from './StackNavigator';

export function RootNavigation() {
  const {t} = useTranslation();
  const {isDark, colors} = useTheme();
  const {linkPrefixes, hideSplashScreen} = useDeviceServices();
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

  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={linking}
      documentTitle={{
        formatter: options => joinParts([options?.title, t('common.appName')]),
      }}
      onReady={hideSplashScreen}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <StackNavigator />
    </NavigationContainer>
  );
}
