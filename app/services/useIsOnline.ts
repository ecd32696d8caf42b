import {useSyncExternalStore} from 'react';
import {onlineManager} from '@tanstack/react-query';

/** Whether the device has a connection. The server may still be unreachable. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () =>
    onlineManager.isOnline(),
  );
}
