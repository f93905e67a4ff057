import { sendPublicRequest } from './httpClient';
import { eraseOfflineCache } from './offlineCache';
import { useSessionStore } from '../stores/sessionStore';

let tokenStorage = null;
/** @type {import('./schema').SessionResponse | null} */
let currentSession = null;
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

export async function saveSession(session) {
  await tokenStorage.saveSession(session);
  setCurrentSession(session);
}

export async function endSession() {
  setCurrentSession(null);
  await Promise.all([tokenStorage.deleteSession(), eraseOfflineCache()]);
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
    if (error.code === 'unauthorized' && isSessionUnchanged()) await endSession();
    throw error;
  }
}
