import { getButton, openApp } from '../support/app';
import { expect, test } from '../support/fixtures';
import { corruptDashboardResponse } from '../support/recovery';
import { captureScreen, emulateSafeArea } from '../support/screenshots';

test.beforeEach(emulateSafeArea);

test('Recovery', async ({ page, hotel }) => {
  await corruptDashboardResponse(page);
  await openApp(page, hotel.session);
  await expect(getButton(page, 'Restart')).toBeVisible();
  await captureScreen(page, 'recovery');
});
