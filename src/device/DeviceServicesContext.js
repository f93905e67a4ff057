import { createContext, useContext } from 'react';

export const DeviceServicesContext = createContext(null);

/** Returns the services that the entry point passed to App. */
export function useDeviceServices() {
  return useContext(DeviceServicesContext);
}
