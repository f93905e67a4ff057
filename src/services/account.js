import { sendRequest } from './apiClient';
import { sendPublicRequest } from './httpClient';
import { endSession, getCurrentSession, saveSession } from './session';

/** @param {import('./schema').AccountUpdate} data */
export async function updateAccount(data, idempotencyKey) {
  const user = await sendRequest({ method: 'PUT', url: '/account', data, idempotencyKey });
  const session = getCurrentSession();
  // The user can sign out while the request is in flight.
  if (session?.user.id === user.id) await saveSession({ ...session, user });
}

/** @param {import('./schema').PasswordChangeRequest} data */
export function changePassword(data, idempotencyKey) {
  return sendRequest({ method: 'PUT', url: '/account/password', data, idempotencyKey });
}

/** @param {import('./schema').ResetCodeRequest} data */
export function requestResetCode(data) {
  return sendPublicRequest({ method: 'POST', url: '/auth/password-reset/code', data });
}

/** @param {import('./schema').PasswordResetRequest} data */
export async function resetPassword(data) {
  await saveSession(await sendPublicRequest({ method: 'POST', url: '/auth/password-reset', data }));
}

/** @returns {Promise<import('./schema').AccountDeletionPreview>} */
export function fetchDeletionPreview() {
  return sendRequest({ url: '/account/deletion' });
}

/** @param {import('./schema').AccountDeletionRequest} data */
export async function deleteAccount(data) {
  await sendRequest({ method: 'POST', url: '/account/deletion', data });
  await endSession();
}
