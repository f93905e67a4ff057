import { useEffect } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

import { Column, confirmAction, Logo } from '../../../components';
import { getCoveredViewProps } from '../../../components/openSheets';
import { useDeviceServices } from '../../../device/DeviceServicesContext';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { i18n } from '../../../i18n';
import { useBiometricsAvailability } from '../../../queries/device';
import {
  useCurrentUser,
  useIsRelocked,
  useSessionStore,
  useUnlockSettings,
} from '../../../stores/sessionStore';
import { createStyles } from '../../../theme';
import { BIOMETRICS_ICON, changeBiometricUnlock } from '../biometricPrompt';
import { useBackgroundLock } from '../hooks/useBackgroundLock';
import { UnlockScreen } from '../screens/UnlockScreen';

/** Renders `children` unless the stored session is locked. */
export function UnlockGate({ children }) {
  const user = useCurrentUser();
  const unlockSettings = useUnlockSettings();
  if (!user && unlockSettings?.isEnabled) return <UnlockScreen email={unlockSettings.email} />;
  return (
    <BackgroundLock isEnabled={Boolean(unlockSettings?.isEnabled)} email={user?.email}>
      {children}
      {user && <BiometricUnlockOffer />}
    </BackgroundLock>
  );
}

/**
 * Hides `children` without unmounting them, so that forms keep their values. They are hidden as soon
 * as the app is in the background, because the phone shows its last frame before it can relock.
 */
function BackgroundLock({ isEnabled, email, children }) {
  const styles = useStyles();
  const { isInBackground } = useBackgroundLock(isEnabled);
  const isRelocked = useIsRelocked();
  const isHidden = isInBackground || isRelocked;
  useAndroidBack(isRelocked, BackHandler.exitApp);
  return (
    <>
      <Column isFlexible style={isHidden && styles.hidden} {...getCoveredViewProps(isHidden)}>
        {children}
      </Column>
      {isInBackground && (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          <Logo size={80} />
        </View>
      )}
      {isRelocked && (
        <View style={StyleSheet.absoluteFill}>
          <UnlockScreen email={email} />
        </View>
      )}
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

const useStyles = createStyles((colors) => ({
  hidden: { opacity: 0, pointerEvents: 'none' },
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.header },
}));
