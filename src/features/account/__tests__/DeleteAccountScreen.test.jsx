import { fireEvent, screen } from '@testing-library/react-native';

import { apiMock } from '../../../../jest/apiMock';
import { pressButton } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';

async function renderStatement() {
  apiMock.onGet('/account/deletion').reply(200, {
    deletedProperties: [
      { id: 'property-1', name: 'Vila Jezero', reservationCount: 2783, otherMemberCount: 2 },
    ],
    retainedProperties: [],
  });
  await renderScreen(DeleteAccountScreen);
  await screen.findByText('Vila Jezero');
}

test('the statement counts the affected reservations and members', async () => {
  await renderStatement();

  expect(screen.getByText(/2,783 reservations.*2 team members lose access/s)).toBeOnTheScreen();
});

test('deletion is not offered when the statement fails to load', async () => {
  apiMock.onGet('/account/deletion').networkError();
  await renderScreen(DeleteAccountScreen);

  await screen.findByText('Can’t reach Keyrack');

  expect(screen.queryByRole('button', { name: 'Delete my account' })).toBeNull();
});

test('an incorrect password is reported as a field error', async () => {
  const fieldErrors = [{ field: 'currentPassword', code: 'incorrect_password' }];
  apiMock.onPost('/account/deletion').reply(422, { code: 'validation_error', fieldErrors });
  await renderStatement();
  await fireEvent.changeText(screen.getByLabelText('Password'), 'incorrect');

  await pressButton('Delete my account');
  await pressButton('Delete for good');

  expect(await screen.findByText('This isn’t your current password')).toBeOnTheScreen();
});
