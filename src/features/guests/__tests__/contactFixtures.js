import { apiMock } from '../../../../jest/apiMock';
import { buildReservation } from '../../../../jest/fixtures';

export const CONTACT_URL = '/contacts/contact-1';

/** Returns a ContactProfile whose fifth stay is `buildReservation()`. */
export function buildContact(fields) {
  return {
    id: 'contact-1',
    name: 'Lena Hoffmann',
    country: 'DE',
    phone: '+49 555 010 2030',
    email: 'lena@example.com',
    language: null,
    defaultLanguage: 'de',
    note: '',
    version: 1,
    stayCount: 5,
    earlierStayCount: 4,
    nightCount: 23,
    firstArrival: '2023-08-03',
    latestArrival: '2027-06-10',
    currentStay: { id: 'reservation-1', stayNumber: 5, isActive: true },
    amountDue: '692.50',
    billTotal: '4455.00',
    ...fields,
  };
}

export function mockContact(fields, duplicates = []) {
  const items = [buildReservation({ contactId: 'contact-1' })];
  apiMock.onGet(CONTACT_URL).reply(200, buildContact(fields));
  apiMock.onGet(`${CONTACT_URL}/stays`).reply(200, { items, nextCursor: null });
  apiMock.onGet(`${CONTACT_URL}/duplicates`).reply(200, { items: duplicates });
}
