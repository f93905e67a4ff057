import { screen } from '@testing-library/react-native';

import { apiMock } from '../../../../jest/apiMock';
import { pressButton, pressControl } from '../../../../jest/interactions';
import { buildOutlook, buildPace, buildStatistics } from '../../../../jest/statisticsFixtures';
import {
  findButton,
  findRowsRequest,
  getOpenedParams,
  renderStatisticsScreen,
} from '../../../../jest/statisticsScreen';

async function openOutlook(monthFields) {
  const pace = buildPace(monthFields);
  apiMock.onGet('/stats').reply(200, buildStatistics());
  apiMock.onGet('/stats/outlook').reply(200, buildOutlook(pace));
  apiMock.onGet('/stats/pace').reply(200, pace);
  await renderStatisticsScreen();
  await pressControl('tab', 'Outlook');
}

async function openPace(fields) {
  await openOutlook(fields);
  await pressButton(/^August/);
}

test('a month states what is booked, last year, its pickup and its forecast', async () => {
  await openOutlook();

  const name =
    'August, €41,958, 6 pts ahead, 70% booked, last year 64%, +31 nights in 7 days, ' +
    'Forecast 89%, likely 84–94%';
  expect(await findButton(name)).toBeOnTheScreen();
});

test('a forecast of the booked nights has their percentage', async () => {
  await openOutlook({
    availableNights: 62,
    bookedNights: 4,
    bookedPct: 6.5,
    forecast: { nights: 4, lowerNights: 4, upperNights: 10, isSeasonal: true },
  });

  expect(await findButton(/ 7% booked.*Forecast 7%, likely 7–16%/)).toBeOnTheScreen();
});

test('a forecast from recent weeks says that it does not know the season', async () => {
  await openOutlook({ forecast: { ...buildPace().forecast, isSeasonal: false } });

  expect(await screen.findByText(/does not know the season/)).toBeOnTheScreen();
});

test('a missing forecast says what it needs', async () => {
  await openOutlook({ forecast: null, forecastGap: 'too_little_history' });

  expect(await screen.findByText(/A forecast needs more history/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Forecast/)).not.toBeOnTheScreen();
});

test('last year is not given without its booking dates', async () => {
  await openOutlook({ lastYearGap: 'unknown_booking_dates', trend: null, pacePoints: null });

  expect(await findButton(/^August, €41,958, 70% booked, \+31 nights/)).toBeOnTheScreen();
});

test('a property without bookings is told what to add', async () => {
  await openOutlook({ bookedNights: 0, lastYear: { ...buildPace().lastYear, finalNights: 0 } });

  expect(await screen.findByText('Nothing is booked yet')).toBeOnTheScreen();
});

test('the pickup opens its rows', async () => {
  await openOutlook();

  await pressButton(/^Pickup, last 7 days, \+64 nights/);

  expect(await findRowsRequest()).toMatchObject({ figure: 'pickup', to: '2028-05-31' });
});

test('the pace chart has a text summary', async () => {
  await openPace();

  const name =
    'Booking pace chart. Booked today: 70%, Same time last year: 64%, Forecast 89%, likely 84–94%';
  expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
});

test('the dates that are behind open Bulk edit, in date order', async () => {
  await openPace();

  await pressButton('Change prices');

  expect(getOpenedParams().ranges).toEqual([
    { from: '2027-08-23', to: '2027-08-26' },
    { from: '2027-08-29', to: '2027-08-31' },
  ]);
});

test('a range can be added to the selected dates', async () => {
  await openPace();

  await pressControl('checkbox', /Thu 5 – Sun 8 Aug/);

  expect(screen.getByText('11 dates selected')).toBeOnTheScreen();
});

test('a month without notable dates offers no price change', async () => {
  await openPace({ notableDates: [] });

  expect(await screen.findByText(/No dates are clearly ahead or behind/)).toBeOnTheScreen();
  expect(screen.queryByText('Change prices')).not.toBeOnTheScreen();
});
