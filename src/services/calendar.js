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

/**
 * @param {import('./schema').operations['list_calendar_months']['parameters']['query']} params
 * @returns {Promise<{ items: import('./schema').CalendarMonth[] }>}
 */
export function fetchCalendarMonths(params) {
  return sendRequest({ url: '/calendar/months', params });
}

/**
 * @param {import('./schema').operations['propose_swap']['parameters']['query']} params
 * @returns {Promise<import('./schema').ProposedMove[]>}
 */
export async function fetchSwapProposal(params) {
  const { items } = await sendRequest({ url: '/calendar/swap-proposal', params });
  return items;
}

/** @param {import('./schema').SwapRequest} data */
export function swapUnits(data, idempotencyKey) {
  return sendRequest({ method: 'POST', url: '/calendar/swap', data, idempotencyKey });
}
