import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiMock } from '../../../../jest/apiMock';
import { SESSION } from '../../../../jest/fixtures';
import { pressButton } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { getCurrentSession } from '../../../services/session';
import { SignInScreen } from '../screens/SignInScreen';

async function submitCredentials(email) {
  await renderScreen(SignInScreen, { session: null });
  await fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  await fireEvent.changeText(screen.getByLabelText('Password'), 'a password');
  await pressButton('Sign in');
}

test('accepted credentials start the session', async () => {
  apiMock.onPost('/auth/sign-in').reply(200, SESSION);

  await submitCredentials('maja@example.com');

  await waitFor(() => expect(getCurrentSession()).toEqual(SESSION));
});

test('a malformed e-mail is reported without a request', async () => {
  await submitCredentials('maja');

  expect(await screen.findByText('Enter an address like name@example.com')).toBeOnTheScreen();
  expect(apiMock.history.post).toEqual([]);
});

test('wrong credentials are reported', async () => {
  apiMock.onPost('/auth/sign-in').reply(401, { code: 'unauthorized' });

  await submitCredentials('maja@example.com');

  expect(await screen.findByText('Wrong e-mail or password.')).toBeOnTheScreen();
});

test('an unreachable server offers a retry', async () => {
  apiMock.onPost('/auth/sign-in').networkError();

  await submitCredentials('maja@example.com');

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeEnabled();
});
