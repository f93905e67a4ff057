import { getVisibleText, openDemoApp } from '../support/app';
import { expect, test } from '../support/fixtures';
import { captureScreen, emulateSafeArea } from '../support/screenshots';

test.beforeEach(emulateSafeArea);

test('Dashboard', async ({ page, context }) => {
  await openDemoApp(page, 'owner');
  await expect(getVisibleText(page, 'units occupied')).toBeVisible();
  await captureScreen(page, 'dashboard');

  await context.setOffline(true);
  await expect(page.getByRole('status')).toContainText('Offline');
  await captureScreen(page, 'dashboard-offline');
});
