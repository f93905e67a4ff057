import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useDeviceServices } from '../../../device/DeviceServicesContext';

/** Asks for the camera permission. `status` is "pending", "granted", "denied" or "unavailable". */
export function useCameraStatus() {
  const { camera } = useDeviceServices();
  const [status, setStatus] = useState('pending');

  useEffect(() => {
    camera.requestPermission().then(
      (isGranted) => setStatus(isGranted ? 'granted' : 'denied'),
      () => setStatus('unavailable'),
    );
  }, [camera]);

  // The user can grant the permission in the system settings and come back.
  useEffect(() => {
    if (status !== 'denied') return undefined;
    const subscription = AppState.addEventListener('change', async (appState) => {
      if (appState === 'active' && (await camera.hasPermission())) setStatus('granted');
    });
    return () => subscription.remove();
  }, [camera, status]);

  return { status, reportFailure: () => setStatus('unavailable') };
}
