import { fireEvent, screen } from '@testing-library/react-native';

import { apiMock } from '../../../../jest/apiMock';
import { renderScreen } from '../../../../jest/renderScreen';
import { GuestDirectoryScreen } from '../screens/GuestDirectoryScreen';

function renderEmptyDirectory() {
  apiMock.onGet('/contacts').reply(200, { items: [], nextCursor: null });
  return renderScreen(GuestDirectoryScreen);
}

test('an empty directory offers a new reservation', async () => {
  await renderEmptyDirectory();

  expect(await screen.findByRole('button', { name: 'New reservation' })).toBeOnTheScreen();
});

test('a search without results reports that nothing matches', async () => {
  await renderEmptyDirectory();
  await screen.findByText('No guests yet');

  await fireEvent.changeText(screen.getByLabelText(/^Search guests by name/), 'Novak');

  expect(await screen.findByText('Nothing matches your search')).toBeOnTheScreen();
});

test('a failed load offers Retry', async () => {
  apiMock.onGet('/contacts').reply(429, { code: 'rate_limited' });

  await renderScreen(GuestDirectoryScreen);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
