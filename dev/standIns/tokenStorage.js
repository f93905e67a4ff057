const SESSION_KEY = 'dev.session';
const UNLOCK_SETTINGS_KEY = 'dev.unlockSettings';
const PENDING_REVOCATIONS_KEY = 'dev.pendingRevocations';

const loadJson = async (key) => JSON.parse(localStorage.getItem(key));
const saveJson = async (key, value) => localStorage.setItem(key, JSON.stringify(value));

/** Keeps the session in localStorage, because a browser has no secure store. */
export const tokenStorage = {
  loadSession: () => loadJson(SESSION_KEY),
  saveSession: (session) => saveJson(SESSION_KEY, session),
  loadUnlockSettings: () => loadJson(UNLOCK_SETTINGS_KEY),
  saveUnlockSettings: (settings) => saveJson(UNLOCK_SETTINGS_KEY, settings),
  loadPendingRevocations: () => loadJson(PENDING_REVOCATIONS_KEY),
  savePendingRevocations: (refreshTokens) => saveJson(PENDING_REVOCATIONS_KEY, refreshTokens),
  async deleteSession() {
    localStorage.removeItem(SESSION_KEY);
    localStorage.removeItem(UNLOCK_SETTINGS_KEY);
  },
};
