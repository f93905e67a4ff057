import { sendRequest } from './apiClient';

/** @returns {Promise<import('./schema').DashboardResponse>} */
export function fetchDashboard(propertyId, date) {
  return sendRequest({ url: '/dashboard', params: { propertyId, date } });
}
