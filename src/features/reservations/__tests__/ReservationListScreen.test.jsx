import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiMock, createPendingReply } from '../../../../jest/apiMock';
import { buildReservation, CHANNELS } from '../../../../jest/fixtures';
import { pressControl } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { FilteredReservationsScreen } from '../screens/FilteredReservationsScreen';
import { ReservationListScreen } from '../screens/ReservationListScreen';

const PAGE = { items: [buildReservation()], nextCursor: null, totalCount: 1 };
const EMPTY_PAGE = { items: [], nextCursor: null, totalCount: 0 };

beforeEach(() => {
  apiMock.onGet('/channels').reply(200, { items: CHANNELS });
  apiMock.onGet('/units').reply(200, { items: [{ id: 'unit-1', name: 'Lake Suite' }] });
});

async function renderList(page = PAGE) {
  apiMock.onGet('/reservations').reply(200, page);
  await renderScreen(ReservationListScreen);
  await screen.findByRole('searchbox');
}

async function openFilter(title) {
  await pressControl('button', 'Filters');
  await pressControl('button', new RegExp(title));
}

function expectLastParams(expected) {
  return waitFor(() => {
    const request = apiMock.history.get.findLast(({ url }) => url === '/reservations');
    expect(request.params).toMatchObject(expected);
  });
}

test('a skeleton is shown while the first page loads', async () => {
  apiMock.onGet('/reservations').reply(createPendingReply);
  await renderScreen(ReservationListScreen);
  await screen.findByRole('searchbox');

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('a property without reservations offers to add one', async () => {
  await renderList(EMPTY_PAGE);

  expect(await screen.findByRole('button', { name: 'Add a reservation' })).toBeOnTheScreen();
});

test('a search without results says that nothing matches', async () => {
  await renderList(EMPTY_PAGE);

  await fireEvent.changeText(screen.getByRole('searchbox'), 'Novak');

  expect(await screen.findByText('Nothing matches your search')).toBeOnTheScreen();
});

test('an offline search lists the cached reservations that match', async () => {
  const other = buildReservation({ id: 'reservation-2', mainGuestName: 'Ana Novak' });
  await renderList({ ...PAGE, items: [...PAGE.items, other], totalCount: 2 });
  apiMock.onGet('/reservations').networkError();

  await fireEvent.changeText(screen.getByRole('searchbox'), 'Novak');

  expect(await screen.findByText(/^1 match saved on this phone/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Ana Novak/ })).toBeOnTheScreen();
});

test('an offline search without a cached match does not say that nothing matches', async () => {
  await renderList();
  apiMock.onGet('/reservations').networkError();

  await fireEvent.changeText(screen.getByRole('searchbox'), 'Novak');

  expect(await screen.findByText('Can’t reach Keyrack')).toBeOnTheScreen();
});

test('a capped count is shown as a lower bound', async () => {
  await renderList({ ...PAGE, totalCount: 1000, isCountCapped: true });

  await pressControl('radio', 'All');

  expect(await screen.findByText('More than 1,000 reservations')).toBeOnTheScreen();
});

test('a date whose arrivals can continue on the next page has no count', async () => {
  apiMock.onGet('/reservations').replyOnce(200, { ...PAGE, nextCursor: 'next', totalCount: 2 });
  apiMock.onGet('/reservations').reply(createPendingReply);
  await renderScreen(ReservationListScreen);

  await screen.findByRole('heading', { name: 'Today, Thu 10 Jun' });

  expect(screen.queryByText('1 arrival')).toBeNull();
});

test('removing the chip of a filter returns to the segment', async () => {
  await renderList();
  await openFilter('Dates');
  await pressControl('radio', 'Tomorrow');
  await pressControl('button', /^Show/);

  await pressControl('button', /^Remove filter: Arrival/);

  expect(screen.getByRole('radio', { name: 'Upcoming' })).toBeChecked();
});

test('opening the list requests only its first page', async () => {
  await renderList();
  await screen.findByText('1 arrival');

  expect(apiMock.history.get.map(({ url }) => url)).toEqual(['/reservations']);
});

test.each([
  ['Channel', 'Booking.com', { channel: ['channel-2'] }],
  ['Unit', 'Lake Suite', { unit: ['unit-1'] }],
])('the %s filter can select %s', async (filterTitle, optionLabel, expected) => {
  await renderList();

  await openFilter(filterTitle);
  await pressControl('checkbox', new RegExp(`^${optionLabel}`));

  await expectLastParams(expected);
});

test("a failed load of a filter's options can be retried", async () => {
  apiMock.onGet('/channels').reply(429, { code: 'rate_limited' });
  await renderList();
  await openFilter('Channel');
  await screen.findByRole('button', { name: 'Retry' });
  apiMock.onGet('/channels').reply(200, { items: CHANNELS });

  await pressControl('button', 'Retry');

  expect(await screen.findByRole('checkbox', { name: /^Direct/ })).toBeOnTheScreen();
});

test('several statuses can be selected', async () => {
  await renderList();

  await openFilter('Status');
  await pressControl('checkbox', /^Cancelled/);
  await pressControl('checkbox', /^No-show/);

  await expectLastParams({ status: ['cancelled', 'no_show'] });
});

test.each([
  ['Arrival', 'Next 7 days', { dateField: 'arrival', from: '2027-06-10', to: '2027-06-16' }],
  ['Departure', 'Next month', { dateField: 'departure', from: '2027-07-01', to: '2027-07-31' }],
  ['Created', 'Yesterday', { dateField: 'created', from: '2027-06-09', to: '2027-06-09' }],
])('%s can be filtered by the preset %s', async (dateFieldLabel, presetLabel, expected) => {
  await renderList();

  await openFilter('Dates');
  await pressControl('radio', dateFieldLabel);
  await pressControl('radio', presetLabel);

  await expectLastParams(expected);
});

test('the actions of a reservation that fails to load offer Retry', async () => {
  apiMock.onGet('/reservations/reservation-1').reply(429, { code: 'rate_limited' });
  await renderList();

  await fireEvent(await screen.findByRole('button', { name: /^Lena Hoffmann/ }), 'longPress');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a failed next page can be retried', async () => {
  const nextItems = [buildReservation({ id: 'reservation-2', mainGuestName: 'Ana Novak' })];
  apiMock.onGet('/reservations').replyOnce(200, { ...PAGE, nextCursor: 'next', totalCount: 2 });
  apiMock.onGet('/reservations').replyOnce(429, { code: 'rate_limited' });
  await renderList({ ...PAGE, items: nextItems });

  await pressControl('button', 'Retry');

  expect(await screen.findByRole('button', { name: /^Ana Novak/ })).toBeOnTheScreen();
});

test('the filtered list requests the filters of its route', async () => {
  const filters = { dateField: 'stay', from: '2027-06-01', to: '2027-06-30', country: ['DE'] };
  apiMock.onGet('/reservations').reply(200, PAGE);

  await renderScreen(FilteredReservationsScreen, { params: { title: 'Germany', filters } });
  await screen.findByText('1 reservation');

  await expectLastParams(filters);
});
