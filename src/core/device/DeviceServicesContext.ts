import { createContext, useContext } from 'react';
import type { DeviceServices } from './types';

const DeviceServicesContext = createContext<DeviceServices | null>(null);

export const DeviceServicesProvider = DeviceServicesContext.Provider;

export function useDeviceServices(): DeviceServices {
  const services = useContext(DeviceServicesContext);
  if (services === null) {
    throw new Error('useDeviceServices was called outside DeviceServicesProvider');
  }
  return services;
}
