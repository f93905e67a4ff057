import { getButton, getVisibleText, openApp, restoreApiRequests } from '../support/app';
import { expect, test } from '../support/fixtures';
import { corruptDashboardResponse } from '../support/recovery';

test('a rendering error shows a recovery screen that restarts the app', async ({ page, hotel }) => {
  await corruptDashboardResponse(page);
  await openApp(page, hotel.session);
  await expect(getVisibleText(page, 'Keyrack ran into a problem')).toBeVisible();

  await restoreApiRequests(page);
  await getButton(page, 'Restart and download everything again').click();

  await expect(getVisibleText(page, 'No arrivals today')).toBeVisible();
});
