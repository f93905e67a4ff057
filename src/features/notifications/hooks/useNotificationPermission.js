import { useQuery } from '@tanstack/react-query';

import { useDeviceServices } from '../../../device/DeviceServicesContext';

/** `permission` is read again when the user returns from the system settings. */
export function useNotificationPermission() {
  const { tray } = useDeviceServices().pushService;
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => tray.getPermission(),
    staleTime: 0,
  });

  /** The system asks only once. After a refusal, only its settings can grant the permission. */
  async function enableNotifications() {
    await (permission === 'denied' ? tray.openSettings() : tray.requestPermission());
    await refetch();
  }

  return { permission, enableNotifications };
}
