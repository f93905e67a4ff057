import { fireEvent, screen } from '@testing-library/react-native';

import { apiMock, listRequestBodies } from '../../../../jest/apiMock';
import { buildReservation } from '../../../../jest/fixtures';
import { pressButton, pressControl } from '../../../../jest/interactions';
import { openScreen } from '../../../../jest/renderScreen';
import { GuestFormScreen } from '../screens/GuestFormScreen';

const GUEST_URL = '/guests/guest-1';
const GUEST = {
  id: 'guest-1',
  version: 1,
  firstName: 'Lena',
  lastName: 'Hoffmann',
  birthDate: '1988-03-14',
  sex: 'F',
  nationality: 'DE',
  addressCountry: 'DE',
  documentType: 'passport',
  documentKind: null,
  documentNumber: 'C01X00T47',
};
const LATEST_GUEST = { ...GUEST, version: 2, lastName: 'Hofmann', documentNumber: 'C01X00T48' };

// The user changes the document number. A colleague has changed it too, and the last name.
beforeEach(async () => {
  apiMock.onGet('/reservations/reservation-1').reply(200, buildReservation());
  apiMock.onGet('/document-copies').reply(200, { items: [] });
  apiMock.onGet(GUEST_URL).replyOnce(200, GUEST).onGet(GUEST_URL).reply(200, LATEST_GUEST);
  apiMock.onPut(GUEST_URL).replyOnce(409, { code: 'version_conflict', latestGuest: LATEST_GUEST });
  apiMock.onPut(GUEST_URL).reply(200, LATEST_GUEST);
  const params = { reservationId: 'reservation-1', guestId: GUEST.id };
  await openScreen(GuestFormScreen, { params });
  await fireEvent.changeText(await screen.findByLabelText('Document number'), 'X99');
  await pressButton('Save');
  await screen.findByText('Changed by someone else');
});

test('the edit names the version that the form opened with', () => {
  expect(listRequestBodies('put', GUEST_URL)).toEqual([{ documentNumber: 'X99', version: 1 }]);
});

test.each(['Hofmann', 'C01X00T48', 'Yours: X99'])('the conflict shows %p', (text) => {
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('keeping the changes fills the other fields with the latest values', async () => {
  await pressButton('Keep my changes');

  expect(screen.getByDisplayValue('Hofmann')).toBeOnTheScreen();
});

test('kept changes are saved on the latest version', async () => {
  await pressButton('Keep my changes');

  await pressButton('Save');

  await screen.findByText('Guest saved');
  expect(listRequestBodies('put', GUEST_URL)[1]).toEqual({ documentNumber: 'X99', version: 2 });
});

test('reloading drops the changes', async () => {
  await pressButton('Reload');

  expect(screen.getByLabelText('Document number')).toHaveDisplayValue('C01X00T48');
});

test('closing the sheet keeps the typed value', async () => {
  await pressControl('button', 'Close');

  expect(screen.getByLabelText('Document number')).toHaveDisplayValue('X99');
});
