import { screen, userEvent } from '@testing-library/react-native';

import { apiMock, createPendingReply } from '../../../../jest/apiMock';
import { pressButton, pressControl } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { buildStatistics, COMPARISON } from '../../../../jest/statisticsFixtures';
import { statisticsRoutes } from '../routes';
import { StatisticsScreen } from '../screens/StatisticsScreen';

const renderList = jest.fn(() => null);
const ROUTES = [...statisticsRoutes, { name: 'FilteredReservations', component: ListScreen }];

function ListScreen({ route }) {
  return renderList(route.params);
}

async function renderStatistics(fields) {
  renderList.mockClear();
  apiMock.onGet('/stats').reply(200, buildStatistics(fields));
  await renderScreen(StatisticsScreen, { routes: ROUTES });
}

function findButton(name) {
  return screen.findByRole('button', { name });
}

function getOpenedFilters() {
  return renderList.mock.lastCall[0].filters;
}

test('a skeleton is shown while loading', async () => {
  apiMock.onGet('/stats').reply(createPendingReply);
  await renderScreen(StatisticsScreen);

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  apiMock.onGet('/stats').reply(429, { code: 'rate_limited' });
  await renderScreen(StatisticsScreen);
  await findButton('Retry');
  apiMock.onGet('/stats').reply(200, buildStatistics());

  await pressButton('Retry');

  expect(await findButton('Occupancy, 50.0%')).toBeOnTheScreen();
});

test('Last month requests the previous calendar month', async () => {
  await renderStatistics();

  await pressControl('radio', 'Last month');
  await findButton('Occupancy, 50.0%');

  expect(apiMock.history.get.at(-1).params).toMatchObject({ from: '2027-05-01', to: '2027-05-31' });
});

test('the picker refuses a period of more than five years', async () => {
  await renderStatistics();
  await pressControl('radio', 'Custom');

  await userEvent.press(await screen.findByLabelText('Thursday 10 June 2027'));
  await pressButton(/June 2027/);
  for (let index = 0; index < 5; index += 1) await pressButton('Next year');
  await pressButton('June 2032');
  await userEvent.press(screen.getByLabelText('Thursday 10 June 2032'));

  expect(screen.getByText('Choose a period of at most 5 years')).toBeOnTheScreen();
  expect(await findButton('Done')).toBeDisabled();
});

test('a period without sold nights has not enough data', async () => {
  await renderStatistics({ soldNights: 0, reservationCount: 0, adr: null });

  expect(await screen.findByText('Not enough data for this period')).toBeOnTheScreen();
  expect(screen.queryByText('ADR')).not.toBeOnTheScreen();
});

test('a period without sold nights still shows its payments', async () => {
  await renderStatistics({ soldNights: 0, reservationCount: 0, adr: null });

  expect(await screen.findByText('Cash')).toBeOnTheScreen();
});

test.each([
  'Occupancy, 50.0%, Up 10.0 pts on last year',
  'ADR, €100.01, Down 20.0% on last year',
  'Revenue, €3,000, Same as last year',
])('a headline figure states its change: %s', async (label) => {
  await renderStatistics({ comparison: COMPARISON });

  expect(await findButton(label)).toBeOnTheScreen();
});

test('last year is not mentioned without a comparison', async () => {
  await renderStatistics();
  await findButton('Occupancy, 50.0%');

  expect(screen.queryByText(/last year/i)).not.toBeOnTheScreen();
});

test('the revenue card opens the exact amount', async () => {
  await renderStatistics();

  await pressButton('Revenue, €3,000');

  expect(await screen.findByText('€3,000.30')).toBeOnTheScreen();
});

test('the line chart has a text summary', async () => {
  await renderStatistics();

  const name = 'Daily occupancy chart. Highest: 100.0% on 3 June. Lowest: 0.0% on 1 June.';
  expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
});

test('a unit opens its sold stays in the period', async () => {
  await renderStatistics();

  await pressButton(/^Attic/);

  expect(getOpenedFilters()).toEqual({
    from: '2027-06-01',
    to: '2027-06-30',
    dateField: 'stay',
    isSold: true,
    unit: ['unit-2'],
  });
});

test('Unknown opens the stays without a country', async () => {
  await renderStatistics({ reservationsByCountry: [{ countryCode: null, reservationCount: 16 }] });

  await pressButton(/^Unknown/);

  expect(getOpenedFilters().country).toEqual(['unknown']);
});

test('the cancellation rate opens the cancelled reservations', async () => {
  await renderStatistics();

  await pressButton(/Cancellation rate/);

  expect(getOpenedFilters().status).toEqual(['cancelled']);
});

test('Other opens the full ranking', async () => {
  await renderStatistics();

  await pressButton('Other, 12.5%, 2 reservations');

  expect(await findButton('France, 6.3%, 1 reservation')).toBeOnTheScreen();
});

test('the notice about estimates opens the stays with an estimated price', async () => {
  await renderStatistics({ estimatedRevenue: '200.00' });

  await pressButton('Review prices');

  expect(getOpenedFilters()).toMatchObject({ from: '2027-06-01', priceEstimated: true });
});

test('a lead time without booking dates is shown as not known', async () => {
  await renderStatistics({ averageLeadTimeDays: null });

  expect(await screen.findByText('Not known')).toBeOnTheScreen();
});
