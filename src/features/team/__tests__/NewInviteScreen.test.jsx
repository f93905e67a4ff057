import { fireEvent, screen } from '@testing-library/react-native';

import { apiMock } from '../../../../jest/apiMock';
import { pressButton } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { NewInviteScreen } from '../screens/NewInviteScreen';

async function submitInvite(services) {
  await renderScreen(NewInviteScreen, { services });
  await fireEvent.changeText(screen.getByLabelText('E-mail'), 'ana@example.com');
  await pressButton('Send invite');
}

test('a sent invite is shared with its link and code', async () => {
  const shareText = jest.fn();
  apiMock.onPost('/team/invites').reply(201, {
    email: 'ana@example.com',
    expiresAt: '2027-06-17T10:00:00Z',
    inviteCode: '7KQM-2XHD-9RTB',
    inviteUrl: 'https://example.com/invite',
  });
  await submitInvite({ sharing: { shareText } });

  await pressButton('Share invite');

  expect(shareText).toHaveBeenCalledWith(
    'Join Vila Jezero on Keyrack: https://example.com/invite\nInvite code: 7KQM-2XHD-9RTB',
  );
});

test('the e-mail of a member is reported as a field error', async () => {
  const fieldErrors = [{ field: 'email', code: 'member_exists' }];
  apiMock.onPost('/team/invites').reply(422, { code: 'validation_error', fieldErrors });

  await submitInvite();

  expect(await screen.findByText('This person is already on the team')).toBeOnTheScreen();
});
