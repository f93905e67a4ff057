import { sendPublicRequest } from './httpClient';
import { endSession, getCurrentSession, saveSession } from './session';

/** @param {import('./schema').SignInRequest} data */
export async function signIn(data) {
  await saveSession(await sendPublicRequest({ method: 'POST', url: '/auth/sign-in', data }));
}

/** @param {import('./schema').SignUpRequest} data */
export async function signUp(data) {
  await saveSession(await sendPublicRequest({ method: 'POST', url: '/auth/sign-up', data }));
}

/** Signs out on this phone even when the server cannot be reached to revoke the tokens. */
export async function signOut() {
  const data = { refreshToken: getCurrentSession().refreshToken };
  await endSession();
  try {
    await sendPublicRequest({ method: 'POST', url: '/auth/sign-out', data });
  } catch (error) {
    if (!error.isUnreachable) throw error;
  }
}
