import { screen } from '@testing-library/react-native';

import { apiMock } from '../../../../jest/apiMock';
import { buildFeed } from '../../../../jest/feedFixtures';
import { CHANNELS } from '../../../../jest/fixtures';
import { renderScreen } from '../../../../jest/renderScreen';
import { ChannelsScreen } from '../screens/ChannelsScreen';

async function renderChannels(feeds) {
  apiMock.onGet('/channels').reply(200, { items: CHANNELS });
  apiMock.onGet('/calendar-feeds').reply(200, { items: feeds });
  await renderScreen(ChannelsScreen);
  await screen.findByText('Booking.com');
}

test('the screen says that only dates are synced', async () => {
  await renderChannels([buildFeed()]);

  expect(screen.getByText(/carries dates only/)).toBeOnTheScreen();
});

test('a property without feeds is invited to connect one', async () => {
  await renderChannels([]);

  expect(screen.getByText('No calendars connected')).toBeOnTheScreen();
});

test('a failing feed is among the few that are shown of 200', async () => {
  const feeds = Array.from({ length: 199 }, (_, index) => buildFeed({ id: `healthy-${index}` }));

  await renderChannels([...feeds, buildFeed({ status: 'failing' })]);

  expect(screen.getByText('Not syncing')).toBeOnTheScreen();
  expect(screen.getAllByText('Synced 1 min ago')).toHaveLength(4);
});

test('a calendar that works in one direction only says so', async () => {
  await renderChannels([buildFeed({ lastExportedAt: null })]);

  expect(screen.getByText(/Booking.com hasn’t read your dates yet/)).toBeOnTheScreen();
});
