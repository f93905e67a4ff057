import { useEffect } from 'react';

import { confirmAction } from '../../../components';
import { useDeviceServices } from '../../../device/DeviceServicesContext';
import { i18n } from '../../../i18n';
import { useBiometricsAvailability } from '../../../queries/device';
import { useCurrentUser, useSessionStore, useUnlockSettings } from '../../../stores/sessionStore';
import { BIOMETRICS_ICON, changeBiometricUnlock } from '../biometricPrompt';
import { UnlockScreen } from '../screens/UnlockScreen';

/** Renders `children` unless the stored session is locked. */
export function UnlockGate({ children }) {
  const user = useCurrentUser();
  const unlockSettings = useUnlockSettings();
  if (!user && unlockSettings?.isEnabled) return <UnlockScreen email={unlockSettings.email} />;
  return (
    <>
      {children}
      {user && <BiometricUnlockOffer />}
    </>
  );
}

async function offerBiometricUnlock(biometrics) {
  const isAccepted = await confirmAction({
    icon: BIOMETRICS_ICON,
    title: i18n.t('unlock.offer.title'),
    message: i18n.t('unlock.offer.message'),
    confirmLabel: i18n.t('unlock.offer.confirm'),
    cancelLabel: i18n.t('unlock.offer.cancel'),
  });
  // `user` is null if the end of the session has closed the dialog.
  if (useSessionStore.getState().user) await changeBiometricUnlock(biometrics, isAccepted);
}

/** Offers biometric unlock to a signed-in user who has not yet accepted or declined it. */
function BiometricUnlockOffer() {
  const { biometrics } = useDeviceServices();
  const isAvailable = useBiometricsAvailability() === 'available';
  const isAnswered = useUnlockSettings() !== null;

  useEffect(() => {
    if (isAvailable && !isAnswered) offerBiometricUnlock(biometrics);
  }, [biometrics, isAvailable, isAnswered]);

  return null;
}
