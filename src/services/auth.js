import { sendPublicRequest } from './httpClient';
import { endSession, loadRefreshToken, saveSession } from './session';

/** @param {import('./schema').SignInRequest} data */
export async function signIn(data) {
  await saveSession(await sendPublicRequest({ method: 'POST', url: '/auth/sign-in', data }));
}

/** @param {import('./schema').SignUpRequest} data */
export async function signUp(data) {
  await saveSession(await sendPublicRequest({ method: 'POST', url: '/auth/sign-up', data }));
}

/**
 * Replaces the locked session with a new one, and revokes the locked one.
 *
 * @param {import('./schema').SignInRequest} data
 */
export async function unlockWithPassword(data) {
  const session = await sendPublicRequest({ method: 'POST', url: '/auth/sign-in', data });
  const lockedRefreshToken = await loadRefreshToken();
  await saveSession(session);
  await revokeRefreshToken(lockedRefreshToken);
}

/** Signs out on this phone even when the server cannot be reached to revoke the tokens. */
export async function signOut() {
  const refreshToken = await loadRefreshToken();
  await endSession();
  await revokeRefreshToken(refreshToken);
}

async function revokeRefreshToken(refreshToken) {
  if (!refreshToken) return;
  try {
    await sendPublicRequest({ method: 'POST', url: '/auth/sign-out', data: { refreshToken } });
  } catch (error) {
    if (!error.isUnreachable) throw error;
  }
}
