import { sendRequest } from './apiClient';

/** @returns {Promise<import('./schema').DashboardResponse>} */
export function fetchDashboard(propertyId, date) {
  return sendRequest({ url: '/dashboard', params: { propertyId, date } });
}

/** @returns {Promise<import('./schema').PropertyDay[]>} */
export async function fetchPropertyDays() {
  const { items } = await sendRequest({ url: '/dashboard/properties' });
  return items;
}
