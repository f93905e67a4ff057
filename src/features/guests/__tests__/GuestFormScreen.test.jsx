import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { apiMock, listRequestBodies } from '../../../../jest/apiMock';
import { buildReservation } from '../../../../jest/fixtures';
import { pressButton, pressControl } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { Button } from '../../../components';
import { guestRoutes } from '../routes';
import { GuestFormScreen } from '../screens/GuestFormScreen';

const CHECK_IN_URL = '/reservations/reservation-1/check-in';
const GUEST_BODY = {
  reservationId: 'reservation-1',
  firstName: 'Lena',
  lastName: 'Hoffmann',
  birthDate: '1988-03-14',
  sex: 'F',
  nationality: 'DE',
  addressCountry: 'DE',
  documentType: 'passport',
  documentNumber: 'C01X00T47',
};
const GUEST = { id: 'guest-1', documentNumberSuffix: '0T47', ...GUEST_BODY };
const DUPLICATE_WARNING = 'Lena Hoffmann has the same document number.';

async function selectFirstSexOption() {
  if (Platform.OS === 'ios') {
    await pressButton('Sex: Choose');
    await pressButton('Done');
  } else {
    await fireEvent(screen.getByLabelText('Sex'), 'select', { nativeEvent: { position: 1 } });
  }
}

async function openForm(params) {
  function PreviousScreen({ navigation }) {
    const openScreen = () =>
      navigation.navigate('GuestForm', { reservationId: 'reservation-1', ...params });
    return <Button label="Open" onPress={openScreen} />;
  }
  await renderScreen(PreviousScreen, { routes: guestRoutes });
  await pressButton('Open');
}

async function renderFilledForm({ reply = [201, GUEST], reservation, isCheckingIn } = {}) {
  apiMock.onGet('/reservations/reservation-1').reply(200, buildReservation(reservation));
  apiMock.onPost('/guests').reply(...reply);
  await openForm({ isCheckingIn });
  await fireEvent.changeText(await screen.findByLabelText('Date of birth'), '14031988');
  await fireEvent.changeText(screen.getByLabelText('Document number'), 'C01X00T47');
  await selectFirstSexOption();
}

test('the first guest is prefilled from the main guest', async () => {
  await renderFilledForm();

  await pressButton('Save');

  await screen.findByRole('button', { name: 'Open' });
  expect(listRequestBodies('post', '/guests')).toEqual([GUEST_BODY]);
});

test('a complete birth date shows the age', async () => {
  await renderFilledForm();

  expect(screen.getByText('39 years old')).toBeOnTheScreen();
});

test('"Save and add next" keeps the surname and the nationality', async () => {
  await renderFilledForm({ reply: [201, { ...GUEST, lastName: 'Gruber', nationality: 'AT' }] });

  await pressButton('Save and add next');

  await screen.findByDisplayValue('Gruber');
  expect(screen.getByRole('button', { name: /^Nationality:.*Austria/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Document number')).toHaveDisplayValue('');
});

test('the last guest of the party has no "Save and add next"', async () => {
  await renderFilledForm({ reservation: { adults: 1, children: 0 } });

  expect(screen.queryByRole('button', { name: 'Save and add next' })).toBeNull();
});

test('a refused birth date is reported at its field', async () => {
  const fieldErrors = [{ field: 'birthDate', code: 'invalid_birth_date' }];
  await renderFilledForm({ reply: [422, { code: 'validation_error', fieldErrors }] });

  await pressButton('Save');

  expect(await screen.findByText('Enter a date between 1900 and today')).toBeOnTheScreen();
});

test('saving during a check-in completes it', async () => {
  apiMock.onPost(CHECK_IN_URL).reply(200, buildReservation({ status: 'checked_in' }));
  await renderFilledForm({ isCheckingIn: true });

  await pressButton('Save and check in');

  await screen.findByRole('button', { name: 'Open' });
  expect(listRequestBodies('post', CHECK_IN_URL)).toEqual([{ version: 1 }]);
});

test('a failed check-in closes the form and reports that the guest is saved', async () => {
  apiMock.onPost(CHECK_IN_URL).reply(409, { code: 'version_conflict' });
  await renderFilledForm({ isCheckingIn: true });

  await pressButton('Save and check in');

  await screen.findByRole('button', { name: 'Open' });
  expect(screen.getByText(/The guest is saved, but the check-in/)).toBeOnTheScreen();
});

test('the document number of a listed guest gets a warning', async () => {
  apiMock.onGet('/guests/guest-1').reply(200, GUEST);

  await renderFilledForm({ reservation: { guests: [GUEST] } });

  expect(await screen.findByText(DUPLICATE_WARNING)).toBeOnTheScreen();
});

test('correcting a duplicate document number removes the warning', async () => {
  apiMock.onGet('/guests/guest-1').reply(200, GUEST);
  await renderFilledForm({ reservation: { guests: [GUEST] } });
  await screen.findByText(DUPLICATE_WARNING);

  await fireEvent.changeText(screen.getByLabelText('Document number'), 'D01X00T47');

  expect(screen.queryByText(DUPLICATE_WARNING)).toBeNull();
});

test('an edited guest is compared with the other guests only', async () => {
  const editedGuest = { ...GUEST, id: 'guest-2', firstName: 'Jonas' };
  const reservation = buildReservation({ guests: [editedGuest, GUEST] });
  apiMock.onGet('/reservations/reservation-1').reply(200, reservation);
  apiMock.onGet('/guests/guest-1').reply(200, GUEST);
  apiMock.onGet('/guests/guest-2').reply(200, editedGuest);

  await renderScreen(GuestFormScreen, {
    params: { reservationId: 'reservation-1', guestId: 'guest-2' },
  });

  expect(await screen.findByText(DUPLICATE_WARNING)).toBeOnTheScreen();
});

test('without registration, a child can be listed with no document', async () => {
  const guest = { ...GUEST, documentType: 'other', documentKind: null, version: 1 };
  apiMock.onGet('/reservations/reservation-1').reply(200, buildReservation());
  apiMock.onGet('/guests/guest-1').reply(200, guest);
  apiMock.onPut('/guests/guest-1').reply(200, guest);
  await openForm({ guestId: 'guest-1' });

  await pressButton('Kind of document: Another document');
  await pressControl('radio', 'Child without a document');
  await fireEvent.changeText(screen.getByLabelText('Document number'), '');
  await pressButton('Save');

  await screen.findByRole('button', { name: 'Open' });
  expect(listRequestBodies('put', '/guests/guest-1')).toMatchObject([
    { documentKind: 'child_without_document', documentNumber: '' },
  ]);
});
