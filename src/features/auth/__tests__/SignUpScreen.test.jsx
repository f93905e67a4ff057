import { fireEvent, screen } from '@testing-library/react-native';

import { apiMock } from '../../../../jest/apiMock';
import { pressButton } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { SignUpScreen } from '../screens/SignUpScreen';

test('a refusal by an invite-only server offers to enter a code', async () => {
  apiMock.onPost('/auth/sign-up').reply(403, { code: 'invite_required' });
  await renderScreen(SignUpScreen, { session: null });
  await fireEvent.changeText(screen.getByLabelText('Your name'), 'Ana Horvat');
  await fireEvent.changeText(screen.getByLabelText('E-mail'), 'ana@example.com');
  await fireEvent.changeText(screen.getByLabelText('Password'), 'a password');

  await pressButton('Create account');

  expect(await screen.findByRole('button', { name: 'Join with an invite code' })).toBeEnabled();
});
