import { screen } from '@testing-library/react-native';

import { apiMock, createPendingReply, listRequestBodies } from '../../../../jest/apiMock';
import { AS_CLEANER } from '../../../../jest/fixtures';
import { pressButton, pressControl } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { RoomsScreen } from '../screens/CleaningScreen';

const STATUS_URL = '/units/unit-1/cleaning-status';
const CLEANING = { id: 'cleaning-1', cleanedAt: '2027-06-10T09:05:00Z', userName: 'Vesna Pirc' };
const DIRTY_ITEM = { unitId: 'unit-1', unitName: 'Family 1', status: 'dirty', cleaning: null };
const CLEANED_ITEM = { ...DIRTY_ITEM, status: 'clean', cleaning: CLEANING };
const TURNOVER_TASK = {
  unitId: 'unit-1',
  unitName: 'Family 1',
  urgency: 'arrival',
  presence: 'empty',
  departure: '2027-06-10',
  arrivingParty: {
    adults: 2,
    children: 2,
    cleaningNote: 'cot',
    date: '2027-06-10',
    time: '15:00:00',
  },
};
const SERVICE_TASK = {
  unitId: 'unit-2',
  unitName: 'Triglav',
  urgency: 'service',
  presence: 'staying',
  departure: null,
  stayingParty: { adults: 3, children: 0, cleaningNote: '', spentNightCount: 3 },
};

async function renderRooms(fields, services) {
  const list = { date: '2027-06-10', items: [DIRTY_ITEM], todayTasks: [], tomorrowTasks: [] };
  apiMock.onGet('/housekeeping').replyOnce(200, { ...list, ...fields });
  apiMock.onGet('/housekeeping').reply(createPendingReply);
  await renderScreen(RoomsScreen, { property: AS_CLEANER, services });
  await screen.findByRole('radio', { name: 'Today' });
}

test('a task says who has left and who arrives', async () => {
  await renderRooms({ todayTasks: [TURNOVER_TASK] });

  expect(screen.getByText('Out today · 2 + 2 arrive 15:00 · cot')).toBeOnTheScreen();
});

test('Clean moves a room to Done, with its time and author', async () => {
  apiMock.onPut(STATUS_URL).reply(200, CLEANED_ITEM);
  await renderRooms({ todayTasks: [TURNOVER_TASK] });

  await pressButton('Mark Family 1 clean');

  expect(await screen.findByText('Clean at 11:05 · Vesna Pirc')).toBeOnTheScreen();
});

test('Clean after a departure covers a later check-out', async () => {
  apiMock.onPut(STATUS_URL).reply(createPendingReply);
  await renderRooms({ todayTasks: [TURNOVER_TASK] });

  await pressButton('Mark Family 1 clean');

  await screen.findByRole('button', { name: 'Mark Family 1 clean', busy: true });
  expect(listRequestBodies('put', STATUS_URL)).toEqual([
    { status: 'clean', coversDeparture: true },
  ]);
});

test('a failed Clean keeps the task', async () => {
  apiMock.onPut(STATUS_URL).reply(429, { code: 'rate_limited' });
  await renderRooms({ todayTasks: [TURNOVER_TASK] });

  await pressButton('Mark Family 1 clean');

  await screen.findByText(/^Too many/);
  expect(
    screen.getByRole('button', { name: 'Mark Family 1 clean', busy: false }),
  ).toBeOnTheScreen();
});

test('a cleaning can be undone', async () => {
  apiMock.onPost('/cleanings/cleaning-1/undo').reply(204);
  await renderRooms({ items: [CLEANED_ITEM] });

  await pressButton('Undo cleaning of Family 1');

  expect(await screen.findByText('Cleaning of Family 1 undone')).toBeOnTheScreen();
});

test('a room without a task can be put on the list', async () => {
  apiMock.onPut(STATUS_URL).reply(200, DIRTY_ITEM);
  await renderRooms({ items: [{ ...DIRTY_ITEM, status: 'clean' }] });
  await pressButton('1 other room');

  await pressButton('Add to list: Family 1');

  expect(await screen.findByText('Family 1 is on the list')).toBeOnTheScreen();
});

test('a task of tomorrow cannot be marked clean', async () => {
  await renderRooms({ tomorrowTasks: [SERVICE_TASK] });

  await pressControl('radio', 'Tomorrow');

  expect(await screen.findByText('Triglav')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Mark Triglav clean' })).toBeNull();
});

test('a list from yesterday opens on its second day', async () => {
  await renderRooms({ date: '2027-06-09', tomorrowTasks: [SERVICE_TASK] });

  expect(screen.getByText('Triglav')).toBeOnTheScreen();
});

test('the list is shared as text', async () => {
  const shareText = jest.fn().mockResolvedValue();
  await renderRooms({ todayTasks: [TURNOVER_TASK, SERVICE_TASK] }, { sharing: { shareText } });

  await pressButton('Share the list');

  expect(shareText.mock.calls[0][0].split('\n')).toEqual([
    'Cleaning at Vila Jezero, Thu 10 Jun',
    '',
    'First: guests arrive',
    '• Family 1: By 15:00 · Out today · 2 + 2 arrive 15:00 · cot',
    '',
    'Then',
    '• Triglav: Staying · 3 guests · after 3 nights',
  ]);
});
