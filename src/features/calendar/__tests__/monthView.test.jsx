import { act, fireEvent, screen } from '@testing-library/react-native';

import { replyWithCalendar } from './calendarFixtures';
import { apiMock } from '../../../../jest/apiMock';
import { pressButton } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { shiftDate } from '../../../utils/dates';
import { buildHeatLevels } from '../heatScale';
import { CalendarScreen } from '../screens/CalendarScreen';

const FREE_DAY = { freeUnitCount: 2, lowestPrice: '188.50', soldUnitCount: 2, activeUnitCount: 4 };

async function openMonthView() {
  replyWithCalendar();
  await renderScreen(CalendarScreen);
  await fireEvent.press(await screen.findByRole('radio', { name: 'Month' }));
}

function buildMonth(firstDate, dayCount, dayFields) {
  const days = Array.from({ length: dayCount }, (_, index) => ({
    date: shiftDate(firstDate, index),
    ...FREE_DAY,
    ...dayFields,
  }));
  return { occupancyPct: 50, days };
}

/** Shows a June whose days all have `dayFields`. Later months do not load. */
async function showJune(dayFields) {
  const items = [buildMonth('2027-06-01', 30, dayFields)];
  apiMock.onGet('/calendar/months').replyOnce(200, { items });
  await openMonthView();
}

test.each([
  [{}, '2 free, from €188.50'],
  [{ freeUnitCount: 0, lowestPrice: null }, 'Full'],
  [{ freeUnitCount: 0, lowestPrice: null, soldUnitCount: 0 }, '0 free'],
])('a day with %j reads "%s"', async (dayFields, expected) => {
  await showJune(dayFields);

  expect(await screen.findByLabelText(`Friday 11 June 2027, ${expected}`)).toBeOnTheScreen();
});

test('a past day shows only its number', async () => {
  await showJune();

  expect(await screen.findByLabelText('Wednesday 9 June 2027')).toHaveTextContent('9');
});

test('a tap on a day starts the grid on it', async () => {
  await showJune();

  await pressButton(/^Tuesday 29 June/);

  expect(await screen.findByLabelText(/^Lake Suite, Tuesday 29 June/)).toBeOnTheScreen();
});

test('offline in a new month, the months that were saved earlier start at it', async () => {
  const items = [buildMonth('2027-06-01', 30), buildMonth('2027-07-01', 31)];
  apiMock.onGet('/calendar/months').replyOnce(200, { items });
  jest.setSystemTime(new Date('2027-06-30T05:00:00Z'));
  await openMonthView();
  await screen.findByText('June 2027');
  await act(() => jest.advanceTimersByTimeAsync(2000));
  await screen.unmount();
  apiMock.onGet('/calendar/months').networkError();
  jest.setSystemTime(new Date('2027-07-01T05:00:00Z'));

  await openMonthView();

  expect(await screen.findByText('July 2027')).toBeOnTheScreen();
  expect(screen.queryByText('June 2027')).not.toBeOnTheScreen();
});

test('offers Retry after a failed load', async () => {
  apiMock.onGet('/calendar/months').reply(404, { code: 'not_found' });

  await openMonthView();

  expect(await screen.findByLabelText('Retry')).toBeOnTheScreen();
});

test.each([
  [1, ['1']],
  [2, ['1', '2']],
  [12, ['1–2', '3–4', '5–6', '7+']],
  [200, ['1–35', '36–70', '71–105', '106+']],
])('the scale of %i units is %j', (unitCount, expected) => {
  expect(buildHeatLevels(unitCount).map(({ label }) => label)).toEqual(expected);
});
