import * as SecureStore from 'expo-secure-store';

const SESSION_KEY = 'session';
const UNLOCK_SETTINGS_KEY = 'unlock-settings';
const PENDING_REVOCATIONS_KEY = 'pending-revocations';
// A backup restored to another phone must not carry this device's refresh token.
const STORE_OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

async function loadJson(key) {
  return JSON.parse(await SecureStore.getItemAsync(key, STORE_OPTIONS));
}

function saveJson(key, value) {
  return SecureStore.setItemAsync(key, JSON.stringify(value), STORE_OPTIONS);
}

/**
 * Keeps `{ accessToken, refreshToken, user }` in the Keychain or the Android Keystore. The unlock
 * settings are there too: the Keychain outlives a reinstall, which must not remove only the lock.
 */
export const tokenStorage = {
  loadSession: () => loadJson(SESSION_KEY),
  saveSession: (session) => saveJson(SESSION_KEY, session),
  loadUnlockSettings: () => loadJson(UNLOCK_SETTINGS_KEY),
  saveUnlockSettings: (settings) => saveJson(UNLOCK_SETTINGS_KEY, settings),
  loadPendingRevocations: () => loadJson(PENDING_REVOCATIONS_KEY),
  savePendingRevocations: (refreshTokens) => saveJson(PENDING_REVOCATIONS_KEY, refreshTokens),
  async deleteSession() {
    await SecureStore.deleteItemAsync(SESSION_KEY, STORE_OPTIONS);
    await SecureStore.deleteItemAsync(UNLOCK_SETTINGS_KEY, STORE_OPTIONS);
  },
};
