import { fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { openURL } from 'expo-linking';

import { apiMock } from '../../../../jest/apiMock';
import { pressButton } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { SignUpScreen } from '../screens/SignUpScreen';

jest.mock('expo-constants', () => ({
  expoConfig: { extra: { privacyPolicyUrl: 'https://keyrack.example/privacy' } },
}));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

test('a refusal by an invite-only server offers to enter a code', async () => {
  apiMock.onPost('/auth/sign-up').reply(403, { code: 'invite_required' });
  await renderScreen(SignUpScreen, { session: null });
  await fireEvent.changeText(screen.getByLabelText('Your name'), 'Ana Horvat');
  await fireEvent.changeText(screen.getByLabelText('E-mail'), 'ana@example.com');
  await fireEvent.changeText(screen.getByLabelText('Password'), 'a password');

  await pressButton('Create account');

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
