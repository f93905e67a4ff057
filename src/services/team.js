import { sendRequest } from './apiClient';
import { sendPublicRequest } from './httpClient';

/** @returns {Promise<import('./schema').TeamResponse>} */
export function fetchTeam(propertyId) {
  return sendRequest({ url: '/team', params: { propertyId } });
}

/** @returns {Promise<import('./schema').MemberResponse>} */
export function changeMemberRole(propertyId, userId, role, idempotencyKey) {
  const url = `/team/members/${userId}`;
  return sendRequest({
    method: 'PUT',
    url,
    params: { propertyId },
    data: { role },
    idempotencyKey,
  });
}

export function removeMember(propertyId, userId, idempotencyKey) {
  return sendRequest({
    method: 'DELETE',
    url: `/team/members/${userId}`,
    params: { propertyId },
    idempotencyKey,
  });
}

/**
 * @param {import('./schema').InviteCreate} data
 * @returns {Promise<import('./schema').IssuedInvite>}
 */
export function createInvite(data, idempotencyKey) {
  return sendRequest({ method: 'POST', url: '/team/invites', data, idempotencyKey });
}

/** @returns {Promise<import('./schema').IssuedInvite>} */
export function resendInvite(inviteId, idempotencyKey) {
  return sendRequest({ method: 'POST', url: `/team/invites/${inviteId}/resend`, idempotencyKey });
}

export function revokeInvite(inviteId, idempotencyKey) {
  return sendRequest({ method: 'DELETE', url: `/team/invites/${inviteId}`, idempotencyKey });
}

/** @returns {Promise<import('./schema').ReceivedInviteStatus>} */
export function fetchReceivedInviteStatus() {
  return sendRequest({ url: '/team/invites/received' });
}

/** @returns {Promise<import('./schema').InvitePreview>} */
export function previewInvite(inviteCode) {
  return sendPublicRequest({ method: 'POST', url: '/team/invites/preview', data: { inviteCode } });
}

/** @returns {Promise<import('./schema').PropertyResponse>} */
export function acceptInvite(inviteCode, idempotencyKey) {
  const data = { inviteCode };
  return sendRequest({ method: 'POST', url: '/team/invites/accept', data, idempotencyKey });
}
