// The status bar and the home indicator of a 390 × 844 iPhone.
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const RENDER_DELAY_MS = 400;

/** Pass to `test.beforeEach`. */
export async function emulateSafeArea({ page }) {
  const devToolsSession = await page.context().newCDPSession(page);
  await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
}

/** Saves `screenshots/<name>.dark.png` and `screenshots/<name>.light.png`. */
export async function captureScreen(page, name) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(RENDER_DELAY_MS);
    await page.screenshot({ path: `screenshots/${name}.${colorScheme}.png` });
  }
}
