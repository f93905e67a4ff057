import { sendRequest } from './apiClient';

/**
 * @param {import('./schema').operations['get_calendar']['parameters']['query']} params
 * @returns {Promise<import('./schema').CalendarResponse>}
 */
export function fetchCalendar(params) {
  return sendRequest({ url: '/calendar', params });
}

/**
 * @param {import('./schema').operations['propose_move']['parameters']['query']} params
 * @returns {Promise<import('./schema').MoveProposal>}
 */
export function fetchMoveProposal(params) {
  return sendRequest({ url: '/calendar/move-proposal', params });
}
