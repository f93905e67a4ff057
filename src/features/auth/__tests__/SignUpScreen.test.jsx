import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { openURL } from 'expo-linking';

import { apiMock } from '../../../../jest/apiMock';
import { SESSION } from '../../../../jest/fixtures';
import { pressButton } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { getCurrentSession } from '../../../services/session';
import { SignUpScreen } from '../screens/SignUpScreen';

jest.mock('expo-constants', () => ({
  expoConfig: { extra: { privacyPolicyUrl: 'https://keyrack.example/privacy' } },
}));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

async function submitForm() {
  await renderScreen(SignUpScreen, { session: null });
  await fireEvent.changeText(screen.getByLabelText('Your name'), 'Ana Horvat');
  await fireEvent.changeText(screen.getByLabelText('E-mail'), 'ana@example.com');
  await fireEvent.changeText(screen.getByLabelText('Password'), 'a password');
  await pressButton('Create account');
}

test('a refusal by an invite-only server offers to enter a code', async () => {
  apiMock.onPost('/auth/sign-up').reply(403, { code: 'invite_required' });

  await submitForm();

  expect(await screen.findByRole('button', { name: 'Join with an invite code' })).toBeEnabled();
});

test('the privacy policy opens at its configured address', async () => {
  await renderScreen(SignUpScreen, { session: null });

  await fireEvent.press(screen.getByRole('link', { name: 'Privacy policy' }));

  expect(openURL).toHaveBeenCalledWith('https://keyrack.example/privacy');
});

test('a build without a privacy policy shows no link', async () => {
  const property = jest.replaceProperty(Constants.expoConfig.extra, 'privacyPolicyUrl', '');
  await renderScreen(SignUpScreen, { session: null });

  expect(screen.queryByText('Privacy policy')).toBeNull();
  property.restore();
});

test('a retry signs up if the unanswered request created no account', async () => {
  apiMock.onPost('/auth/sign-up').networkErrorOnce();
  apiMock.onPost('/auth/sign-up').replyOnce(201, SESSION);
  apiMock.onPost('/auth/sign-in').reply(401, { code: 'unauthorized' });
  await submitForm();
  await screen.findByText(/may or may not have gone through/);

  await pressButton('Create account');

  await waitFor(() => expect(getCurrentSession()).toEqual(SESSION));
});
