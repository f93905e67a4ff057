import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useDeviceServices } from '../../../device/DeviceServicesContext';
import { usePreferencesStore } from '../../../stores/preferencesStore';

/** Applies `staysConnected`. The effect has no cleanup, because the service must outlive the UI. */
export function useForegroundService({ isRegistered }) {
  const { foregroundService } = useDeviceServices().pushService;
  const staysConnected = usePreferencesStore((state) => state.staysConnected);

  useEffect(() => {
    if (!staysConnected) {
      foregroundService?.stopService();
      return undefined;
    }
    // Until `isRegistered`, the revocation of a previous device token could stop the service again.
    if (!isRegistered) return undefined;
    // Android refuses to start the service from the background.
    function startIfActive() {
      if (AppState.currentState === 'active') foregroundService?.startService();
    }
    startIfActive();
    const subscription = AppState.addEventListener('change', startIfActive);
    return () => subscription.remove();
  }, [foregroundService, staysConnected, isRegistered]);
}
