import {QueryClientProvider} from '@tanstack/react-query';
import {ErrorBoundary} from 'react-error-boundary';
import {HotkeysProvider} from 'react-hotkeys-hook';
import {I18nextProvider} from 'react-i18next';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {createI18n} from '../app/i18n/createI18n';
import {CurrentTimeProvider} from '../app/providers/CurrentTimeProvider';
import type {DeviceServices} from '../app/services/device/deviceServices';
import {DeviceServicesContext} from '../app/services/device/useDeviceServices';
import {ThemeProvider} from '../app/styles/ThemeProvider';
import {ToastHost} from '../app/ui/ToastHost';
import {queryClient} from './api/queryClient';
import {BackOfficeNavigation} from './navigation/BackOfficeNavigation';
import {SessionGate} from './session/SessionGate';
import {ErrorState} from './ui/ErrorState';
import {SHORTCUT_SCOPE} from './ui/useShortcut';

type Props = {services: DeviceServices};

const i18n = createI18n('en');

const unexpectedErrorState = (
  <ErrorState
    title="Something went wrong"
    message="Everything that you saved is safe."
    onRetry={() => window.location.reload()}
  />
);

export function BackOffice({services}: Props) {
  return (
    <DeviceServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <I18nextProvider i18n={i18n}>
          <ThemeProvider>
            <SafeAreaProvider>
              <ErrorBoundary fallback={unexpectedErrorState}>
                <CurrentTimeProvider>
                  <HotkeysProvider initiallyActiveScopes={[SHORTCUT_SCOPE]}>
                    <SessionGate>
                      <BackOfficeNavigation />
                    </SessionGate>
                  </HotkeysProvider>
                </CurrentTimeProvider>
              </ErrorBoundary>
              <ToastHost />
            </SafeAreaProvider>
          </ThemeProvider>
        </I18nextProvider>
      </QueryClientProvider>
    </DeviceServicesContext>
  );
}
