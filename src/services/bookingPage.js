import { sendMultipartRequest, sendRequest } from './apiClient';

const UPLOAD_TIMEOUT_MS = 120_000;

/** @returns {Promise<import('./schema').BookingPageResponse>} */
export function fetchBookingPage(propertyId) {
  return sendRequest({ url: '/booking-page', params: { propertyId } });
}

/** @param {import('./schema').BookingPageUpdate} data */
export function updateBookingPage(data, idempotencyKey) {
  return sendRequest({ method: 'PUT', url: '/booking-page', data, idempotencyKey });
}

/** @param {import('./schema').ListingUpdate} data */
export function updateListing(listingId, data, idempotencyKey) {
  const url = `/booking-page/listings/${listingId}`;
  return sendRequest({ method: 'PUT', url, data, idempotencyKey });
}

/** Without `unitId`, the photo shows the property. A repeated upload adds no second photo. */
export function uploadPhoto(propertyId, unitId, file) {
  return sendMultipartRequest({
    method: 'POST',
    url: '/booking-page/photos',
    params: { propertyId, unitId },
    fields: { file },
    timeout: UPLOAD_TIMEOUT_MS,
  });
}

export function makeCoverPhoto(photoId, idempotencyKey) {
  const url = `/booking-page/photos/${photoId}/cover`;
  return sendRequest({ method: 'POST', url, idempotencyKey });
}

export function deletePhoto(photoId, idempotencyKey) {
  return sendRequest({ method: 'DELETE', url: `/booking-page/photos/${photoId}`, idempotencyKey });
}
