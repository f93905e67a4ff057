import { screen } from '@testing-library/react-native';

import { buildReservation } from '../../../../jest/fixtures';
import { renderScreen } from '../../../../jest/renderScreen';
import { FeedNotice } from '../components/FeedNotice';

async function renderNotice(linkFields, status = 'confirmed') {
  const feedLink = { channelName: 'Airbnb', ...linkFields };
  await renderScreen(() => <FeedNotice reservation={buildReservation({ feedLink, status })} />);
}

test('a stay that has left its calendar says so', async () => {
  await renderNotice({ isUnlisted: true });

  expect(screen.getByText('Airbnb no longer lists this stay')).toBeOnTheScreen();
});

test('a stay whose new dates do not fit shows them', async () => {
  await renderNotice({ pendingArrival: '2027-06-22', pendingDeparture: '2027-06-25' });

  expect(screen.getByText(/^Airbnb has changed this stay to .*22.*25/)).toBeOnTheScreen();
});

test('a cancelled stay has no notice', async () => {
  await renderNotice({ isUnlisted: true }, 'cancelled');

  expect(screen.queryByText(/Airbnb/)).toBeNull();
});
