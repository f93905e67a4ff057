import { useQuery } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { apiMock } from '../../../jest/apiMock';
import { mockWebSocket } from '../../../jest/pushService';
import { renderScreen } from '../../../jest/renderScreen';
import { Text } from '../../components';
import { useLiveUpdates } from '../liveUpdates';

const fetchStatus = jest.fn();

function StatusScreen() {
  useLiveUpdates();
  const { data: status } = useQuery({ queryKey: ['status'], queryFn: fetchStatus });
  return <Text>{status}</Text>;
}

test('a change that is reported during the first load of a screen is displayed', async () => {
  apiMock.onPut('/devices/current').reply(200, { token: 'token-1' });
  const webSockets = mockWebSocket();
  const firstResponse = Promise.withResolvers();
  fetchStatus.mockReturnValueOnce(firstResponse.promise).mockResolvedValue('Cancelled');
  await renderScreen(StatusScreen);
  await waitFor(() => expect(webSockets).toHaveLength(1));

  await act(() => webSockets[0].receiveMessage({ type: 'changed' }));
  await act(() => firstResponse.resolve('Confirmed'));

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});
