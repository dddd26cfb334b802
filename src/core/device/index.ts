export { DeviceServicesProvider, useDeviceServices } from './DeviceServicesContext';
export type * from './types';
