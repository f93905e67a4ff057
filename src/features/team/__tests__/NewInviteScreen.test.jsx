import { fireEvent, screen } from '@testing-library/react-native';

import { apiMock } from '../../../../jest/apiMock';
import { pressButton } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { NewInviteScreen } from '../screens/NewInviteScreen';

const INVITE = {
  email: 'ana@example.com',
  role: 'staff',
  expiresAt: '2027-06-17T10:00:00Z',
  inviteCode: '7KQM-2XHD-9RTB',
  inviteUrl: 'https://example.com/invite',
};

async function submitInvite(options) {
  await renderScreen(NewInviteScreen, options);
  await fireEvent.changeText(screen.getByLabelText('E-mail'), 'ana@example.com');
  await pressButton('Send invite');
}

test('a sent invite is shared with its link and code', async () => {
  const shareText = jest.fn();
  apiMock.onPost('/team/invites').reply(201, INVITE);
  await submitInvite({ services: { sharing: { shareText } } });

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

test('inviting a cleaner offers to track cleaning at the desk', async () => {
  apiMock.onPost('/team/invites').reply(201, { ...INVITE, role: 'cleaner' });
  apiMock.onPut('/properties/property-1').reply(200, {});
  await submitInvite({ property: { showsCleaningStatus: false } });

  await pressButton('Track cleaning at the desk');

  await screen.findByText('The desk now sees which units are clean');
  expect(JSON.parse(apiMock.history.put[0].data)).toEqual({ showsCleaningStatus: true });
});
