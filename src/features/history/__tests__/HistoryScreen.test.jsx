import { screen } from '@testing-library/react-native';

import { apiMock } from '../../../../jest/apiMock';
import { pressControl } from '../../../../jest/interactions';
import {
  buildHistoryEntry,
  renderReservationScreen,
  RESERVATION_URL,
} from '../../../../jest/reservationDetail';
import { HistoryScreen } from '../screens/HistoryScreen';

const HISTORY_URL = `${RESERVATION_URL}/history`;

const buildChange = (field, before, after) => ({ changes: [{ field, before, after }] });

function renderHistory(entryFields, property) {
  apiMock
    .onGet(HISTORY_URL)
    .reply(200, { items: [buildHistoryEntry(entryFields)], nextCursor: null });
  return renderReservationScreen(HistoryScreen, {}, property);
}

test.each([
  ['Departure: 14 Jun → 12 Jun', buildChange('departure', '2027-06-14', '2027-06-12')],
  ['Total price: €670.00 → €335.00', buildChange('totalPrice', '670.00', '335.00')],
  ['Children: 0 → 1', buildChange('children', 0, 1)],
  ['Country: Germany', buildChange('guestCountry', null, 'DE')],
  ['Note: removed (was “Cot”)', buildChange('note', 'Cot', '')],
  ['Moved to another unit from 12 Jun', { action: 'moved', details: { fromDate: '2027-06-12' } }],
  [
    'Refund of €20.00 · Card',
    { action: 'payment_added', details: { kind: 'refund', amount: '20.00', method: 'card' } },
  ],
  [
    'The unit is closed on 11 Jun.',
    { overriddenViolations: [{ code: 'closed', date: '2027-06-11' }] },
  ],
])('an entry reads "%s"', async (expectedText, entryFields) => {
  await renderHistory(entryFields);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the time is that of the property', async () => {
  await renderHistory({ createdAt: '2027-06-09T20:30:00Z' }, { timeZone: 'Asia/Tokyo' });

  expect(await screen.findByText('Luka Kranjc · 10 Jun, 05:30')).toBeOnTheScreen();
});

test('earlier entries are loaded on request', async () => {
  apiMock
    .onGet(HISTORY_URL)
    .replyOnce(200, { items: [buildHistoryEntry({ id: 2 })], nextCursor: 'page-2' });
  await renderHistory({ action: 'created' });

  await pressControl('button', 'Show earlier changes');

  expect(await screen.findByText('Reservation created')).toBeOnTheScreen();
});
