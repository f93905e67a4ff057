import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { BLOCK, buildUnit, buildUnitGroup, replyWithCalendar, STAY } from './calendarFixtures';
import { apiMock, createPendingReply, listRequestBodies } from '../../../../jest/apiMock';
import { AS_STAFF } from '../../../../jest/fixtures';
import { pressButton } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { useConnectionStore } from '../../../stores/connectionStore';
import { CalendarScreen } from '../screens/CalendarScreen';

const TODAY_CELL_LABEL = /^Lake Suite, Thursday 10 June 2027/;

async function renderCalendar({ property, ...fields } = {}) {
  replyWithCalendar(fields);
  await renderScreen(CalendarScreen, { property });
}

async function countMountedCells(unitCount) {
  const units = Array.from({ length: unitCount }, (_, index) => buildUnit({ id: `unit-${index}` }));
  await renderCalendar({ units });
  await screen.findByLabelText('Legend');
  await act(() => jest.advanceTimersByTime(1000));
  const cellCount = screen.getAllByLabelText(/€160\.00$/).length;
  await screen.unmount();
  return cellCount;
}

async function saveRateChanges() {
  apiMock.onPost('/bulk-edit').reply(200, { unitDayCount: 1, failedUnitDayCount: 0 });
  await pressButton('Save');
  await screen.findByText('Changes saved');
  return listRequestBodies('post', '/bulk-edit')[0];
}

test('shows a skeleton while loading', async () => {
  apiMock.onGet('/calendar').reply(createPendingReply);
  await renderScreen(CalendarScreen);

  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
});

test('offers Retry after a failed load', async () => {
  apiMock.onGet('/calendar').reply(404, { code: 'not_found' });
  await renderScreen(CalendarScreen);

  expect(await screen.findByLabelText('Retry')).toBeOnTheScreen();
});

test('says so when no unit is in service', async () => {
  await renderCalendar({ units: [] });

  expect(await screen.findByText('No units on these dates')).toBeOnTheScreen();
});

test('labels a free night with its unit, date, price and restrictions', async () => {
  const restrictions = [
    {
      date: '2027-06-10',
      open: false,
      minStay: 2,
      closedToArrival: true,
      closedToDeparture: false,
    },
  ];
  await renderCalendar({ units: [buildUnit({ restrictions })] });

  expect(await screen.findByLabelText(TODAY_CELL_LABEL)).toHaveAccessibleName(
    'Lake Suite, Thursday 10 June 2027, €160.00, Closed, Minimum stay 2 nights, Closed to arrival',
  );
});

test('a stay covers its nights and leaves its departure day free', async () => {
  await renderCalendar({ units: [buildUnit({ stays: [STAY] })] });

  expect(await screen.findByLabelText(/^Lake Suite, Monday 14 June/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Lake Suite, Sunday 13 June/)).toBeNull();
});

test('labels a bar with its channel and its marks', async () => {
  const stay = { ...STAY, isUnpaid: true, isPinned: true, groupId: 'group-1' };
  await renderCalendar({ units: [buildUnit({ stays: [stay] })] });

  expect(await screen.findByLabelText(/^Lena Hoffmann/)).toHaveAccessibleName(
    'Lena Hoffmann, Confirmed, Lake Suite, 12 – 14 Jun, Airbnb, Unpaid, Keeps its unit, In a group',
  );
});

test('an option shows the hours until it ends', async () => {
  const holdUntil = new Date(Date.now() + 6.5 * 60 * 60 * 1000).toISOString();
  const dates = { departure: '2027-06-17', lastNight: '2027-06-16' };
  const option = { ...STAY, ...dates, status: 'tentative', holdUntil };
  await renderCalendar({ units: [buildUnit({ stays: [option] })] });

  expect(await screen.findByLabelText(/^Lena Hoffmann/)).toHaveTextContent(/Option.*7 h/);
});

test('a date shows its occupancy', async () => {
  await renderCalendar();

  expect(await screen.findByLabelText(/^Thursday 10 June/)).toHaveTextContent(/75%$/);
});

test('a group shows its free units on each night', async () => {
  const unitGroups = [buildUnitGroup({ id: 'group-1', name: 'Suites' })];
  await renderCalendar({ units: [buildUnit({ unitGroupId: 'group-1' })], unitGroups });

  expect(await screen.findByLabelText(/^Suites, Thursday 10 June/)).toHaveTextContent('1 free');
});

test('the night of an overdue guest leads to their reservation', async () => {
  const overdueStays = [{ ...STAY, departure: '2027-06-08' }];
  await renderCalendar({ units: [buildUnit({ overdueStays })] });

  await pressButton(/^Lake Suite, Thursday 10 June.*Departure overdue$/);

  expect(await screen.findByText('Lena Hoffmann is still checked in')).toBeOnTheScreen();
  expect(screen.getByLabelText('Open reservation')).toBeEnabled();
});

test('200 units mount no more cells than 50', async () => {
  const cellCountOf50Units = await countMountedCells(50);

  expect(await countMountedCells(200)).toBeLessThanOrEqual(cellCountOf50Units);
});

test('prefetches the pages after and before the visible one', async () => {
  await renderCalendar();

  await waitFor(() => {
    const requests = apiMock.history.get.filter(({ url }) => url === '/calendar');
    expect(requests.map(({ params }) => [params.from, params.to])).toEqual([
      ['2027-06-09', '2027-06-22'],
      ['2027-06-23', '2027-07-06'],
      ['2027-05-26', '2027-06-08'],
    ]);
  });
});

test('Today returns from another page', async () => {
  await renderCalendar();
  await pressButton(/go to date$/);
  await pressButton('Next 14 days');
  await screen.findByLabelText('Wednesday 23 June 2027, 75% occupied, 1 free');

  await pressButton('Today');

  expect(await screen.findByLabelText(TODAY_CELL_LABEL)).toBeOnTheScreen();
});

test('the route parameter `date` starts the grid on that day', async () => {
  replyWithCalendar();

  await renderScreen(CalendarScreen, { params: { date: '2027-08-02' } });

  expect(await screen.findByLabelText(/^Lake Suite, Monday 2 August/)).toBeOnTheScreen();
});

test('saves only the changed fields of a night', async () => {
  await renderCalendar();
  await pressButton(TODAY_CELL_LABEL);

  await pressButton('Minimum stay: more');

  expect(await saveRateChanges()).toEqual({
    propertyId: 'property-1',
    unitIds: ['unit-1'],
    from: '2027-06-10',
    to: '2027-06-10',
    changes: { minStay: 2 },
  });
});

test('the Closed switch closes a night', async () => {
  await renderCalendar();
  await pressButton(TODAY_CELL_LABEL);

  await fireEvent.press(await screen.findByRole('switch', { name: 'Closed' }));

  expect((await saveRateChanges()).changes).toEqual({ open: false });
});

test('an emptied price returns the night to the base price', async () => {
  await renderCalendar();
  await pressButton(TODAY_CELL_LABEL);

  await fireEvent.changeText(await screen.findByLabelText('Price per night'), '');

  expect((await saveRateChanges()).changes).toEqual({ price: null });
});

test('an invalid price is explained and not sent', async () => {
  await renderCalendar();
  await pressButton(TODAY_CELL_LABEL);

  await fireEvent.changeText(await screen.findByLabelText('Price per night'), '8o');
  await pressButton('Save');

  expect(await screen.findByText('Enter an amount like 80 or 80.50')).toBeOnTheScreen();
  expect(listRequestBodies('post', '/bulk-edit')).toEqual([]);
});

describe('when the server cannot change a night', () => {
  beforeEach(async () => {
    const failures = [{ reason: 'unit_inactive', unitIds: ['unit-1'] }];
    apiMock.onPost('/bulk-edit').reply(200, {
      unitDayCount: 0,
      failedUnitDayCount: 1,
      dayResults: [{ date: '2027-06-10', appliedUnitCount: 0, failures }],
    });
    await renderCalendar();
    await pressButton(TODAY_CELL_LABEL);
    await pressButton('Minimum stay: more');
    await pressButton('Save');
    await screen.findByText('1 night couldn’t be changed');
  });

  test('the sheet names the night and the reason', () => {
    expect(screen.getByText(/10 Jun · Not in service on this day/)).toBeOnTheScreen();
  });

  test('no toast reports success', () => {
    expect(screen.queryByText('Changes saved')).toBeNull();
  });
});

test.each(['Close', 'New reservation'])('%s asks before it discards a change', async (label) => {
  await renderCalendar();
  await pressButton(TODAY_CELL_LABEL);
  await pressButton('Minimum stay: more');

  await pressButton(label);

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('staff can book a night but not reprice or block it', async () => {
  await renderCalendar({ property: AS_STAFF });

  await pressButton(TODAY_CELL_LABEL);

  expect(await screen.findByLabelText('New reservation')).toBeEnabled();
  expect(screen.queryByLabelText(/Price per night|Block dates|Bulk edit/)).toBeNull();
});

test('staff can read a block but not change it', async () => {
  await renderCalendar({ units: [buildUnit({ blocks: [BLOCK] })], property: AS_STAFF });

  await pressButton('Blocked, Repair, Lake Suite, 16 – 17 Jun');

  expect(await screen.findByText('New shower')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Edit block|Remove block/)).toBeNull();
});

test('booking and blocking are disabled offline', async () => {
  await renderCalendar();
  await pressButton(TODAY_CELL_LABEL);

  await act(() => useConnectionStore.setState({ hasNetwork: false }));

  expect(await screen.findByLabelText('New reservation')).toBeDisabled();
  expect(screen.getByLabelText('Block dates')).toBeDisabled();
});
