import { getButton, openDemoApp } from '../support/app';
import { expect, test } from '../support/fixtures';
import { captureScreen, emulateSafeArea } from '../support/screenshots';

test.beforeEach(emulateSafeArea);

test('Reservation list and detail', async ({ page }) => {
  await openDemoApp(page, 'owner', '/reservations');
  const firstCard = getButton(page, /Confirmed/).first();
  await expect(firstCard).toBeVisible();
  await captureScreen(page, 'reservation-list');

  await firstCard.click();
  await expect(page.getByRole('heading', { name: 'Total' })).toBeVisible();
  await captureScreen(page, 'reservation-detail');
});
