import { sendRequest, SLOW_WRITE } from './apiClient';

/**
 * Omits `exportUrl`, a secret, so that the list can be kept in the offline cache.
 *
 * @returns {Promise<Omit<import('./schema').FeedResponse, 'exportUrl'>[]>}
 */
export async function fetchFeeds(propertyId) {
  const { items } = await sendRequest({ url: '/calendar-feeds', params: { propertyId } });
  return items.map(({ exportUrl, ...feed }) => feed);
}

/** @returns {Promise<import('./schema').FeedDetail>} */
export function fetchFeed(feedId) {
  return sendRequest({ url: `/calendar-feeds/${feedId}` });
}

/** @param {import('./schema').FeedCreate} data */
export function createFeed(data, idempotencyKey) {
  return sendRequest({ method: 'POST', url: '/calendar-feeds', data, idempotencyKey });
}

/** @param {import('./schema').FeedFields} data */
export function updateFeed(feedId, data, idempotencyKey) {
  return sendRequest({ method: 'PUT', url: `/calendar-feeds/${feedId}`, data, idempotencyKey });
}

export function deleteFeed(feedId, { removeStays }, idempotencyKey) {
  const url = `/calendar-feeds/${feedId}`;
  return sendRequest({ method: 'DELETE', url, params: { removeStays }, idempotencyKey });
}

/** @returns {Promise<import('./schema').FeedDetail>} */
export function syncFeed(feedId) {
  return sendRequest({ method: 'POST', url: `/calendar-feeds/${feedId}/sync`, ...SLOW_WRITE });
}

export function refreshStaleFeeds(propertyId) {
  return sendRequest({ method: 'POST', url: '/calendar-feeds/refresh', params: { propertyId } });
}

export function replaceExportUrl(feedId, idempotencyKey) {
  return sendRequest({
    method: 'POST',
    url: `/calendar-feeds/${feedId}/replace-export-url`,
    idempotencyKey,
  });
}

/** @param {import('./schema').EmptyCalendarAnswer} data */
export function answerEmptyCalendar(feedId, data, idempotencyKey) {
  const url = `/calendar-feeds/${feedId}/empty-calendar-answer`;
  return sendRequest({ method: 'POST', url, data, idempotencyKey });
}
