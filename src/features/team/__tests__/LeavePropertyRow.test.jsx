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

test('leaving is confirmed instead of being reported as a loss of access', async () => {
  apiMock.onGet('/properties').replyOnce(200, { items: [PROPERTY] });
  apiMock.onGet('/properties').reply(200, { items: [] });
  apiMock.onDelete('/team/members/user-1').reply(204);
  await renderScreen(SettingsScreen);

  await pressButton(/Leave this property/);
  await pressButton('Leave');
  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(screen.getByText('You left Vila Jezero')).toBeOnTheScreen();
});
