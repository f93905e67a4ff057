import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useDeviceServices } from '../../../device/DeviceServicesContext';
import { usePreferencesStore } from '../../../stores/preferencesStore';

/** Applies "Stay connected". Unmounting leaves the service running: closing the app unmounts too. */
export function useForegroundService() {
  const { foregroundService } = useDeviceServices().pushService;
  const staysConnected = usePreferencesStore((state) => state.staysConnected);

  useEffect(() => {
    if (!staysConnected) {
      foregroundService?.stopService();
      return undefined;
    }
    // Android refuses to start the service from the background.
    function startIfActive() {
      if (AppState.currentState === 'active') foregroundService?.startService();
    }
    startIfActive();
    const subscription = AppState.addEventListener('change', startIfActive);
    return () => subscription.remove();
  }, [foregroundService, staysConnected]);
}
