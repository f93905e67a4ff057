import { generateEmail } from './api';
import { getButton, openApp } from './app';
import { findInMail } from './mail';
import { bookStay } from './reservationDetail';

export const MAILED_CODE_PATTERN = /^\d{8}$/m;

/** The dev server's SMTP stand-in refuses this address. */
export const UNDELIVERABLE_ADDRESS = 'katrin@undeliverable.example.com';

/** Lets the server send mail to the guests of `hotel`. Returns the verified address. */
export async function verifyReplyAddress(hotel, address = generateEmail()) {
  const body = { propertyId: hotel.property.id, address };
  await hotel.sendRequest('POST', '/message-settings/reply-address/code', body);
  const emailCode = await findInMail(address, MAILED_CODE_PATTERN);
  await hotel.sendRequest('PUT', '/message-settings/reply-address', { ...body, emailCode });
  return address;
}

/** Books a German guest who arrives in two days, and who has an address of her own. */
export function bookReachableGuest(hotel, fields) {
  return bookStay(hotel, 2, {
    mainGuestName: 'Katrin Krüger',
    email: generateEmail(),
    phone: '+49 171 555 0142',
    ...fields,
  });
}

export async function openMessageSettings(page, hotel) {
  await openApp(page, hotel.session, '/guest-settings');
  await getButton(page, /^(Guest messages|Sporočila gostom)/).click();
}
