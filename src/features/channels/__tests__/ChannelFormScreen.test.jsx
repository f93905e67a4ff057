import { fireEvent, screen } from '@testing-library/react-native';

import { apiMock, listRequestBodies } from '../../../../jest/apiMock';
import { pressButton, pressControl } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { ChannelFormScreen } from '../screens/ChannelFormScreen';
import { ChannelsScreen } from '../screens/ChannelsScreen';

const CHANNEL = { id: 'channel-2', name: 'Booking.com', commissionPct: '0.00' };
const CHANNEL_URL = '/channels/channel-2';

beforeEach(async () => {
  apiMock.onGet('/channels').reply(200, { items: [CHANNEL] });
  apiMock.onGet('/calendar-feeds').reply(200, { items: [] });
  apiMock.onPut(CHANNEL_URL).reply(200, CHANNEL);
  const routes = [{ name: 'ChannelForm', component: ChannelFormScreen }];
  await renderScreen(ChannelsScreen, { routes });
  await pressButton(/Booking.com/);
  await fireEvent.changeText(await screen.findByLabelText('Commission'), '15');
});

/** Returns the request's body. */
async function saveForm() {
  await pressButton('Save');
  await screen.findByText('Channel saved');
  return listRequestBodies('put', CHANNEL_URL).at(-1);
}

test('a new commission leaves existing reservations by default', async () => {
  expect(await saveForm()).toEqual({ commissionPct: '15' });
});

test('a new commission can be applied to existing reservations', async () => {
  await pressControl('switch', 'Also change existing reservations');

  expect(await saveForm()).toMatchObject({ commissionPct: '15', applyToReservations: true });
});
