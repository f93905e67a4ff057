import { screen } from '@testing-library/react-native';

import { apiMock, listRequestBodies } from '../../../../jest/apiMock';
import { pressButton, pressControl } from '../../../../jest/interactions';
import { openScreen } from '../../../../jest/renderScreen';
import { mockReservation, RESERVATION_URL } from '../../../../jest/reservationDetail';
import { ReturningGuestsScreen } from '../screens/ReturningGuestsScreen';

const OFFER_URL = `${RESERVATION_URL}/returning-guests`;
const GUESTS = ['Lena', 'Jonas'].map((firstName, index) => ({
  id: `guest-${index}`,
  firstName,
  lastName: 'Hoffmann',
  birthDate: '1988-03-14',
  nationality: 'DE',
  documentType: 'passport',
  documentNumber: `C01X00T4${index}`,
}));

function openOffer(reservationFields, items = GUESTS) {
  mockReservation(reservationFields);
  apiMock.onGet(OFFER_URL).reply(200, { items });
  return openScreen(ReturningGuestsScreen, { params: { reservationId: 'reservation-1' } });
}

test('nobody is added before a document is confirmed', async () => {
  await openOffer();

  expect(await screen.findByRole('button', { name: 'Add guests' })).toBeDisabled();
});

test('only the confirmed guests are added', async () => {
  apiMock.onPost(OFFER_URL).reply(201, { items: [GUESTS[1]] });
  await openOffer();

  await pressControl('checkbox', /Passport C01X00T41/);
  await pressButton('Add guests');

  await screen.findByText('1 guest added');
  expect(listRequestBodies('post', OFFER_URL)).toEqual([{ guestIds: ['guest-1'] }]);
});

test('no more guests can be confirmed than the party has', async () => {
  await openOffer({ adults: 1, children: 0 });

  await pressControl('checkbox', /Lena/);

  expect(screen.getByRole('checkbox', { name: /Jonas/ })).toBeDisabled();
});

test('a stay that cannot be checked in yet only adds guests', async () => {
  await openOffer({ allowedActions: ['cancel', 'move'] });

  await screen.findByRole('button', { name: 'Add guests' });
  expect(screen.queryByRole('button', { name: 'Add and check in' })).toBeNull();
});

test('a unit that is not ready is named before the check-in', async () => {
  await openOffer({ unitReadiness: 'dirty', unitName: 'Loft', segments: [] });

  expect(await screen.findByText('Not ready yet: Loft')).toBeOnTheScreen();
});

test('a failed check-in says that the guests are saved', async () => {
  apiMock.onPost(OFFER_URL).reply(201, { items: [GUESTS[0]] });
  apiMock.onPost(`${RESERVATION_URL}/check-in`).reply(409, { code: 'version_conflict' });
  await openOffer();

  await pressControl('checkbox', /Lena/);
  await pressButton('Add and check in');

  expect(await screen.findByText(/The guests are saved, but/)).toBeOnTheScreen();
});

test('an exhausted offer says so', async () => {
  await openOffer({}, []);

  expect(await screen.findByText('Nobody left to add')).toBeOnTheScreen();
});
