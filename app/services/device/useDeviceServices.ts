import {createContext} from 'react';
import {useRequiredContext} from '../../common/useRequiredContext';
import type {DeviceServices} from './deviceServices';

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export function useDeviceServices(): DeviceServices {
  return useRequiredContext(DeviceServicesContext, 'DeviceServicesContext');
}
