import { act, screen } from '@testing-library/react-native';

import { apiMock, createPendingReply } from '../../../../jest/apiMock';
import { pressButton } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { useConnectionStore } from '../../../stores/connectionStore';
import { TeamScreen } from '../screens/TeamScreen';

const OWNER = {
  userId: 'user-1',
  displayName: 'Maja Zupan',
  email: 'maja@example.com',
  role: 'owner',
  lastOwner: true,
};
const STAFF = {
  userId: 'user-2',
  displayName: 'Luka Kranjc',
  email: 'luka@example.com',
  role: 'staff',
  lastOwner: false,
};
const INVITE = {
  id: 'invite-1',
  email: 'ana@example.com',
  role: 'staff',
  expiresAt: '2027-06-08T10:00:00Z',
  expired: true,
};

async function renderTeam() {
  apiMock.onGet('/team').reply(200, { members: [OWNER, STAFF], invites: [INVITE] });
  await renderScreen(TeamScreen);
  await screen.findByText('Members · 2');
}

test('a skeleton is shown while the team loads', async () => {
  apiMock.onGet('/team').reply(createPendingReply);

  await renderScreen(TeamScreen);

  expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
});

test('a failed load offers a retry', async () => {
  apiMock.onGet('/team').reply(403, { code: 'forbidden' });

  await renderScreen(TeamScreen);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('inviting is disabled while offline', async () => {
  await renderTeam();

  await act(() => useConnectionStore.setState({ hasNetwork: false }));

  expect(screen.getByRole('button', { name: 'Invite someone' })).toBeDisabled();
});

test('an expired invite is marked', async () => {
  await renderTeam();

  expect(screen.getByText('Staff · Expired 8 Jun')).toBeOnTheScreen();
});

test('the last owner is told why they cannot leave', async () => {
  await renderTeam();

  await pressButton(/Maja Zupan/);

  expect(await screen.findByText(/^You are the only owner/)).toBeOnTheScreen();
});

test('a cancelled removal sends no request', async () => {
  await renderTeam();
  await pressButton(/Luka Kranjc/);
  await pressButton('Remove from team');

  await pressButton('Cancel');

  expect(apiMock.history.delete).toEqual([]);
});

test('resending an invite shows its new code', async () => {
  apiMock
    .onPost('/team/invites/invite-1/resend')
    .reply(200, { ...INVITE, inviteCode: '7KQM-2XHD-9RTB' });
  await renderTeam();
  await pressButton(/ana@example.com/);

  await pressButton('Resend invite');

  expect(await screen.findByText('7KQM-2XHD-9RTB')).toBeOnTheScreen();
});

test.each([
  [204, 'Invite revoked'],
  [404, /^This invite was already used/],
])('a revocation that is answered with %i is reported', async (status, expected) => {
  apiMock.onDelete('/team/invites/invite-1').reply(status, { code: 'not_found' });
  await renderTeam();
  await pressButton(/ana@example.com/);
  await pressButton('Revoke invite');

  await pressButton('Revoke');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
