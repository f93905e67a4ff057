import { generateEmail, PASSWORD } from '../support/api';
import { getButton, getVisibleText, openApp } from '../support/app';
import { getDateThisYear } from '../support/dates';
import { expect, test } from '../support/fixtures';
import { submitSignUpForm } from '../support/forms';

test.use({ locale: 'en-US', timezoneId: 'America/Denver' });

test('a US phone signs up and gets its defaults in Property setup', async ({ page }) => {
  await page.goto('/');

  await submitSignUpForm(page, { email: generateEmail(), password: PASSWORD });

  await expect(getButton(page, /^Country:.*United States/)).toBeVisible();
  await expect(getButton(page, 'Time zone: Denver')).toBeVisible();
});

test('a US phone shows a stay with the month first', async ({ page, hotel }) => {
  const dates = { arrival: getDateThisYear('06-10'), departure: getDateThisYear('06-12') };
  const reservation = await hotel.createReservation(dates);

  await openApp(page, hotel.session, `/reservations/${reservation.id}`);

  await expect(getVisibleText(page, /, Jun 12$/)).toBeVisible();
});
