import { screen, waitFor } from '@testing-library/react-native';

import { apiMock } from '../../../../jest/apiMock';
import { PROPERTY } from '../../../../jest/fixtures';
import { pressButton, pressControl } from '../../../../jest/interactions';
import {
  buildBreakdown,
  buildPropertyTotals,
  buildStatistics,
} from '../../../../jest/statisticsFixtures';
import {
  findButton,
  findRowsRequest,
  renderStatisticsScreen,
} from '../../../../jest/statisticsScreen';

const CHANNELS = [
  { id: 'channel-1', name: 'Direct' },
  { id: 'channel-2', name: 'Booking.com' },
];

async function openBreakdown(fields, properties = [PROPERTY]) {
  apiMock.onGet('/stats').reply(200, buildStatistics());
  apiMock.onGet('/stats/breakdown').reply(200, buildBreakdown(fields));
  apiMock.onGet('/stats/properties').reply(200, buildPropertyTotals(properties));
  apiMock.onGet('/properties').reply(200, { items: properties });
  apiMock.onGet('/channels').reply(200, { items: CHANNELS });
  apiMock.onGet(/^\/unit(s|-groups)$/).reply(200, { items: [] });
  await renderStatisticsScreen();
  await pressControl('tab', 'Breakdown');
}

async function filterByDirect() {
  await pressButton('Filter: Channels');
  await pressControl('checkbox', /Direct/);
  await pressButton('Done');
}

function listUnitNames() {
  return screen.getAllByText(/^(Attic|Lake Suite)$/).map((text) => text.props.children);
}

test('a heading sorts the units', async () => {
  await openBreakdown();

  await pressButton('Sort by ADR');

  expect(listUnitNames()).toEqual(['Attic', 'Lake Suite']);
});

test('the heading of the sorted column reverses the order', async () => {
  await openBreakdown();

  await pressButton('Sorted by Revenue, descending');

  expect(listUnitNames()).toEqual(['Attic', 'Lake Suite']);
});

test.each([
  [/^Attic/, { unit: ['unit-2'] }],
  [/^Germany/, { country: 'DE' }],
  ['Booking.com, Net ADR, €85.01', { figure: 'net_revenue', channel: ['channel-2'] }],
  ['Booking.com, Cancelled, 20.0%', { figure: 'cancellations', channel: ['channel-2'] }],
  [/^4–6 nights/, { minNights: 4, maxNights: 6 }],
  [/^Not known/, { hasBookingDate: false }],
  [/Returning guests/, { isReturning: true }],
])('%p opens the rows for %j', async (name, expected) => {
  await openBreakdown();

  await pressButton(name);

  expect(await findRowsRequest()).toMatchObject(expected);
});

test('a group opens the rows of its units', async () => {
  const group = { unitGroupId: 'group-1', unitGroupName: 'Doubles', unitIds: ['unit-1', 'unit-2'] };
  await openBreakdown({ revenueByUnitGroup: [{ ...buildBreakdown().revenueByUnit[0], ...group }] });

  await pressControl('radio', 'Groups');
  await pressButton(/^Doubles/);

  expect((await findRowsRequest()).unit).toEqual(group.unitIds);
});

test('a single channel without commission has no card of its own', async () => {
  const [channel] = buildBreakdown().reservationsByChannel;
  await openBreakdown({ reservationsByChannel: [{ ...channel, commission: '0.00' }] });
  await findButton(/Returning guests/);

  expect(screen.queryByText('Channels after commission')).not.toBeOnTheScreen();
});

test('a donut opens its full ranking', async () => {
  await openBreakdown();

  await pressButton('Reservations by country: show all 6');

  expect(await findButton('France, 6%, 1 reservation')).toBeOnTheScreen();
});

test('a filter narrows the breakdown', async () => {
  await openBreakdown();

  await filterByDirect();

  const findRequest = () => apiMock.history.get.findLast(({ url }) => url === '/stats/breakdown');
  await waitFor(() => expect(findRequest().params.channel).toEqual(['channel-1']));
});

test('a filter also narrows the rows of a figure', async () => {
  await openBreakdown();
  await filterByDirect();

  await pressButton(/^Attic/);

  expect(await findRowsRequest()).toMatchObject({ unit: ['unit-2'], channel: ['channel-1'] });
});

test('an owner of two properties sees their total', async () => {
  await openBreakdown({}, [PROPERTY, { ...PROPERTY, id: 'property-2', name: 'Annex' }]);

  expect(await screen.findByText('€6,000')).toBeOnTheScreen();
});

test('a property in another currency makes no total', async () => {
  await openBreakdown({}, [PROPERTY, { ...PROPERTY, id: 'property-2', currency: 'CHF' }]);
  await findButton(/Returning guests/);

  expect(screen.queryByText('All your properties')).not.toBeOnTheScreen();
});
