import {useState, type ReactNode} from 'react';
import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {ErrorBoundary} from 'react-error-boundary';
import {I18nextProvider} from 'react-i18next';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as ReduxProvider} from 'react-redux';
import {createI18n} from '../i18n/createI18n';
import {getDeviceLanguage} from '../redux/settingsSlice';
import {createAppStore} from '../redux/store';
import {createApiClient} from '../services/api/apiClient';
import {ApiClientContext} from '../services/api/useApiClient';
import type {DeviceServices} from '../services/device/deviceServices';
import {DeviceServicesContext} from '../services/device/useDeviceServices';
import {createRecordWriter} from '../services/storage/recordWriter';
import {ThemeProvider} from '../styles/ThemeProvider';
import {ToastHost} from '../ui/ToastHost';
import {UnexpectedErrorScreen} from '../ui/UnexpectedErrorScreen';
import {CurrentTimeProvider} from './CurrentTimeProvider';
import {PersistenceGate} from './PersistenceGate';
import {useQueryLifecycle} from './useQueryLifecycle';

type Props = {services: DeviceServices; children: ReactNode};

function createDependencies(services: DeviceServices) {
  const api = createApiClient(services.api);
  return {
    api,
    store: createAppStore({
      api,
      services,
      recordWriter: createRecordWriter(services.storage),
    }),
    i18n: createI18n(getDeviceLanguage(services)),
    // A retry would delay the offline banner past the request timeout.
    queryClient: new QueryClient({defaultOptions: {queries: {retry: false}}}),
  };
}

export function RootProvider({services, children}: Props) {
  const [{api, store, i18n, queryClient}] = useState(() =>
    createDependencies(services),
  );
  useQueryLifecycle(queryClient, services.network);

  return (
    <DeviceServicesContext value={services}>
      <ApiClientContext value={api}>
        <ReduxProvider store={store}>
          <QueryClientProvider client={queryClient}>
            <I18nextProvider i18n={i18n}>
              <ThemeProvider>
                <SafeAreaProvider>
                  <ErrorBoundary FallbackComponent={UnexpectedErrorScreen}>
                    <CurrentTimeProvider>
                      <PersistenceGate>{children}</PersistenceGate>
                    </CurrentTimeProvider>
                  </ErrorBoundary>
                  <ToastHost />
                </SafeAreaProvider>
              </ThemeProvider>
            </I18nextProvider>
          </QueryClientProvider>
        </ReduxProvider>
      </ApiClientContext>
    </DeviceServicesContext>
  );
}
