import { act, screen, userEvent } from '@testing-library/react-native';

import { ARRIVING_STAY, renderDashboard } from './renderDashboard';
import { apiMock, createPendingReply, listRequestBodies } from '../../../../jest/apiMock';
import { buildReservation, PROPERTY } from '../../../../jest/fixtures';
import { pressButton } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { DashboardScreen } from '../screens/DashboardScreen';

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

describe('free units', () => {
  const freeUnits = Array.from({ length: 12 }, (_, index) => ({
    id: `unit-${index}`,
    name: `Double ${index}`,
  }));

  test('a name starts the booking of that unit for tonight', async () => {
    await renderDashboard({ freeUnits });

    await pressButton('Book Double 1');

    expect(
      await screen.findByText('NewReservation unit-1 2027-06-10 2027-06-11'),
    ).toBeOnTheScreen();
  });

  test('the names that do not fit are in a sheet', async () => {
    await renderDashboard({ freeUnits });

    await pressButton('Show all 12 free units');

    expect(await screen.findByRole('button', { name: 'Book Double 11' })).toBeOnTheScreen();
  });

  test('held and blocked units are counted beside the occupied ones', async () => {
    const uses = ['blocked', 'held', 'blocked'];
    await renderDashboard({
      unavailableUnits: uses.map((use, index) => ({ ...freeUnits[index], use })),
    });

    expect(screen.getByText('1 held · 2 blocked')).toBeOnTheScreen();
  });
});

test('a day with payments offers its takings', async () => {
  await renderDashboard({ hasPayments: true });

  expect(await screen.findByText('Day’s takings')).toBeOnTheScreen();
});

test('a day without payments does not offer its takings', async () => {
  await renderDashboard({ newestReservations: [ARRIVING_STAY] }, { showsCleaningStatus: true });

  await screen.findByText('Cleaning');
  expect(screen.queryByText('Day’s takings')).not.toBeOnTheScreen();
});

describe('first steps', () => {
  const firstSteps = [
    { name: 'import', isDone: true },
    { name: 'registration', isDone: false },
  ];

  test('show their progress', async () => {
    await renderDashboard({ firstSteps });

    expect(screen.getByText('First steps · 1 of 2')).toBeOnTheScreen();
  });

  test('leave out those that are done', async () => {
    await renderDashboard({ firstSteps });

    expect(screen.queryByText('Bring your reservations')).not.toBeOnTheScreen();
  });

  test('open their screens', async () => {
    await renderDashboard({ firstSteps });

    await pressButton(/Register guests automatically/);

    expect(await screen.findByText('RegistrationSettings')).toBeOnTheScreen();
  });

  test('are hidden for the whole property', async () => {
    const url = `/properties/${PROPERTY.id}`;
    apiMock.onPut(url).reply(200, PROPERTY);
    await renderDashboard({ firstSteps });

    await pressButton('Hide');

    await screen.findByText(/^Hidden/);
    expect(listRequestBodies('put', url)).toEqual([{ firstStepsHidden: true }]);
  });
});

describe('attention items', () => {
  const attentionItems = [
    { kind: 'overdue_arrival', count: 1, stays: [ARRIVING_STAY] },
    { kind: 'blocked_stay', count: 1, stays: [ARRIVING_STAY] },
  ];

  test('only the first is shown', async () => {
    await renderDashboard({ attentionItems });

    expect(screen.queryByText('1 stay is in a blocked unit')).toBeNull();
  });

  test('the others can be expanded', async () => {
    await renderDashboard({ attentionItems });

    await pressButton(/1 more/);

    expect(screen.getByText('1 stay is in a blocked unit')).toBeOnTheScreen();
  });

  test('an item with one stay opens its detail', async () => {
    await renderDashboard({ attentionItems });

    await pressButton(/1 arrival is overdue/);

    expect(await screen.findByText('ReservationDetail reservation-1')).toBeOnTheScreen();
  });

  test('an unknown kind is hidden', async () => {
    await renderDashboard({ attentionItems: [{ kind: 'unknown_kind', count: 1, stays: [] }] });

    expect(screen.queryByLabelText('Needs attention')).toBeNull();
  });
});

test('the switcher shows the day of each property', async () => {
  const otherProperty = { ...PROPERTY, id: 'property-2', name: 'Hotel Planina' };
  const day = { arrivalCount: 3, departureCount: 1, freeUnitCount: 2, occupancyPct: 75 };
  apiMock.onGet('/properties').reply(200, { items: [PROPERTY, otherProperty] });
  apiMock
    .onGet('/dashboard/properties')
    .reply(200, { items: [{ ...day, propertyId: 'property-2' }] });
  await renderDashboard();

  await pressButton(/Switch property/);

  expect(
    await screen.findByText('3 arrivals · 1 departure 75% occupied · 2 free tonight'),
  ).toBeOnTheScreen();
});
