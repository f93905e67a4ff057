import { shallow } from 'zustand/shallow';

import { sendRequest, SLOW_WRITE } from './apiClient';
import { sendPublicRequest } from './httpClient';
import { endSession, getCurrentSession, saveSession } from './session';

async function updateSessionUser(fields) {
  const session = getCurrentSession();
  // The user can sign out while a request is in flight.
  if (session?.user.id !== fields.id) return;
  const user = { ...session.user, ...fields };
  if (!shallow(user, session.user)) await saveSession({ ...session, user });
}

/**
 * Copies the name and e-mail into the session. With `language`, two phones in different languages
 * would keep overwriting each other's choice.
 */
export async function syncAccount(signal) {
  const { id, displayName, email } = await sendRequest({ url: '/account', signal });
  await updateSessionUser({ id, displayName, email });
}

/** @param {import('./schema').AccountUpdate} data */
export async function updateAccount(data, idempotencyKey) {
  const user = await sendRequest({ method: 'PUT', url: '/account', data, idempotencyKey });
  await updateSessionUser(user);
}

/** @param {import('./schema').EmailCodeRequest} data */
export function requestEmailCode(data, idempotencyKey) {
  return sendRequest({ method: 'POST', url: '/account/email/code', data, idempotencyKey });
}

/** @param {import('./schema').EmailChangeRequest} data */
export async function changeEmail(data, idempotencyKey) {
  const user = await sendRequest({ method: 'PUT', url: '/account/email', data, idempotencyKey });
  await updateSessionUser(user);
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
  await sendRequest({ method: 'POST', url: '/account/deletion', data, ...SLOW_WRITE });
  await endSession('account_deleted');
}
