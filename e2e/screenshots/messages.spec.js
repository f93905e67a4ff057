import { addStaffMember } from '../support/api';
import {
  failApiRequests,
  getButton,
  getInput,
  getVisibleText,
  openApp,
  stallApiRequests,
} from '../support/app';
import { buildStay, openGroup } from '../support/enquiries';
import { expect, test } from '../support/fixtures';
import {
  bookReachableGuest,
  openMessageSettings,
  UNDELIVERABLE_ADDRESS,
  verifyReplyAddress,
} from '../support/messages';
import { openDetail, openSheet } from '../support/reservationDetail';
import { captureScreen, emulatePhone } from '../support/screenshots';

const SHEET_NAME = 'Message Katrin Krüger';
const EMAIL = 'katrin.krueger@example.com';
const TEXT_FIELDS = {
  subject: 'Bis bald – Vila Jezero',
  body: 'Guten Tag Katrin Krüger,\n\nwir freuen uns auf Ihren Besuch.\n\nMaja Zupan',
};

test.beforeEach(emulatePhone);

test('Message sheet and the list of messages', async ({ page, hotel }) => {
  await verifyReplyAddress(hotel);
  const reservation = await bookReachableGuest(hotel, { email: EMAIL });
  const addMessage = (path, fields) =>
    hotel.sendRequest('POST', `/reservations/${reservation.id}/${path}`, {
      ...TEXT_FIELDS,
      ...fields,
    });
  await addMessage('mail', {
    kind: 'arrival',
    recipient: UNDELIVERABLE_ADDRESS,
    pdfLanguage: 'de',
  });
  await addMessage('opened-messages', {
    kind: 'check_in_link',
    medium: 'whatsapp',
    recipient: '+491715550142',
  });
  await addMessage('mail', { kind: 'confirmation', recipient: EMAIL });
  await openDetail(page, hotel, reservation);
  await expect(getButton(page, /^Confirmation/)).toContainText('Sent');
  await getButton(page, /^Arrival day/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'messages-list');

  const failedSheet = await openSheet(page, /^Arrival day/, 'Arrival day');
  await captureScreen(page, 'messages-failed');
  await getButton(failedSheet, 'Close').click();

  const sheet = await openSheet(page, 'Message', SHEET_NAME);
  await expect(getButton(sheet, /^Guten Tag/)).toBeVisible();
  await captureScreen(page, 'messages-sheet');

  await sheet.getByRole('radio', { name: 'Confirmation' }).click();
  await getButton(sheet, /^Guten Tag/).click();
  await captureScreen(page, 'messages-editing');

  await openSheet(page, 'E-mail', 'Send by e-mail');
  await captureScreen(page, 'messages-mail');
});

test('Message sheet for staff, before mail is set up', async ({ page, hotel }) => {
  const reservation = await bookReachableGuest(hotel, { email: EMAIL, phone: null });
  await openApp(page, await addStaffMember(hotel), `/reservations/${reservation.id}`);
  await openSheet(page, 'Message', SHEET_NAME);
  await getButton(page, 'Read in English').click();
  await captureScreen(page, 'messages-translated');

  await openSheet(page, 'E-mail', 'Send by e-mail');
  await captureScreen(page, 'messages-mail-staff');
});

test('Message sheet while loading and offline', async ({ page, hotel }) => {
  const reservation = await bookReachableGuest(hotel, { email: EMAIL });
  await openDetail(page, hotel, reservation);
  await stallApiRequests(page, `/reservations/${reservation.id}/message-drafts`);
  const sheet = await openSheet(page, 'Message', SHEET_NAME);
  await captureScreen(page, 'messages-loading');

  await getButton(sheet, 'Close').click();
  await expect(sheet).toBeHidden();
  await failApiRequests(page);
  await openSheet(page, 'Message', SHEET_NAME);
  await expect(getInput(page, 'Text')).toBeVisible();
  await captureScreen(page, 'messages-offline');
});

test('Check-in links of a group', async ({ page, hotel }) => {
  const group = await hotel.sendRequest('POST', '/reservation-groups', {
    propertyId: hotel.property.id,
    name: 'Novak wedding',
    reservations: hotel.units.map((unit) => ({
      ...buildStay(unit, [3, 5], 'Nika Novak'),
      phone: '041 234 567',
    })),
  });
  await openGroup(page, hotel.session, group);
  await captureScreen(page, 'messages-group');

  const sheet = await openSheet(page, 'Send check-in link', 'Message Nika Novak');
  await expect(sheet).toContainText('Unit B: ');
  await captureScreen(page, 'messages-group-links');
});

test('Message from a guest’s profile', async ({ page, hotel }) => {
  await verifyReplyAddress(hotel);
  const { contactId } = await bookReachableGuest(hotel, { email: EMAIL });
  await openApp(page, hotel.session, `/guests/${contactId}`);
  const sheet = await openSheet(page, /^Message/, SHEET_NAME);
  await expect(getButton(sheet, /^Guten Tag/)).toBeVisible();
  await captureScreen(page, 'messages-profile');

  await getButton(await openSheet(page, 'E-mail', 'Send by e-mail'), 'Send e-mail').click();
  await expect(getVisibleText(page, 'E-mail is on its way')).toBeVisible();
});

test('Setting up guest messages', async ({ page, hotel }) => {
  await openMessageSettings(page, hotel);
  await expect(getButton(page, 'Confirm a reply address')).toBeVisible();
  await captureScreen(page, 'messages-settings-empty');

  await getButton(page, 'Confirm a reply address').click();
  await getInput(page, 'Guests reply to').fill(UNDELIVERABLE_ADDRESS);
  await captureScreen(page, 'messages-reply-address');

  await getButton(page, 'Send code').click();
  await expect(getVisibleText(page, 'couldn’t be delivered')).toBeVisible();
  await captureScreen(page, 'messages-reply-address-undeliverable');
});

test('Automatic mail and a template', async ({ page, hotel }) => {
  await verifyReplyAddress(hotel);
  await openMessageSettings(page, hotel);
  await expect(getButton(page, /^Reply address/)).toBeVisible();
  await captureScreen(page, 'messages-settings');

  await page.getByRole('switch', { name: 'Send automatically: Arrival day' }).click();
  await getVisibleText(page, /^Each goes once/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'messages-automatic');

  await getButton(page, /^Arrival day/).click();
  await expect(getVisibleText(page, 'Ana Novak')).toBeVisible();
  await captureScreen(page, 'messages-template');

  await getVisibleText(page, /^With an invented/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'messages-template-preview');
});

test.describe('in Slovenian', () => {
  test.use({ locale: 'sl-SI' });

  test('Message sheet and settings', async ({ page, hotel }) => {
    await openDetail(page, hotel, await bookReachableGuest(hotel, { email: EMAIL }));
    await openSheet(page, 'Piši', 'Sporočilo: Katrin Krüger');
    await expect(getButton(page, /^Guten Tag/)).toBeVisible();
    await captureScreen(page, 'slovenian-messages-sheet');

    await openMessageSettings(page, hotel);
    await getButton(page, /^Ponudba/).click();
    await expect(getVisibleText(page, 'Ana Novak')).toBeVisible();
    await captureScreen(page, 'slovenian-messages-template');
  });
});
