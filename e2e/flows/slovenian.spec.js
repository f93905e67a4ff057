import { getButton, getVisibleText, openApp, openTab, waitForSheet } from '../support/app';
import { createStayWithGuest } from '../support/dashboard';
import { expect, test } from '../support/fixtures';

test.use({ locale: 'sl-SI' });

test('a guest is checked in on a phone set to Slovenian', async ({ page, hotel }) => {
  await createStayWithGuest(hotel, [0, 2], { mainGuestName: 'Ana Kovač' });
  await openApp(page, hotel.session);

  await getButton(page, 'Prijavi: Ana Kovač').click();

  await expect(getVisibleText(page, 'Prispeli: 1 od 1')).toBeVisible();
});

test('choosing English in Settings also changes the open tabs', async ({ page, hotel }) => {
  await createStayWithGuest(hotel, [0, 2]);
  await openApp(page, hotel.session);
  await expect(getVisibleText(page, '2 noči').first()).toBeVisible();

  await openTab(page, 'Nastavitve');
  await getButton(page, /^Jezik/).click();
  await waitForSheet(page.getByRole('dialog'));
  await page.getByRole('radio', { name: 'English' }).click();
  await openTab(page, 'Dashboard');

  await expect(getVisibleText(page, '2 nights').first()).toBeVisible();
  await expect(getVisibleText(page, '2 noči')).toHaveCount(0);
});
