import { useEffect, useRef, useState } from 'react';

import { useDeviceServices } from '../../../device/DeviceServicesContext';
import { playErrorHaptic, playImpactHaptic, playSuccessHaptic } from '../../../device/haptics';
import { scanMrzText, scanPhoto } from '../../../services/documents';
import { useCurrentProperty } from '../../../session/currentProperty';
import { useIsOffline } from '../../../stores/connectionStore';
import { parseAamvaBarcode } from '../aamva';
import { extractMrzText } from '../mrzText';

/**
 * Reads one document and calls `onRead({ scan, photo })`, whose receiver must delete `photo`. This
 * hook deletes every other photo. A scan stores nothing, so it is not a mutation.
 */
export function useDocumentReader(viewfinderRef, onRead) {
  const { camera } = useDeviceServices();
  const propertyId = useCurrentProperty().id;
  const isOffline = useIsOffline();
  const [{ isReading, error }, setProgress] = useState({ isReading: false, error: null });
  // The camera reports a barcode on every frame, faster than state updates.
  const isBusyRef = useRef(false);
  const refusedTextRef = useRef(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  /** Resolves to whether the result of `read` was passed to `onRead`. */
  async function deliverResult(read) {
    if (isBusyRef.current) return false;
    isBusyRef.current = true;
    setProgress({ isReading: true, error: null });
    try {
      const result = await read();
      if (!isMountedRef.current) return false;
      playSuccessHaptic();
      onRead(result);
      return true;
    } catch (readError) {
      playErrorHaptic();
      setProgress({ isReading: false, error: readError });
      isBusyRef.current = false;
      return false;
    }
  }

  async function readPhoto() {
    playImpactHaptic();
    let photo = null;
    const isDelivered = await deliverResult(async () => {
      photo = await viewfinderRef.current.takePhoto();
      return { scan: await scanPhoto(propertyId, photo), photo };
    });
    if (photo && !isDelivered) camera.deletePhoto(photo);
  }

  async function readMrzText(mrzText) {
    try {
      return { scan: await scanMrzText(propertyId, mrzText) };
    } catch (scanError) {
      if (!scanError.isUnreachable && !scanError.isBusy) refusedTextRef.current = mrzText;
      throw scanError;
    }
  }

  function readBarcode(payload) {
    const scan = parseAamvaBarcode(payload);
    const mrzText = extractMrzText(payload);
    if (scan) {
      deliverResult(() => ({ scan }));
    } else if (mrzText && mrzText !== refusedTextRef.current && !isOffline) {
      deliverResult(() => readMrzText(mrzText));
    }
  }

  return { isReading, error, readPhoto, readBarcode };
}
