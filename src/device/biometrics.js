import * as LocalAuthentication from 'expo-local-authentication';

const OUTCOMES_BY_ERROR = {
  user_cancel: 'cancelled',
  app_cancel: 'cancelled',
  system_cancel: 'cancelled',
  user_fallback: 'cancelled',
  lockout: 'locked_out',
  not_enrolled: 'not_enrolled',
  passcode_not_set: 'not_enrolled',
  not_available: 'no_hardware',
};

/** The phone's face or fingerprint check. */
export const biometrics = {
  /** @returns {Promise<'available' | 'not_enrolled' | 'no_hardware'>} */
  async getAvailability() {
    if (!(await LocalAuthentication.hasHardwareAsync())) return 'no_hardware';
    return (await LocalAuthentication.isEnrolledAsync()) ? 'available' : 'not_enrolled';
  },

  /** @returns {Promise<'success' | 'cancelled' | 'failed' | 'locked_out' | 'not_enrolled' | 'no_hardware'>} */
  async authenticateUser({ promptMessage, cancelLabel }) {
    const { success, error } = await LocalAuthentication.authenticateAsync({
      promptMessage,
      cancelLabel,
      // The fallback is the account's password, because colleagues often know the device passcode.
      disableDeviceFallback: true,
      fallbackLabel: '',
    });
    return success ? 'success' : (OUTCOMES_BY_ERROR[error] ?? 'failed');
  },
};
