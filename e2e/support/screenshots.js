import { expect } from '@playwright/test';

import { listAccessibilityFindings } from './accessibility';
import { applyFontScale, overrideWindowFontScale } from './fontScale';
import { listTextLayoutFindings } from './textLayout';

// The status bar and the home indicator of a 390 × 844 iPhone.
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const LAPTOP_VIEWPORT = { width: 1280, height: 800 };
const FONT_SCALE = Number(process.env.FONT_SCALE ?? 1);
const RENDER_DELAY_MS = 300;

/** Emulates a phone's safe area and font scale. Pass to `test.beforeEach`. */
export async function emulatePhone({ page, context }) {
  const devToolsSession = await context.newCDPSession(page);
  await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  if (FONT_SCALE !== 1) await overrideWindowFontScale(context, FONT_SCALE);
}

/** Saves `screenshots/<name>.dark.png` and `.light.png`, and checks their text and accessibility. */
export async function captureScreen(page, name) {
  await page.waitForTimeout(RENDER_DELAY_MS);
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await applyFontScale(page, FONT_SCALE);
    await page.waitForTimeout(RENDER_DELAY_MS);
    await page.screenshot({ path: `screenshots/${name}.${colorScheme}.png` });
    expect.soft(await listAccessibilityFindings(page), `${name}.${colorScheme}`).toEqual([]);
  }
  expect.soft(await listTextLayoutFindings(page), name).toEqual([]);
}

/** Saves all of a server-rendered page as `<name>.phone.png` and `.laptop.png`, and checks it. */
export async function captureGuestPage(page, name) {
  const viewports = { laptop: LAPTOP_VIEWPORT, phone: page.viewportSize() };
  await page.evaluate(async (fontScale) => {
    document.documentElement.style.fontSize = `${fontScale * 100}%`;
    await document.fonts.ready;
  }, FONT_SCALE);
  for (const [deviceName, viewport] of Object.entries(viewports)) {
    const fileName = `${name}.${deviceName}`;
    await page.setViewportSize(viewport);
    await page.screenshot({ path: `screenshots/${fileName}.png`, fullPage: true });
    const contentWidth = await page.evaluate(() => document.documentElement.scrollWidth);
    expect.soft(contentWidth, fileName).toBeLessThanOrEqual(viewport.width);
    expect.soft(await listAccessibilityFindings(page), fileName).toEqual([]);
  }
}
