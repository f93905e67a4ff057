import { generateEmail } from '../support/api';
import { clickAndDropResponse, getButton, getInput, getVisibleText } from '../support/app';
import { expect, test } from '../support/fixtures';
import { findInMail } from '../support/mail';
import {
  bookReachableGuest,
  MAILED_CODE_PATTERN,
  openMessageSettings,
  UNDELIVERABLE_ADDRESS,
  verifyReplyAddress,
} from '../support/messages';
import { openDetail, openSheet } from '../support/reservationDetail';

const WHOLE_MAIL_PATTERN = /^To:[^]+/;

async function openMailSheet(page, templateName) {
  const sheet = await openSheet(page, 'Message', 'Message Katrin Krüger');
  await sheet.getByRole('radio', { name: templateName }).click();
  return openSheet(page, 'E-mail', 'Send by e-mail');
}

test('an owner sets up mail, and a new guest gets the edited confirmation', async ({
  page,
  hotel,
}) => {
  const replyAddress = generateEmail();
  await openMessageSettings(page, hotel);
  await getButton(page, 'Confirm a reply address').click();
  await getInput(page, 'Guests reply to').fill(replyAddress);
  await getButton(page, 'Send code').click();
  await getInput(page, '8-digit code').fill(await findInMail(replyAddress, MAILED_CODE_PATTERN));
  await getButton(page, 'Save').click();

  await getButton(page, /^Confirmation/).click();
  await page.getByRole('radio', { name: 'German' }).click();
  await getInput(page, 'Text').fill('Servus ');
  await getInput(page, 'Text').press('End');
  await getButton(page, 'Guest’s name').click();
  await expect(getVisibleText(page, 'Servus Ana Novak')).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Template saved')).toBeVisible();
  await getButton(page, 'Close').click();

  const saving = page.waitForResponse('**/automatic-mail');
  await page.getByRole('switch', { name: 'Send automatically: Confirmation' }).click();
  await saving;
  const { email } = await bookReachableGuest(hotel, { mainGuestName: '<b>Katrin</b> {link}' });

  // The job runs every 15 seconds.
  await expect(() => findInMail(email, WHOLE_MAIL_PATTERN)).toPass();
  const mail = await findInMail(email, WHOLE_MAIL_PATTERN);
  expect(mail).toContain(`Reply-To: ${replyAddress}`);
  expect(mail).toContain('Servus <b>Katrin</b> {link}');
});

test('mail whose response is lost goes once, with its PDF, and is listed', async ({
  page,
  hotel,
}) => {
  await verifyReplyAddress(hotel);
  const reservation = await bookReachableGuest(hotel);
  await openDetail(page, hotel, reservation);
  const sendButton = getButton(await openMailSheet(page, 'Confirmation'), 'Send e-mail');
  await clickAndDropResponse(sendButton, `/reservations/${reservation.id}/mail`);

  await sendButton.click();

  await expect(getButton(page, /^Confirmation/)).toHaveText([/Sent/]);
  const mail = await findInMail(reservation.email, WHOLE_MAIL_PATTERN);
  expect(mail).toContain(`Attachment: bill-${reservation.reference}.pdf`);
  expect(mail).toContain('Guten Tag Katrin Krüger');
});

test('undeliverable mail turns to Failed on the open reservation', async ({ page, hotel }) => {
  await verifyReplyAddress(hotel);
  await openDetail(page, hotel, await bookReachableGuest(hotel, { email: UNDELIVERABLE_ADDRESS }));

  await getButton(await openMailSheet(page, 'Check-in link'), 'Send e-mail').click();

  await expect(getButton(page, /^Check-in link/)).toHaveText([/Failed/]);
});
