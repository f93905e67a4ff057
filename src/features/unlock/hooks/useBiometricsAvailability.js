import { useQuery } from '@tanstack/react-query';

import { useDeviceServices } from '../../../device/DeviceServicesContext';

/** Undefined until known. It is read again in the foreground, after a visit to the phone's settings. */
export function useBiometricsAvailability() {
  const { biometrics } = useDeviceServices();
  return useQuery({
    queryKey: ['biometricsAvailability'],
    queryFn: () => biometrics.getAvailability(),
    staleTime: 0,
  }).data;
}
