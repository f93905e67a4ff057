import { screen, userEvent } from '@testing-library/react-native';

import { apiMock, createPendingReply } from '../../../../jest/apiMock';
import { pressButton, pressControl } from '../../../../jest/interactions';
import {
  buildStatistics,
  COMPARISON,
  SAME_TIME_COMPARISON,
} from '../../../../jest/statisticsFixtures';
import {
  findButton,
  getOpenedParams,
  findRowsRequest,
  renderStatisticsScreen,
} from '../../../../jest/statisticsScreen';

async function renderStatistics(fields) {
  apiMock.onGet('/stats').reply(200, buildStatistics(fields));
  await renderStatisticsScreen();
}

test('a skeleton is shown while loading', async () => {
  apiMock.onGet('/stats').reply(createPendingReply);
  await renderStatisticsScreen();

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  apiMock.onGet('/stats').reply(429, { code: 'rate_limited' });
  await renderStatisticsScreen();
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

test.each([
  ['This month', 'Next month', '2027-07-01', '2027-07-31'],
  ['Year', 'Previous year', '2026-01-01', '2026-12-31'],
])('from %s, the arrow %p requests %s to %s', async (segment, arrow, from, to) => {
  await renderStatistics();
  await pressControl('radio', segment);

  await pressButton(arrow);
  await findButton('Occupancy, 50.0%');

  expect(apiMock.history.get.at(-1).params).toMatchObject({ from, to });
});

test('the picker refuses a period of more than five years', async () => {
  await renderStatistics();
  await pressControl('radio', 'Custom');

  await userEvent.press(await screen.findByLabelText('Thursday 10 June 2027'));
  await pressButton(/^June 2027, choose/);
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

test('a period that has not ended says that it is compared with the same time', async () => {
  await renderStatistics({ comparison: SAME_TIME_COMPARISON });

  const note = 'Stayed and booked, against the same time last year.';
  expect(await screen.findByText(note)).toBeOnTheScreen();
});

test('unknown booking dates are explained in place of the changes', async () => {
  const comparison = { ...SAME_TIME_COMPARISON, isComparable: false, occupancyChangePoints: null };
  await renderStatistics({ comparison });

  expect(await findButton('Occupancy, 50.0%')).toBeOnTheScreen();
  expect(screen.getByText(/no fair comparison until this period ends/)).toBeOnTheScreen();
});

test('a period without sold nights still shows last year', async () => {
  await renderStatistics({ soldNights: 0, adr: null, comparison: SAME_TIME_COMPARISON });

  expect(await findButton(/June 2026, final/)).toHaveTextContent(/€4,500.00/);
});

test('an earlier period that has not ended is not called final', async () => {
  const comparison = { ...SAME_TIME_COMPARISON, from: '2027-01-01', to: '2027-12-31' };
  await renderStatistics({ comparison });

  expect(await findButton(/2027, so far/)).toBeOnTheScreen();
  expect(screen.queryByText(/final/)).not.toBeOnTheScreen();
});

test('a tile chooses the chart', async () => {
  await renderStatistics();

  await pressButton('ADR, €100.01');

  const name = 'ADR by day chart. Highest: €100.00, 2 Jun.';
  expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
});

test('the chosen tile opens its rows, each with its part of the period', async () => {
  await renderStatistics();

  await pressButton('Revenue, €3,000');

  expect(await findButton(/^Lena Hoffmann, €604.00/)).toHaveTextContent(
    /2 of 5 nights, €1,510.00 in all/,
  );
});

test.each([
  [/Same time last year.*€3,000/, { from: '2026-06-01', asOf: '2026-06-10' }],
  [/^Extras/, { figure: 'extras' }],
  [/^Total\b/, { figure: 'total_revenue' }],
  [/^Commission/, { figure: 'commission' }],
  [/Cash/, { figure: 'payments', method: 'cash' }],
  [/Cancellation rate/, { figure: 'cancellations' }],
  [/^Monday/, { weekday: 1 }],
])('%p opens the rows for %j', async (name, expected) => {
  await renderStatistics({ extrasRevenue: '40.00', comparison: SAME_TIME_COMPARISON });

  await pressButton(name);

  expect(await findRowsRequest()).toMatchObject(expected);
});

test('total revenue has no row for extras when there are only fees', async () => {
  await renderStatistics({ feeRevenue: '40.00' });
  await findButton(/^Cancellation and no-show fees/);

  expect(screen.queryByText('Extras')).not.toBeOnTheScreen();
});

test('the line chart has a text summary', async () => {
  await renderStatistics();

  const name = 'Daily occupancy chart. Highest: 100.0% on 3 June. Lowest: 0.0% on 1 June.';
  expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
});

test('the notice about estimates opens the stays with an estimated price', async () => {
  await renderStatistics({ estimatedRevenue: '200.00' });

  await pressButton('Review prices');

  expect(getOpenedParams().filters).toMatchObject({ from: '2027-06-01', priceEstimated: true });
});

test('a lead time without booking dates is shown as not known', async () => {
  await renderStatistics({ averageLeadTimeDays: null });

  expect(await screen.findByText('Not known')).toBeOnTheScreen();
});
