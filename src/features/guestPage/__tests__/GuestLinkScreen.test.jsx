import { screen } from '@testing-library/react-native';

import { apiMock } from '../../../../jest/apiMock';
import { pressButton } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { mockReservation, RESERVATION_URL } from '../../../../jest/reservationDetail';
import { GuestLinkScreen } from '../screens/GuestLinkScreen';

const LINK_URL = `${RESERVATION_URL}/guest-link`;
const LINK = {
  url: 'https://keyrack.example/stay/token',
  qrCodeUri: 'data:image/png;base64,',
  validUntil: '2027-07-12',
  isExpired: false,
};

function renderLink(fields, services) {
  mockReservation();
  apiMock.onGet(LINK_URL).reply(200, { ...LINK, ...fields });
  return renderScreen(GuestLinkScreen, { params: { reservationId: 'reservation-1' }, services });
}

test('the link goes to the share sheet', async () => {
  const shareText = jest.fn();
  await renderLink({}, { sharing: { shareText } });

  await pressButton('Share link');

  expect(shareText).toHaveBeenCalledWith(LINK.url);
});

test('opening the screen creates no link', async () => {
  await renderLink({ url: null, qrCodeUri: null });

  await screen.findByRole('button', { name: 'Create link' });

  expect(apiMock.history.post).toEqual([]);
});

test('an expired link cannot be shared', async () => {
  await renderLink({ isExpired: true });

  await screen.findByText('This page has closed');

  expect(screen.queryByRole('button', { name: 'Share link' })).toBeNull();
});
