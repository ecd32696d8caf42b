import {useEffect} from 'react';
import {View} from 'react-native';
import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {useDeviceServices} from '../services/device/useDeviceServices';
import {createStylesHook} from '../styles/useTheme';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {ScrollContent} from './ScrollContent';

export function UnexpectedErrorScreen({resetErrorBoundary}: FallbackProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {hideSplashScreen, reloadApp} = useDeviceServices();

  // An error during start-up would otherwise stay behind the splash screen.
  useEffect(() => {
    hideSplashScreen?.();
  }, [hideSplashScreen]);

  return (
    <View style={styles.screen}>
      <ScrollContent isCentered>
        <EmptyState
          tone="danger"
          icon="alert-circle-outline"
          title={t('common.unexpectedError.title')}
          message={t('common.unexpectedError.message')}>
          <Button
            label={t('common.retry')}
            onPress={reloadApp ?? resetErrorBoundary}
          />
        </EmptyState>
      </ScrollContent>
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
}));
