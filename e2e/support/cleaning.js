import { createCheckedInStay, createStayWithGuest } from './dashboard';

/** Checks a stay out of `unitId` today, and returns the stay that arrives there. */
export async function createTurnover(hotel, unitId = hotel.units[0].id, arrivalFields = {}) {
  const fields = { unitId, mainGuestName: 'Marco Riva', totalPrice: '0' };
  const { id, version } = await createCheckedInStay(hotel, [-2, 0], fields);
  await hotel.sendRequest('POST', `/reservations/${id}/check-out`, { version });
  return createStayWithGuest(hotel, [0, 2], { unitId, ...arrivalFields });
}
