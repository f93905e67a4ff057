import { getButton, openApp } from '../support/app';
import { expect, test } from '../support/fixtures';
import { corruptDashboardResponse } from '../support/recovery';
import { captureScreen, emulatePhone } from '../support/screenshots';

test.beforeEach(emulatePhone);

test('Recovery', async ({ page, hotel }) => {
  await corruptDashboardResponse(page);
  await openApp(page, hotel.session);
  await expect(getButton(page, 'Restart')).toBeVisible();
  await captureScreen(page, 'recovery');
});
