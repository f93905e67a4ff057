import { useState } from 'react';

import { useDeviceServices } from '../device/DeviceServicesContext';

/** `shareFile(request)` downloads `fetchFile(request)` and opens the share sheet. */
export function useFileSharing({ fetchFile, onShared }) {
  const { sharing } = useDeviceServices();
  const [pendingRequest, setPendingRequest] = useState(null);
  const [error, setError] = useState(null);

  async function shareFile(request) {
    setPendingRequest(request);
    setError(null);
    try {
      await sharing.shareFile(await fetchFile(request));
      onShared?.();
    } catch (sharingError) {
      setError(sharingError);
    }
    setPendingRequest(null);
  }

  return { shareFile, pendingRequest, error };
}
