import { screen } from '@testing-library/react-native';
import { clearInitialURL } from 'expo-linking';

import { apiMock } from '../../../../jest/apiMock';
import { pressButton } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { AcceptInviteScreen } from '../screens/AcceptInviteScreen';

jest.mock('expo-linking', () => ({ clearInitialURL: jest.fn() }));

async function renderInvite() {
  const preview = { propertyName: 'Hotel Planina', inviterName: 'Tina Kos', role: 'staff' };
  apiMock.onPost('/team/invites/preview').reply(200, preview);
  await renderScreen(AcceptInviteScreen, { params: { inviteCode: '7KQM-2XHD-9RTB' } });
  await screen.findByText('Hotel Planina');
}

test('the link is cleared, so that it does not open again after a sign-in', async () => {
  await renderInvite();

  expect(clearInitialURL).toHaveBeenCalled();
});

test('a member is told that they have already joined', async () => {
  apiMock.onPost('/team/invites/accept').reply(422, { code: 'already_member' });
  await renderInvite();

  await pressButton('Join the team');

  expect(await screen.findByText('You are already on this property’s team.')).toBeOnTheScreen();
});
