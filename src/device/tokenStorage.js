import * as SecureStore from 'expo-secure-store';

const SESSION_KEY = 'session';
// A backup restored to another phone must not carry this device's refresh token.
const STORE_OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/** Keeps `{ accessToken, refreshToken, user }` in the Keychain or the Android Keystore. */
export const tokenStorage = {
  async loadSession() {
    return JSON.parse(await SecureStore.getItemAsync(SESSION_KEY, STORE_OPTIONS));
  },
  saveSession(session) {
    return SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session), STORE_OPTIONS);
  },
  deleteSession() {
    return SecureStore.deleteItemAsync(SESSION_KEY, STORE_OPTIONS);
  },
};
