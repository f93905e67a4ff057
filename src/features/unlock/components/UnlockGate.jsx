import { BiometricUnlockOffer } from './BiometricUnlockOffer';
import { useCurrentUser, useUnlockSettings } from '../../../stores/sessionStore';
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
