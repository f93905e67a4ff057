import { sendPublicRequest } from './httpClient';
import {
  endSession,
  getCurrentSession,
  loadPendingRevocations,
  loadRefreshToken,
  saveSession,
  updatePendingRevocations,
} from './session';
import { setIsRelocked } from '../stores/sessionStore';

/**
 * With `isRetry`, a refused `inviteCode` is omitted, because the unanswered request has used it.
 *
 * @param {import('./schema').SignInRequest} data
 */
export async function requestSession(data, { isRetry = false } = {}) {
  try {
    return await sendPublicRequest({ method: 'POST', url: '/auth/sign-in', data });
  } catch (error) {
    if (!isRetry || error.code !== 'invalid_invite_code') throw error;
    return requestSession({ ...data, inviteCode: undefined });
  }
}

/** The parameters are those of `requestSession`. */
export async function signIn(data, options) {
  await saveSession(await requestSession(data, options));
}

/** @param {import('./schema').SignUpRequest} data */
export async function signUp(data) {
  await saveSession(await sendPublicRequest({ method: 'POST', url: '/auth/sign-up', data }));
}

/**
 * Checks the password with a sign-in, and revokes one of the two resulting sessions. A relocked app
 * keeps its own, for which its pushes are registered.
 *
 * @param {import('./schema').SignInRequest} credentials
 */
export async function unlockWithPassword({ email, password }) {
  const lockedRefreshToken = await loadRefreshToken();
  const data = { email: (await fetchCurrentEmail(lockedRefreshToken)) ?? email, password };
  const session = await requestSession(data);
  const keepsLockedSession = getCurrentSession()?.user.id === session.user.id;
  if (!keepsLockedSession) await saveSession(session);
  setIsRelocked(false);
  const unusedRefreshToken = keepsLockedSession ? session.refreshToken : lockedRefreshToken;
  await queueRevocation(unusedRefreshToken);
  await revokeRefreshToken(unusedRefreshToken);
}

/**
 * The address can have been changed on another phone. Returns null if the token is rejected. The
 * response's tokens can be discarded, because `refreshToken` stays valid until they are used.
 */
async function fetchCurrentEmail(refreshToken) {
  if (!refreshToken) return null;
  try {
    const data = { refreshToken };
    return (await sendPublicRequest({ method: 'POST', url: '/auth/refresh', data })).user.email;
  } catch (error) {
    if (error.code === 'unauthorized') return null;
    throw error;
  }
}

/** Signs out on this phone at once. Offline, `revokePendingTokens` revokes the tokens later. */
export async function signOut() {
  const refreshToken = await loadRefreshToken();
  await queueRevocation(refreshToken);
  await endSession();
  await revokeRefreshToken(refreshToken);
}

export async function revokePendingTokens() {
  for (const refreshToken of await loadPendingRevocations()) await revokeRefreshToken(refreshToken);
}

async function queueRevocation(refreshToken) {
  if (!refreshToken) return;
  try {
    await updatePendingRevocations((tokens) => [...tokens, refreshToken]);
  } catch {
    // A storage failure must prevent neither the sign-out nor the first attempt to revoke.
  }
}

async function revokeRefreshToken(refreshToken) {
  if (!refreshToken) return;
  try {
    await sendPublicRequest({ method: 'POST', url: '/auth/sign-out', data: { refreshToken } });
    await updatePendingRevocations((tokens) => tokens.filter((token) => token !== refreshToken));
  } catch {
    // `refreshToken` stays pending for the next call of `revokePendingTokens`.
  }
}
