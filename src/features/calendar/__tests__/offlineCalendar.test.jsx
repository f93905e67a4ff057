import { act, screen } from '@testing-library/react-native';

import { replyWithCalendar } from './calendarFixtures';
import { apiMock, createPendingReply } from '../../../../jest/apiMock';
import { pressButton } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { CalendarScreen } from '../screens/CalendarScreen';

function launchOn(date) {
  jest.setSystemTime(new Date(`${date}T05:00:00Z`));
  return renderScreen(CalendarScreen);
}

async function turnPage() {
  await pressButton(/go to date$/);
  await pressButton('Next 14 days');
}

function findCell(dateLabel) {
  return screen.findByLabelText(`Lake Suite, ${dateLabel} 2027, €160.00`);
}

// Saves the page of 9 to 22 June and its neighbours on 10 June, then loses the connection.
beforeEach(async () => {
  replyWithCalendar();
  await renderScreen(CalendarScreen);
  await findCell('Thursday 10 June');
  await act(() => jest.advanceTimersByTimeAsync(2000));
  await screen.unmount();
  apiMock.onGet('/calendar').networkError();
});

test('the saved page opens the next morning', async () => {
  await launchOn('2027-06-11');

  await screen.findByText('Offline');
  expect(await findCell('Friday 11 June')).toBeOnTheScreen();
});

test('the saved page is shown while the request for a new one hangs', async () => {
  apiMock.onGet('/calendar').reply(createPendingReply);

  await launchOn('2027-06-11');

  expect(await findCell('Friday 11 June')).toBeOnTheScreen();
});

test('the saved page after it opens too', async () => {
  await launchOn('2027-06-11');
  await screen.findByText('Offline');

  await turnPage();

  expect(await findCell('Wednesday 23 June')).toBeOnTheScreen();
});

test('once today has left the first page, the saved page with today opens', async () => {
  await launchOn('2027-06-23');

  await screen.findByText('Offline');
  expect(await findCell('Wednesday 23 June')).toBeOnTheScreen();
});

test('dates that were never saved say so', async () => {
  await launchOn('2027-06-23');
  await screen.findByText('Offline');

  await turnPage();

  expect(await screen.findByText('Can’t reach Keyrack')).toBeOnTheScreen();
});

test('the page follows today again when the connection returns', async () => {
  await launchOn('2027-06-11');
  await screen.findByText('Offline');

  replyWithCalendar();
  await act(() => jest.advanceTimersByTimeAsync(5000));

  expect(await findCell('Wednesday 23 June')).toBeOnTheScreen();
});

test('a page that is still loading prefetches no neighbour', async () => {
  replyWithCalendar();
  await launchOn('2027-06-10');
  await act(() => jest.advanceTimersByTimeAsync(2000));
  apiMock.onGet('/calendar').reply(createPendingReply);
  await turnPage();
  apiMock.resetHistory();

  await turnPage();
  await act(() => jest.advanceTimersByTimeAsync(2000));

  expect(apiMock.history.get.filter(({ url }) => url === '/calendar')).toEqual([]);
});
