import { randomUUID } from 'node:crypto';

import { API_URL } from './addresses';

export const PASSWORD = 'correct horse battery';

const PROPERTY_BODY = {
  name: 'Vila Jezero',
  countryCode: 'SI',
  currency: 'EUR',
  timeZone: 'Europe/Ljubljana',
  units: [
    { name: 'Unit A', type: 'room', maxGuests: 2, basePrice: '100' },
    { name: 'Unit B', type: 'apartment', maxGuests: 5, basePrice: '150' },
  ],
};

/** Returns a function that sends a JSON request as the user of `session`. */
export function createRequestSender(session) {
  return async function sendRequest(method, path, body) {
    const headers = { 'Content-Type': 'application/json' };
    if (session) headers.Authorization = `Bearer ${session.accessToken}`;
    const response = await fetch(API_URL + path, { method, headers, body: JSON.stringify(body) });
    if (!response.ok) throw new Error(`${method} ${path} failed: ${await response.text()}`);
    return response.status === 204 ? null : response.json();
  };
}

const sendPublicRequest = createRequestSender(null);

export function generateEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export function signUpUser(displayName = 'Maja Zupan') {
  return sendPublicRequest('POST', '/auth/sign-up', {
    email: generateEmail(),
    password: PASSWORD,
    displayName,
  });
}

export function signInUser(login) {
  return sendPublicRequest('POST', '/auth/sign-in', login);
}

/** Creates a new owner with a property of two units, "Unit A" and "Unit B". */
export async function createHotel(propertyFields = {}) {
  const session = await signUpUser();
  const sendRequest = createRequestSender(session);
  const property = await sendRequest('POST', '/properties', {
    ...PROPERTY_BODY,
    ...propertyFields,
  });
  const { items: units } = await sendRequest('GET', `/units?propertyId=${property.id}`);

  function createReservation(fields) {
    const defaults = { unitId: units[0].id, adults: 2, mainGuestName: 'Lena Hoffmann' };
    return sendRequest('POST', '/reservations', { ...defaults, ...fields });
  }

  async function listReservations() {
    return (await sendRequest('GET', `/reservations?propertyId=${property.id}`)).items;
  }

  return { session, sendRequest, property, units, createReservation, listReservations };
}

/** Creates a new owner with a property whose units are "Room 1", "Room 2" and so on. */
export function createHotelWithRooms(roomCount) {
  const units = Array.from({ length: roomCount }, (_, index) => ({
    name: `Room ${index + 1}`,
    maxGuests: 2,
    basePrice: '90',
  }));
  return createHotel({ units });
}

/** Signs up a new user, who joins the property of `hotel` with `role`. Returns their session. */
export async function addStaffMember(hotel, role = 'staff') {
  const session = await signUpUser('Luka Kranjc');
  const invite = { propertyId: hotel.property.id, email: session.user.email, role };
  const { inviteCode } = await hotel.sendRequest('POST', '/team/invites', invite);
  await createRequestSender(session)('POST', '/team/invites/accept', { inviteCode });
  return session;
}
