import { sendRequest } from './apiClient';

/** @returns {Promise<import('./schema').StatisticsResponse>} */
export function fetchStatistics(propertyId, { startDate, endDate }) {
  return sendRequest({ url: '/stats', params: { propertyId, from: startDate, to: endDate } });
}
