import { act, screen } from '@testing-library/react-native';

import { apiMock } from '../../../../jest/apiMock';
import { PROPERTY } from '../../../../jest/fixtures';
import { pressButton } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { usePropertiesQuery } from '../../../queries/properties';
import { LeavePropertyRow } from '../components/LeavePropertyRow';

function SettingsScreen() {
  return usePropertiesQuery().data ? <LeavePropertyRow /> : null;
}

async function leaveProperty() {
  apiMock.onGet('/properties').replyOnce(200, { items: [PROPERTY] });
  apiMock.onGet('/properties').reply(200, { items: [] });
  await renderScreen(SettingsScreen);
  await pressButton(/Leave this property/);
  await pressButton('Leave');
  await act(() => jest.advanceTimersByTimeAsync(100));
}

test('leaving is confirmed instead of being reported as a loss of access', async () => {
  apiMock.onDelete('/team/members/user-1').reply(204);

  await leaveProperty();

  expect(screen.getByText('You left Vila Jezero')).toBeOnTheScreen();
});

test('leaving is confirmed although its response is lost', async () => {
  apiMock.onDelete('/team/members/user-1').networkError();

  await leaveProperty();

  expect(screen.getByText('You left Vila Jezero')).toBeOnTheScreen();
});

test('a removal by an owner is reported although the user then tried to leave', async () => {
  apiMock.onDelete('/team/members/user-1').reply(404, { code: 'not_found' });

  await leaveProperty();

  expect(screen.getByText(/You no longer have access to Vila Jezero/)).toBeOnTheScreen();
});
