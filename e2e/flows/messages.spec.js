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

test('a reply address is confirmed with its mailed code', async ({ page, hotel }) => {
  const replyAddress = generateEmail();
  await openMessageSettings(page, hotel);

  await getButton(page, 'Confirm a reply address').click();
  await getInput(page, 'Guests reply to').fill(replyAddress);
  await getButton(page, 'Send code').click();
  await getInput(page, '8-digit code').fill(await findInMail(replyAddress, MAILED_CODE_PATTERN));
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Reply address/)).toContainText(replyAddress);
});

test('an edited template is proposed for a guest of its language', async ({ page, hotel }) => {
  await openMessageSettings(page, hotel);
  await getButton(page, /^Arrival day/).click();
  await page.getByRole('radio', { name: 'German' }).click();

  await getInput(page, 'Text').fill('Servus ');
  await getInput(page, 'Text').press('End');
  await getButton(page, 'Guest’s name').click();
  await getButton(page, 'Save').click();
  await getVisibleText(page, 'Template saved').waitFor();

  await openDetail(page, hotel, await bookReachableGuest(hotel));
  const sheet = await openSheet(page, 'Message', 'Message Katrin Krüger');
  await expect(sheet).toContainText('Servus Katrin Krüger');
});

test('the running server mails an automatic confirmation', async ({ page, hotel }) => {
  const replyAddress = await verifyReplyAddress(hotel);
  await openMessageSettings(page, hotel);
  const saving = page.waitForResponse('**/automatic-mail');
  await page.getByRole('switch', { name: 'Send automatically: Confirmation' }).click();
  await saving;

  const { email } = await bookReachableGuest(hotel);

  // The job runs every 15 seconds.
  await expect(() => findInMail(email, WHOLE_MAIL_PATTERN)).toPass();
  expect(await findInMail(email, WHOLE_MAIL_PATTERN)).toContain(`Reply-To: ${replyAddress}`);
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
