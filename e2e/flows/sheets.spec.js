import { getButton, openDemoApp } from '../support/app';
import { expect, test } from '../support/fixtures';

const SHEET_TITLE = 'What the figures mean';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

test('a sheet can be reopened while it is closing', async ({ page }) => {
  await openDemoApp(page, 'owner', '/statistics');
  const openButton = getButton(page, SHEET_TITLE);
  const sheet = page.getByRole('dialog', { name: SHEET_TITLE });
  await openButton.click();
  const closingSheet = await sheet.elementHandle();

  await getButton(sheet, 'Close').click();
  // A click would wait until the backdrop is gone.
  await openButton.dispatchEvent('click');
  await closingSheet.waitForElementState('hidden');

  await expect(getButton(sheet, 'Close')).toBeInViewport();
});
