import { sendRequest } from './apiClient';

/** @returns {Promise<import('./schema').ReservationDetail[]>} */
export async function fetchOfflineReservations(propertyId) {
  const { items } = await sendRequest({ url: '/offline/reservations', params: { propertyId } });
  return items;
}
