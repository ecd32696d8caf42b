import {useEffect} from 'react';
import {AppState} from 'react-native';
import {
  focusManager,
  onlineManager,
  type QueryClient,
} from '@tanstack/react-query';
import type {NetworkService} from '../services/device/deviceServices';

/** Makes queries pause while offline, and repeat on reconnection and on return to the foreground. */
export function useQueryLifecycle(
  queryClient: QueryClient,
  network: NetworkService,
): void {
  useEffect(
    () => network.subscribe(isOnline => onlineManager.setOnline(isOnline)),
    [network],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', status =>
      focusManager.setFocused(status === 'active'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => () => queryClient.clear(), [queryClient]);
}
