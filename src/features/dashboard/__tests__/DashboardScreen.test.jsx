import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { apiMock, createPendingReply, listRequestBodies } from '../../../../jest/apiMock';
import { AS_STAFF, buildReservation } from '../../../../jest/fixtures';
import { pressButton } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { Text } from '../../../components';
import { usePreferencesStore } from '../../../stores/preferencesStore';
import { shiftDate } from '../../../utils/dates';
import { dashboardRoutes } from '../routes';
import { DashboardScreen } from '../screens/DashboardScreen';

const ARRIVING_STAY = buildReservation({ dueAction: 'check_in', guestCountry: null });

function DetailScreen({ route }) {
  return <Text>Detail of {route.params.reservationId}</Text>;
}

function ImportScreen() {
  return <Text>Import screen</Text>;
}

function buildStays(count) {
  return Array.from({ length: count }, (_, index) => ({
    ...ARRIVING_STAY,
    id: `stay-${index}`,
    mainGuestName: `Guest ${index}`,
  }));
}

function buildDashboard(date, fields) {
  return {
    date,
    dailyOccupancy: Array.from({ length: 7 }, (_, index) => ({
      date: shiftDate('2027-06-10', index),
      soldUnitCount: index,
      activeUnitCount: 10,
      occupancyPct: index * 10,
    })),
    arrivals: [],
    departures: [],
    inHouse: [],
    newestReservations: [],
    nextArrival: null,
    attentionItems: [],
    ...fields,
  };
}

async function renderDashboard(fields, property) {
  apiMock.onGet('/dashboard').reply(({ params }) => [200, buildDashboard(params.date, fields)]);
  const routes = [
    ...dashboardRoutes,
    { name: 'ReservationDetail', component: DetailScreen },
    { name: 'Import', component: ImportScreen },
  ];
  await renderScreen(DashboardScreen, { routes, property });
  await screen.findByText('0 of 10 units occupied');
}

test('a skeleton is shown until the first response', async () => {
  apiMock.onGet('/dashboard').reply(createPendingReply);

  await renderScreen(DashboardScreen);

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('a date that fails to load offers Retry instead of the previous lists', async () => {
  await renderDashboard({ arrivals: [ARRIVING_STAY] });
  apiMock.onGet('/dashboard').reply(429, { code: 'rate_limited' });

  await pressButton('Next day');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText('Lena Hoffmann')).toBeNull();
});

test('a first step opens its screen', async () => {
  await renderDashboard({ newestReservations: [] });

  await pressButton(/Bring your bookings/);

  expect(await screen.findByText('Import screen')).toBeOnTheScreen();
});

test('the first steps are hidden once the property has a reservation', async () => {
  await renderDashboard({ newestReservations: [ARRIVING_STAY] });

  expect(screen.queryByText('First steps')).toBeNull();
});

test('opening a first step pins the first steps of the property', async () => {
  await renderDashboard({ newestReservations: [] });

  await pressButton(/Bring your bookings/);

  expect(usePreferencesStore.getState().firstStepsPropertyId).toBe(ARRIVING_STAY.propertyId);
});

describe('pinned first steps', () => {
  beforeEach(async () => {
    usePreferencesStore.setState({ firstStepsPropertyId: ARRIVING_STAY.propertyId });
    await renderDashboard({ newestReservations: [ARRIVING_STAY] });
  });

  test('are shown although the property has a reservation', () => {
    expect(screen.getByText('First steps')).toBeOnTheScreen();
  });

  test('can be hidden', async () => {
    await pressButton('Hide');

    expect(screen.queryByText('First steps')).toBeNull();
  });
});

test('the first steps are hidden from staff', async () => {
  await renderDashboard({ newestReservations: [] }, AS_STAFF);

  expect(screen.queryByText('First steps')).toBeNull();
});

test('a day without arrivals names the next one', async () => {
  await renderDashboard({ nextArrival: buildReservation({ arrival: '2027-06-11' }) });

  expect(screen.getByText('Next arrival: tomorrow, Lake Suite')).toBeOnTheScreen();
});

test('a bar of the week picks its date', async () => {
  await renderDashboard();

  await userEvent.press(screen.getByRole('radio', { name: 'Sunday 13 June 2027, 30%' }));

  expect(await screen.findByText('No arrivals on this day')).toBeOnTheScreen();
  expect(screen.getByText('3 of 10 units occupied')).toBeOnTheScreen();
});

test("today changes at the property's midnight", async () => {
  jest.setSystemTime(new Date('2027-06-10T11:59:00Z'));
  await renderDashboard({}, { timeZone: 'Pacific/Auckland' });

  await act(() => jest.advanceTimersByTimeAsync(70_000));

  expect(await screen.findByText('Today, Fri 11 Jun')).toBeOnTheScreen();
});

test('Check in on a row sends the version of its stay', async () => {
  const url = '/reservations/reservation-1/check-in';
  apiMock.onPost(url).reply(createPendingReply);
  await renderDashboard({ arrivals: [{ ...ARRIVING_STAY, version: 4 }] });

  await pressButton('Check in Lena Hoffmann');

  await screen.findByRole('button', { name: 'Check in Lena Hoffmann', busy: true });
  expect(listRequestBodies('post', url)).toEqual([{ version: 4 }]);
});

test('arrivals that are checked in are listed last', async () => {
  const [firstStay, secondStay] = buildStays(2);
  await renderDashboard({
    arrivals: [{ ...firstStay, status: 'checked_in', dueAction: null }, secondStay],
  });

  expect(screen.getAllByText(/^Guest \d$/)[0]).toHaveTextContent('Guest 1');
});

test('a list of 200 stays mounts five rows', async () => {
  await renderDashboard({ inHouse: buildStays(200) });

  expect(screen.getAllByText(/^Guest \d+$/)).toHaveLength(5);
});

test('the full list can be searched', async () => {
  await renderDashboard({ inHouse: buildStays(200) });
  await pressButton('See all 200');

  await fireEvent.changeText(await screen.findByRole('searchbox'), 'guest 199');

  expect(await screen.findByText('1 of 200 reservations')).toBeOnTheScreen();
});

test('an attention item with one stay opens its detail', async () => {
  await renderDashboard({
    attentionItems: [{ kind: 'overdue_arrival', count: 1, stays: [ARRIVING_STAY] }],
  });

  await pressButton(/1 arrival is overdue/);

  expect(await screen.findByText('Detail of reservation-1')).toBeOnTheScreen();
});

test('an unknown attention kind is hidden', async () => {
  await renderDashboard({ attentionItems: [{ kind: 'unknown_kind', count: 1, stays: [] }] });

  expect(screen.queryByLabelText('Needs attention')).toBeNull();
});
