import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { mockBookingPage } from './bookingPageFixtures';
import { listRequestBodies } from '../../../../jest/apiMock';
import { PROPERTY } from '../../../../jest/fixtures';
import { pressButton, pressControl } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { BookingPageScreen } from '../screens/BookingPageScreen';

test('the switch publishes the page and changes nothing else', async () => {
  mockBookingPage();
  await renderScreen(BookingPageScreen);

  await pressControl('switch', 'Booking page');

  await screen.findByText('Your page is online');
  expect(listRequestBodies('put', '/booking-page')).toEqual([
    { propertyId: PROPERTY.id, isEnabled: true },
  ]);
});

test('a page that is off opens at its preview address', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  mockBookingPage();
  await renderScreen(BookingPageScreen);

  await pressButton('Preview');

  expect(openUrl).toHaveBeenCalledWith('https://keyrack.example/book/preview.token');
});

test('a published page without a reply address says that guests cannot book', async () => {
  mockBookingPage({ isEnabled: true, openSteps: ['reply_address'] });

  await renderScreen(BookingPageScreen);

  expect(await screen.findByText(/they can’t book until/)).toBeOnTheScreen();
});

test('the QR code is shared as a picture', async () => {
  const sharing = { shareFile: jest.fn().mockResolvedValue() };
  mockBookingPage({ isEnabled: true });
  await renderScreen(BookingPageScreen, { services: { sharing } });

  await pressButton('Share');
  await pressButton('Share QR code');

  expect(sharing.shareFile).toHaveBeenCalledWith({
    name: 'vila-jezero.png',
    mimeType: 'image/png',
    content: Uint8Array.of(1, 2, 3),
  });
});
