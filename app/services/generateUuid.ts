import uuid from 'react-native-uuid';
import type {DeviceServices} from './device/deviceServices';

/** Passes secure bytes in, because the library's own generator is `Math.random`. */
export function generateUuid({
  getRandomBytes,
}: Pick<DeviceServices, 'getRandomBytes'>): string {
  return uuid.v4({random: Array.from(getRandomBytes(16))});
}
