import { act, screen, waitFor } from '@testing-library/react-native';

import { apiMock, listRequestBodies } from '../../../../jest/apiMock';
import { buildFeed } from '../../../../jest/feedFixtures';
import { pressControl, refetchQueries } from '../../../../jest/interactions';
import { openScreen } from '../../../../jest/renderScreen';
import { useConnectionStore } from '../../../stores/connectionStore';
import { FeedScreen } from '../screens/FeedScreen';

const FEED_URL = '/calendar-feeds/feed-1';

async function renderFeed(fields, services) {
  apiMock.onGet(FEED_URL).reply(200, buildFeed(fields));
  apiMock.onPost().reply(200, buildFeed());
  await openScreen(FeedScreen, { params: { feedId: 'feed-1' }, services });
  await screen.findByText('From Booking.com to Keyrack');
}

test('the time of the last read is shown for both directions', async () => {
  await renderFeed();

  expect(screen.getByText(/^Synced 1 min ago/)).toBeOnTheScreen();
  expect(screen.getByText('Booking.com read it 2 h ago')).toBeOnTheScreen();
});

test('a failure is explained in plain words', async () => {
  await renderFeed({ status: 'failing', errorCode: 'not_found' });

  expect(screen.getByText(/^Booking.com doesn’t accept this address/)).toBeOnTheScreen();
});

test.each([
  ['not_found', 1],
  ['timeout', 0],
])('the error %s has %i buttons for a new address', async (errorCode, expected) => {
  await renderFeed({ status: 'failing', errorCode });

  expect(screen.queryAllByRole('button', { name: 'Enter a new address' })).toHaveLength(expected);
});

test('a new address is synced without a press', async () => {
  await renderFeed({ status: 'pending', lastImportedAt: null });

  await waitFor(() => expect(apiMock.history.post).toMatchObject([{ url: `${FEED_URL}/sync` }]));
});

test('Sync now confirms the sync', async () => {
  await renderFeed();

  await pressControl('button', 'Sync now');

  expect(await screen.findByText('Calendar synced')).toBeOnTheScreen();
});

test('Share hands over our address', async () => {
  const sharing = { shareText: jest.fn() };
  await renderFeed({}, { sharing });

  await pressControl('button', 'Share');

  expect(sharing.shareText).toHaveBeenCalledWith(buildFeed().exportUrl);
});

test('replacing our address asks first', async () => {
  await renderFeed();

  await pressControl('button', /Replace your Keyrack address/);

  expect(await screen.findByText(/^The current one stops working/)).toBeOnTheScreen();
  expect(apiMock.history.post).toHaveLength(0);
});

test('the stays of an empty calendar can be kept', async () => {
  await renderFeed({ status: 'empty' });

  await pressControl('button', 'No, keep them');

  await screen.findByText('Nothing was cancelled');
  expect(listRequestBodies('post', `${FEED_URL}/empty-calendar-answer`)).toEqual([
    { staysCancelled: false },
  ]);
});

test('Sync now is disabled offline', async () => {
  await renderFeed();

  await act(() => useConnectionStore.setState({ hasNetwork: false }));

  expect(screen.getByRole('button', { name: 'Sync now' })).toBeDisabled();
});

describe('Disconnect', () => {
  async function openSheet(fields) {
    apiMock.onDelete(FEED_URL).reply(204);
    await renderFeed(fields);
    await pressControl('button', /Disconnect/);
  }

  test('keeps the stays by default', async () => {
    await openSheet({ untouchedStayCount: 2 });

    await pressControl('button', 'Disconnect');

    await screen.findByText('Calendar disconnected');
    expect(apiMock.history.delete[0].params).toEqual({ removeStays: false });
  });

  test('removes the stays of a wrong calendar', async () => {
    await openSheet({ untouchedStayCount: 2, doubleBookingCount: 1 });

    await pressControl('radio', /It was the wrong calendar/);
    await pressControl('button', 'Disconnect and remove');

    await screen.findByText('Calendar disconnected');
    expect(apiMock.history.delete[0].params).toEqual({ removeStays: true });
  });

  test('leads to an open double booking first', async () => {
    await openSheet({ doubleBookingCount: 1 });

    expect(await screen.findByRole('button', { name: 'Open double bookings' })).toBeOnTheScreen();
  });
});

test('a calendar that a colleague has disconnected is no longer shown as synced', async () => {
  await renderFeed();
  apiMock.onGet(FEED_URL).reply(404, { code: 'not_found' });

  await refetchQueries();

  expect(screen.getByText('Calendar disconnected')).toBeOnTheScreen();
});
