import { Platform } from 'react-native';

import { showErrorToast, showSuccessToast, showToastForError } from '../../components';
import { i18n } from '../../i18n';
import { saveUnlockSettings } from '../../services/session';

export const BIOMETRICS_ICON = Platform.select({
  android: 'fingerprint',
  default: 'face-recognition',
});

export function showBiometricPrompt(biometrics) {
  return biometrics.authenticateUser({
    promptMessage: i18n.t('unlock.prompt'),
    cancelLabel: i18n.t('common.cancel'),
  });
}

/** Sets `isEnabled` only after a successful prompt, which shows that unlocking will work. */
async function enableBiometricUnlock(biometrics) {
  const outcome = await showBiometricPrompt(biometrics);
  if (outcome === 'success') {
    await saveUnlockSettings({ isEnabled: true });
    showSuccessToast(i18n.t('unlock.enabled'));
  } else if (outcome !== 'cancelled') {
    showErrorToast(i18n.t(`unlock.failures.${outcome}`));
  }
}

export async function changeBiometricUnlock(biometrics, isEnabled) {
  try {
    await (isEnabled ? enableBiometricUnlock(biometrics) : saveUnlockSettings({ isEnabled }));
  } catch (error) {
    showToastForError(error);
  }
}
