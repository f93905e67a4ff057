import { useEffect } from 'react';

import { confirmAction } from '../../../components';
import { useDeviceServices } from '../../../device/DeviceServicesContext';
import { i18n } from '../../../i18n';
import { useSessionStore, useUnlockSettings } from '../../../stores/sessionStore';
import { BIOMETRICS_ICON, changeBiometricUnlock } from '../biometricPrompt';
import { useBiometricsAvailability } from '../hooks/useBiometricsAvailability';

async function offerBiometricUnlock(biometrics) {
  const isAccepted = await confirmAction({
    icon: BIOMETRICS_ICON,
    title: i18n.t('unlock.offer.title'),
    message: i18n.t('unlock.offer.message'),
    confirmLabel: i18n.t('unlock.offer.confirm'),
    cancelLabel: i18n.t('unlock.offer.cancel'),
  });
  // The dialog also closes when the session ends.
  if (useSessionStore.getState().user) await changeBiometricUnlock(biometrics, isAccepted);
}

/** Offers biometric unlock to a signed-in user who has not yet accepted or declined it. */
export function BiometricUnlockOffer() {
  const { biometrics } = useDeviceServices();
  const isAvailable = useBiometricsAvailability() === 'available';
  const isAnswered = useUnlockSettings() !== null;

  useEffect(() => {
    if (isAvailable && !isAnswered) offerBiometricUnlock(biometrics);
  }, [biometrics, isAvailable, isAnswered]);

  return null;
}
