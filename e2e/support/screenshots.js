import { expect } from '@playwright/test';

import { listAccessibilityFindings } from './accessibility';

// The status bar and the home indicator of a 390 × 844 iPhone.
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const RENDER_DELAY_MS = 400;

/** Pass to `test.beforeEach`. */
export async function emulateSafeArea({ page }) {
  const devToolsSession = await page.context().newCDPSession(page);
  await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
}

/** Saves `screenshots/<name>.dark.png` and `.light.png`, and scans both for accessibility. */
export async function captureScreen(page, name) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(RENDER_DELAY_MS);
    await page.screenshot({ path: `screenshots/${name}.${colorScheme}.png` });
    expect.soft(await listAccessibilityFindings(page), `${name}.${colorScheme}`).toEqual([]);
  }
}
