import { screen, waitFor } from '@testing-library/react-native';

import { CONTACT_URL, mockContact } from './contactFixtures';
import { apiMock } from '../../../../jest/apiMock';
import { pressButton } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { PersonalDataScreen } from '../screens/PersonalDataScreen';

const PREVIEW = {
  hasActiveStay: false,
  reservationCount: 2,
  amountDue: '0.00',
  refundAmount: '0.00',
  retainedEntryCount: 1,
  retainedUntil: '2028-12-31',
  deletedEntryCount: 1,
  isRetentionKnown: true,
};

function renderPersonalData(previewFields, services) {
  mockContact();
  apiMock.onGet(`${CONTACT_URL}/erasure`).reply(200, { ...PREVIEW, ...previewFields });
  return renderScreen(PersonalDataScreen, { params: { contactId: 'contact-1' }, services });
}

test('the export is shared as a JSON file', async () => {
  const data = { exportedAt: '2027-06-10T10:00:00Z', person: { name: 'Lena Hoffmann' } };
  apiMock.onGet(`${CONTACT_URL}/export`).reply(200, data);
  const sharing = { shareFile: jest.fn() };
  await renderPersonalData({}, { sharing });

  await pressButton('Export data');

  await waitFor(() =>
    expect(sharing.shareFile).toHaveBeenCalledWith({
      name: 'guest-data_2027-06-10.json',
      mimeType: 'application/json',
      content: JSON.stringify(data, null, 2),
    }),
  );
});

test.each([
  [{}, /the law requires it until 31 Dec 2028/],
  [{ amountDue: '120.00' }, /€120.00 is still due/],
  [{ refundAmount: '60.00' }, /€60.00 is still to be refunded/],
  [{ isRetentionKnown: false }, /only for Slovenia/],
])('the preview %j says %s', async (fields, expected) => {
  await renderPersonalData(fields);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('a guest with an active stay cannot be erased', async () => {
  await renderPersonalData({ hasActiveStay: true });

  expect(await screen.findByRole('button', { name: 'Erase data' })).toBeDisabled();
});

test('a cancelled confirmation erases nothing', async () => {
  await renderPersonalData();

  await pressButton('Erase data');
  await pressButton('Cancel');

  expect(apiMock.history.post).toEqual([]);
});
