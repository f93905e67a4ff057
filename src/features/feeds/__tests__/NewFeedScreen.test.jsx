import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { apiMock, listRequestBodies } from '../../../../jest/apiMock';
import { buildFeed } from '../../../../jest/feedFixtures';
import { pressControl } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { NewFeedScreen } from '../screens/NewFeedScreen';

const CHANNELS = [
  { id: 'direct', name: 'Direct', site: 'other', commissionPct: '0.00', isDefault: true },
  { id: 'airbnb', name: 'Airbnb', site: 'airbnb', commissionPct: '0.00', isDefault: false },
  {
    id: 'booking',
    name: 'Booking.com',
    site: 'booking_com',
    commissionPct: '17.50',
    isDefault: false,
  },
];

async function renderForm(channelName) {
  apiMock.onGet('/channels').reply(200, { items: CHANNELS });
  apiMock.onGet('/units').reply(200, { items: [{ id: 'unit-1', name: 'Unit A', active: true }] });
  apiMock.onPost('/calendar-feeds').reply(422, {
    code: 'validation_error',
    fieldErrors: [{ field: 'importUrl', code: 'feed_url_in_use' }],
  });
  await renderScreen(NewFeedScreen);
  await pressControl('radio', channelName);
}

async function submitForm() {
  await pressControl('button', 'Connect');
  await waitFor(() => expect(apiMock.history.post).toHaveLength(1));
  return listRequestBodies('post', '/calendar-feeds')[0];
}

test('Booking.com’s limit is shown when it is chosen', async () => {
  await renderForm('Booking.com');

  expect(screen.getByText('Only for room types with one unit')).toBeOnTheScreen();
});

test('Booking.com starts with booked dates only, as its steps advise', async () => {
  await renderForm('Booking.com');

  expect((await submitForm()).bookingsOnly).toBe(true);
});

test('choosing another channel turns booked dates only off', async () => {
  await renderForm('Booking.com');

  await pressControl('radio', 'Airbnb');

  expect((await submitForm()).bookingsOnly).toBe(false);
});

test('the entered commission is sent', async () => {
  await renderForm('Airbnb');

  await userEvent.type(screen.getByLabelText('Commission'), '15.5');

  expect((await submitForm()).commissionPct).toBe('15.5');
});

test('the commission of the chosen channel is shown', async () => {
  await renderForm('Booking.com');

  expect(screen.getByLabelText('Commission')).toHaveDisplayValue('17.5');
});

test('an unchanged commission is not sent', async () => {
  await renderForm('Booking.com');

  expect(await submitForm()).not.toHaveProperty('commissionPct');
});

test('an address that another unit has is explained', async () => {
  await renderForm('Airbnb');

  await submitForm();

  expect(await screen.findByText(/^This address is already connected/)).toBeOnTheScreen();
});

describe('with one of two units connected to Booking.com', () => {
  beforeEach(async () => {
    const units = [
      { id: 'unit-1', name: 'Unit A', active: true },
      { id: 'unit-2', name: 'Unit B', active: true },
    ];
    apiMock.onGet('/channels').reply(200, { items: CHANNELS });
    apiMock.onGet('/units').reply(200, { items: units });
    apiMock.onGet('/calendar-feeds').reply(200, { items: [buildFeed({ channelId: 'booking' })] });
    await renderScreen(NewFeedScreen);
  });

  test('the form continues with that channel', async () => {
    expect(await screen.findByRole('radio', { name: 'Booking.com' })).toBeChecked();
  });

  test('that unit is marked in the list', async () => {
    await pressControl('button', /^Unit:/);

    expect(await screen.findByRole('radio', { name: /Already connected/ })).toHaveTextContent(
      /^Unit A/,
    );
  });
});
