import { useQuery } from '@tanstack/react-query';

import { useDeviceServices } from '../device/DeviceServicesContext';

/** `permission` is read again when the user returns from the system settings. */
export function useNotificationPermission() {
  const { tray } = useDeviceServices().pushService;
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => tray.getPermission(),
    staleTime: 0,
  });

  /** Requests the permission, or opens the system settings if `permission` is "denied". */
  async function enableNotifications() {
    await (permission === 'denied' ? tray.openSettings() : tray.requestPermission());
    await refetch();
  }

  return { permission, enableNotifications };
}

/** Returns undefined while loading. `staleTime` 0 reads it again when the app becomes active. */
export function useBiometricsAvailability() {
  const { biometrics } = useDeviceServices();
  return useQuery({
    queryKey: ['biometricsAvailability'],
    queryFn: () => biometrics.getAvailability(),
    staleTime: 0,
  }).data;
}

/** Android only. It is read again when the user returns from the system settings. */
export function useIsBatteryOptimized() {
  const { foregroundService } = useDeviceServices().pushService;
  return useQuery({
    queryKey: ['batteryOptimization'],
    queryFn: () => foregroundService.isBatteryOptimized(),
    staleTime: 0,
  }).data;
}
