import { screen, waitFor } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';

import { apiMock } from '../../../../jest/apiMock';
import { pressButton } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { ExportButton } from '../components/ExportButton';

const sharing = { shareFile: jest.fn() };

function ExportScreen() {
  return <ExportButton period={{ startDate: '2027-06-01', endDate: '2027-06-30' }} />;
}

async function startExport(decimalSeparator = '.', fileName = /Nights/) {
  sharing.shareFile.mockClear();
  getLocales.mockReturnValue([{ languageCode: 'en', regionCode: 'GB', decimalSeparator }]);
  await renderScreen(ExportScreen, { services: { sharing } });
  await pressButton('Export');
  await pressButton(fileName);
}

function waitUntilShared() {
  return waitFor(() => expect(sharing.shareFile).toHaveBeenCalled());
}

test.each([
  ['kept', '\uFEFFDate\r\n'],
  ['removed', 'Date\r\n'],
])('the file has one byte order mark when decoding %s it', async (_, responseText) => {
  apiMock.onGet('/exports/nights').reply(200, responseText, { 'Content-Type': 'text/csv' });

  await startExport();
  await waitUntilShared();

  expect(sharing.shareFile).toHaveBeenCalledWith({
    name: 'nights_2027-06-01_2027-06-30.csv',
    mimeType: 'text/csv',
    content: '\uFEFFDate\r\n',
  });
});

test('a phone with a decimal comma exports with semicolons', async () => {
  apiMock.onGet('/exports/nights').reply(200, 'Date\r\n', { 'Content-Type': 'text/csv' });

  await startExport(',');
  await waitUntilShared();

  expect(apiMock.history.get.at(-1).params.dialect).toBe('semicolon');
});

test('the workbook is shared as bytes, in the language of the app', async () => {
  apiMock.onGet('/exports/workbook.xlsx').reply(200, new Uint8Array([80, 75]).buffer, {});

  await startExport('.', /Accountant’s workbook/);
  await waitUntilShared();

  expect(apiMock.history.get.at(-1).params.language).toBe('en');
  expect(sharing.shareFile.mock.lastCall[0]).toMatchObject({
    name: 'accounts_2027-06-01_2027-06-30.xlsx',
    content: new Uint8Array([80, 75]),
  });
});

test('a refused export shows the reason and shares nothing', async () => {
  apiMock.onGet('/exports/nights').reply(403, { code: 'forbidden' });

  await startExport();

  expect(await screen.findByText('Only an owner can do this.')).toBeOnTheScreen();
  expect(sharing.shareFile).not.toHaveBeenCalled();
});

test('exports are disabled offline', async () => {
  apiMock.onGet().networkError();

  await startExport();

  expect(await screen.findByText('Exporting needs a connection.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Nights/ })).toBeDisabled();
});
