import { sendRequest } from './apiClient';

/** @returns {Promise<import('./schema').MessageResponse[]>} */
export async function fetchMessages(reservationId) {
  return (await sendRequest({ url: `/reservations/${reservationId}/messages` })).items;
}

/** @returns {Promise<import('./schema').DraftList>} */
export function fetchDrafts(reservationId, addressee) {
  const url = `/reservations/${reservationId}/message-drafts`;
  return sendRequest({ method: 'POST', url, data: { addressee } });
}

/** @param {import('./schema').MailRequest} data */
export function sendMail(reservationId, data, idempotencyKey) {
  const url = `/reservations/${reservationId}/mail`;
  return sendRequest({ method: 'POST', url, data, idempotencyKey });
}

/** @param {import('./schema').OpenedMessageRequest} data */
export function recordOpenedMessage(reservationId, data, idempotencyKey) {
  const url = `/reservations/${reservationId}/opened-messages`;
  return sendRequest({ method: 'POST', url, data, idempotencyKey });
}

/** @returns {Promise<import('./schema').MessageSettings>} */
export function fetchMessageSettings(propertyId) {
  return sendRequest({ url: '/message-settings', params: { propertyId } });
}

/** @param {import('./schema').ReplyAddressCodeRequest} data */
export function requestReplyAddressCode(data, idempotencyKey) {
  const url = '/message-settings/reply-address/code';
  return sendRequest({ method: 'POST', url, data, idempotencyKey });
}

/** @param {import('./schema').ReplyAddressUpdate} data */
export function confirmReplyAddress(data, idempotencyKey) {
  const url = '/message-settings/reply-address';
  return sendRequest({ method: 'PUT', url, data, idempotencyKey });
}

/** @param {import('./schema').AutomaticMailUpdate} data */
export function updateAutomaticMail(data, idempotencyKey) {
  const url = '/message-settings/automatic-mail';
  return sendRequest({ method: 'PUT', url, data, idempotencyKey });
}

/** @returns {Promise<import('./schema').TemplateList>} */
export function fetchTemplates(propertyId) {
  return sendRequest({ url: '/message-templates', params: { propertyId } });
}

/** @param {import('./schema').TemplateUpdate} data */
export function updateTemplate(data, idempotencyKey) {
  return sendRequest({ method: 'PUT', url: '/message-templates', data, idempotencyKey });
}

export function restoreTemplate(params, idempotencyKey) {
  return sendRequest({ method: 'DELETE', url: '/message-templates', params, idempotencyKey });
}

/** @returns {Promise<import('./schema').FilledTemplate>} */
export function fetchTemplatePreview(data) {
  return sendRequest({ method: 'POST', url: '/message-templates/preview', data });
}
