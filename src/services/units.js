import { sendRequest } from './apiClient';

/** @returns {Promise<import('./schema').UnitResponse[]>} */
export async function fetchUnits(propertyId) {
  const { items } = await sendRequest({ url: '/units', params: { propertyId } });
  return items;
}
