import { fireEvent, screen } from '@testing-library/react-native';

import { apiMock, listRequestBodies } from '../../../../jest/apiMock';
import { pressButton } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { ChangeEmailScreen } from '../screens/ChangeEmailScreen';

const CODE_REQUEST = { newEmail: 'maja@example.org', currentPassword: 'a password' };

beforeEach(async () => {
  apiMock.onPost('/account/email/code').reply(204);
  await renderScreen(ChangeEmailScreen);
  await fireEvent.changeText(screen.getByLabelText('New e-mail'), CODE_REQUEST.newEmail);
  await fireEvent.changeText(screen.getByLabelText('Current password'), 'a password');
  await pressButton('Send code');
  await screen.findByLabelText('8-digit code');
});

test.each([
  ['invalid_email_code', 'emailCode', 'This code is wrong or has expired'],
  ['email_taken', 'newEmail', 'There is already an account with this e-mail'],
])('the field error %p is shown', async (code, field, expectedText) => {
  const fieldErrors = [{ field, code }];
  apiMock.onPut('/account/email').reply(422, { code: 'validation_error', fieldErrors });
  await fireEvent.changeText(screen.getByLabelText('8-digit code'), '12345678');

  await pressButton('Save');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a new code is requested without asking for the password again', async () => {
  await pressButton('Send a new code');
  await screen.findByText('Check your e-mail for a new code');

  expect(listRequestBodies('post', '/account/email/code')).toEqual([CODE_REQUEST, CODE_REQUEST]);
});

test('the typed address can be corrected', async () => {
  await pressButton('Use a different address');

  expect(screen.getByLabelText('New e-mail')).toHaveDisplayValue(CODE_REQUEST.newEmail);
});
