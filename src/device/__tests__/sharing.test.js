import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { sharing } from '../sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_FILE = { name: 'nights.csv', mimeType: 'text/csv', content: 'Žiga' };

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

test('the file is still readable when the share sheet closes', async () => {
  await sharing.shareFile(CSV_FILE);

  expect(await getSharedFile().text()).toBe('Žiga');
});

test('the file is deleted after a delay', async () => {
  await sharing.shareFile(CSV_FILE);

  jest.runOnlyPendingTimers();

  expect(getSharedFile().exists).toBe(false);
});

test('the file is deleted when sharing fails', async () => {
  shareAsync.mockRejectedValueOnce(new Error('No activity'));
  await expect(sharing.shareFile(CSV_FILE)).rejects.toThrow('No activity');

  jest.runOnlyPendingTimers();

  expect(getSharedFile().exists).toBe(false);
});
