import { sendRequest } from './apiClient';

/** Fetches a page of a reservation's history entries, newest first. */
export function fetchHistory(reservationId, cursor) {
  return sendRequest({ url: `/reservations/${reservationId}/history`, params: { cursor } });
}
