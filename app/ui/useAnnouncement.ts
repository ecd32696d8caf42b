import {useEffect} from 'react';
import {useDeviceServices} from '../services/device/useDeviceServices';

/** Speaks `message` through the screen reader each time it changes. */
export function useAnnouncement(message: string | undefined): void {
  const {announceMessage} = useDeviceServices();
  useEffect(() => {
    if (message) {
      announceMessage(message);
    }
  }, [announceMessage, message]);
}
