import { sendPublicRequest } from './httpClient';
import { eraseOfflineCache } from './offlineCache';
import { selectProperty, usePreferencesStore } from '../stores/preferencesStore';
import { setIsRelocked, useSessionStore } from '../stores/sessionStore';

let tokenStorage = null;
/** @type {import('./schema').SessionResponse | null} */
let currentSession = null;
let hasUnsavedSession = false;
let pendingRefresh = null;

function setCurrentSession(session) {
  currentSession = session;
  useSessionStore.setState({ user: session?.user ?? null });
}

export function getCurrentSession() {
  return currentSession;
}

/** Resumes the session that `storage` holds, and keeps later sessions there. */
export async function restoreSession(storage) {
  tokenStorage = storage;
  setCurrentSession(await storage.loadSession());
}

/** At launch: restores the session, unless biometric unlock has to permit reading it first. */
export async function prepareSession(storage) {
  tokenStorage = storage;
  const unlockSettings = await storage.loadUnlockSettings();
  useSessionStore.setState({ unlockSettings, isRelocked: false });
  // On Android the process can outlive a closed app, with the session still in memory.
  if (unlockSettings?.isEnabled) setCurrentSession(null);
  else await restoreSession(storage);
}

/** Reads the tokens after a successful biometric check. Without them, the user has to sign in. */
export async function unlockSession() {
  if (!currentSession) await restoreSession(tokenStorage);
  if (!currentSession) await endSession();
  setIsRelocked(false);
}

/** Returns the refresh token to revoke, also while locked. It is undefined if none can be read. */
export async function loadRefreshToken() {
  const session = currentSession ?? (await tokenStorage.loadSession().catch(() => null));
  return session?.refreshToken;
}

/** Returns the refresh tokens of ended sessions that the server has not revoked yet. */
export async function loadPendingRevocations() {
  return (await tokenStorage.loadPendingRevocations()) ?? [];
}

export async function updatePendingRevocations(updateTokens) {
  await tokenStorage.savePendingRevocations(updateTokens(await loadPendingRevocations()));
}

export async function saveUnlockSettings({ isEnabled }) {
  const unlockSettings = { email: currentSession.user.email, isEnabled };
  await tokenStorage.saveUnlockSettings(unlockSettings);
  useSessionStore.setState({ unlockSettings });
}

/** Sets `currentSession` even if storing it fails, because the server has already issued it. */
export async function saveSession(session) {
  setCurrentSession(session);
  usePreferencesStore.setState({ signOutReason: null });
  hasUnsavedSession = true;
  await storeUnsavedSession();
}

/**
 * Retries a failed `tokenStorage.saveSession`. The Keychain refuses writes while the phone is
 * locked.
 */
export async function storeUnsavedSession() {
  if (!hasUnsavedSession || !currentSession) return;
  hasUnsavedSession = false;
  try {
    await tokenStorage.saveSession(currentSession);
    const { user, unlockSettings } = useSessionStore.getState();
    if (unlockSettings?.isEnabled && unlockSettings.email !== user.email) {
      await saveUnlockSettings(unlockSettings);
    }
  } catch {
    hasUnsavedSession = true;
  }
}

/** Sign in shows `signOutReason`, which is undefined if the user has asked to sign out. */
export async function endSession(signOutReason) {
  if (signOutReason) usePreferencesStore.setState({ signOutReason });
  useSessionStore.setState({ user: null, unlockSettings: null, isRelocked: false });
  currentSession = null;
  selectProperty(null);
  // A storage failure must not keep the caller from revoking the tokens.
  await Promise.allSettled([tokenStorage.deleteSession(), eraseOfflineCache()]);
}

/** Concurrent callers share one request. Only a rejected refresh token ends the session. */
export function refreshSession() {
  pendingRefresh ??= exchangeRefreshToken().finally(() => {
    pendingRefresh = null;
  });
  return pendingRefresh;
}

async function exchangeRefreshToken() {
  const { refreshToken } = currentSession;
  // False when the user signs out while the request is in flight.
  const isSessionUnchanged = () => currentSession?.refreshToken === refreshToken;
  try {
    const data = { refreshToken };
    const session = await sendPublicRequest({ method: 'POST', url: '/auth/refresh', data });
    if (isSessionUnchanged()) await saveSession(session);
  } catch (error) {
    if (error.code === 'unauthorized' && isSessionUnchanged()) {
      await endSession(error.details.reason);
    }
    throw error;
  }
}
