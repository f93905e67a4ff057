import { screen, waitFor } from '@testing-library/react-native';

import { apiMock } from '../../../../jest/apiMock';
import { pressButton } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { GuestBookExportCard } from '../components/GuestBookExportCard';

async function exportGuestBook(shareFile) {
  apiMock.onGet('/registration/guest-book').reply(200, 'Name\r\n', { 'Content-Type': 'text/csv' });
  await renderScreen(GuestBookExportCard, { services: { sharing: { shareFile } } });
  await pressButton('Export as CSV');
}

test('the export covers the year to date', async () => {
  const shareFile = jest.fn();

  await exportGuestBook(shareFile);

  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  expect(shareFile.mock.calls[0][0].name).toBe('guest-book_2027-01-01_2027-06-10.csv');
});

test('a failure to share is shown', async () => {
  await exportGuestBook(jest.fn().mockRejectedValue(new Error('No space left on device')));

  expect(await screen.findByText(/went wrong/)).toBeOnTheScreen();
});
