import { screen, userEvent, waitFor, within } from '@testing-library/react-native';

import { apiMock, createPendingReply } from '../../../../jest/apiMock';
import { pressButton } from '../../../../jest/interactions';
import { buildNotification, createTestPushService } from '../../../../jest/pushService';
import { renderScreen } from '../../../../jest/renderScreen';
import { InboxScreen } from '../screens/InboxScreen';

async function renderInbox(items, { permission } = {}) {
  const unreadCount = items.filter((item) => !item.read).length;
  apiMock.onGet('/notifications').reply(200, { items, nextCursor: null });
  apiMock.onGet('/notifications/unread-count').reply(200, { unreadCount });
  const pushService = createTestPushService({ permission });
  await renderScreen(InboxScreen, { services: { pushService } });
  return pushService;
}

test('a skeleton is shown while loading', async () => {
  apiMock.onGet('/notifications').reply(createPendingReply);

  await renderScreen(InboxScreen);

  expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
});

test('a failed load offers Retry', async () => {
  apiMock.onGet('/notifications').reply(429, { code: 'rate_limited' });

  await renderScreen(InboxScreen);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('an empty inbox says what will appear', async () => {
  await renderInbox([]);

  expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
});

test('notifications are grouped by day', async () => {
  const items = ['10', '10', '09', '07'].map((day, index) =>
    buildNotification({ id: `id-${index}`, sentAt: `2027-06-${day}T10:00:00Z` }),
  );
  await renderInbox(items);
  await screen.findByText('Mark all read');

  const headings = screen.getAllByRole('heading').map((heading) => heading.children[0]);

  expect(headings).toEqual(['Inbox', 'Today', 'Yesterday', 'Mon 7 Jun']);
});

test('only unread notifications are marked', async () => {
  await renderInbox([buildNotification(), buildNotification({ id: 'id-2', read: true })]);
  await screen.findByText('Mark all read');

  expect(screen.getAllByLabelText('Unread')).toHaveLength(1);
});

test.each([
  ['double_booking', /^Airbnb sold Lake Suite for 10 – 14 Jun/],
  ['feed_failing', /the Airbnb calendar for Lake Suite/],
  ['import_summary', '12 reservations were imported from june.csv.'],
  ['unknown_kind', 'A title from the server'],
])('the text of %s is built from its parameters', async (kind, expected) => {
  const parameters = { ...buildNotification().parameters, count: 12, sourceName: 'june.csv' };

  await renderInbox([buildNotification({ kind, parameters, title: 'A title from the server' })]);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test.each([
  ['a price', { amount: '670.00', currency: 'EUR' }, /^Lena Hoffmann€670.00New reservation/],
  ['an estimate', { estimatedAmount: '670.00', currency: 'EUR' }, /^Lena Hoffmann.+€670.00/],
  ['no stored amount', {}, /^Lena HoffmannNew reservation/],
])('a stay with %s leads with its guest', async (_description, amounts, expected) => {
  const parameters = { ...buildNotification().parameters, ...amounts };

  await renderInbox([buildNotification({ parameters })]);

  const row = await screen.findByRole('button', { name: /Lena Hoffmann/ });
  const texts = within(row).getAllByText(/\w/);
  expect(texts.map((text) => text.children[0]).join('')).toMatch(expected);
});

test('an arrival of an earlier day is not called today’s', async () => {
  const notification = buildNotification({ kind: 'arrival_today' });
  const parameters = { ...notification.parameters, arrival: '2027-06-09' };

  await renderInbox([{ ...notification, parameters }]);

  expect(await screen.findByText('Arrival')).toBeOnTheScreen();
});

test('a request from the booking page is not called a reservation', async () => {
  const parameters = { ...buildNotification().parameters, isBookingRequest: 1 };

  await renderInbox([buildNotification({ parameters })]);

  expect(await screen.findByText('Booking request')).toBeOnTheScreen();
});

test('the permission is requested only after its reason is accepted', async () => {
  const { tray } = await renderInbox([], { permission: 'undetermined' });
  const button = await screen.findByRole('button', { name: 'Turn on notifications' });
  expect(tray.requestPermission).not.toHaveBeenCalled();

  await userEvent.press(button);

  await waitFor(() => expect(tray.requestPermission).toHaveBeenCalled());
});

test('with notifications denied, the inbox still lists them', async () => {
  await renderInbox([buildNotification()], { permission: 'denied' });

  expect(await screen.findByText('New reservation')).toBeOnTheScreen();
});

test('with notifications denied, the inbox leads to the system settings', async () => {
  const { tray } = await renderInbox([buildNotification()], { permission: 'denied' });

  await pressButton('Open phone settings');

  expect(tray.openSettings).toHaveBeenCalled();
});
