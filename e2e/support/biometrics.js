import { expect } from '@playwright/test';

import { getButton, openApp } from './app';

function setBiometricsOutcome(page, outcome) {
  return page.evaluate((value) => localStorage.setItem('dev.biometrics', value), outcome);
}

/** Relaunches the app. Each biometric prompt then ends with `outcome`. */
export async function relaunchWithBiometrics(page, outcome) {
  await setBiometricsOutcome(page, outcome);
  await page.reload();
}

export async function openAppWithUnlockOffer(page, session) {
  await openApp(page, session);
  await relaunchWithBiometrics(page, 'success');
  await expect(getButton(page, 'Turn on')).toBeVisible();
}

export async function acceptUnlockOffer(page) {
  await getButton(page, 'Turn on').click();
  await expect(page.getByText('Biometric unlock is on')).toBeVisible();
}

/** Hides the page for `minuteCount` minutes. Each biometric prompt then ends with `outcome`. */
export async function returnFromBackground(page, minuteCount, outcome) {
  await setBiometricsOutcome(page, outcome);
  await setVisibilityState(page, 'hidden');
  await page.clock.setSystemTime(Date.now() + minuteCount * 60_000);
  await setVisibilityState(page, 'visible');
}

function setVisibilityState(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}
