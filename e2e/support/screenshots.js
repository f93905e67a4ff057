import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

// The status bar and the home indicator of a 390 × 844 iPhone.
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const RENDER_DELAY_MS = 400;
const SERIOUS_IMPACTS = ['serious', 'critical'];

/** Pass to `test.beforeEach`. */
export async function emulateSafeArea({ page }) {
  const devToolsSession = await page.context().newCDPSession(page);
  await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
}

async function listSeriousFindings(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // Hidden tabs and covered screens stay in the document.
    .exclude('[aria-hidden="true"]')
    .analyze();
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** Saves `screenshots/<name>.dark.png` and `.light.png`, and scans both for accessibility. */
export async function captureScreen(page, name) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(RENDER_DELAY_MS);
    await page.screenshot({ path: `screenshots/${name}.${colorScheme}.png` });
    expect.soft(await listSeriousFindings(page), `${name}.${colorScheme}`).toEqual([]);
  }
}
