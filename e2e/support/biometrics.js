import { expect } from '@playwright/test';

import { getButton, openApp } from './app';

/** Relaunches the app. Each biometric prompt then ends with `outcome`. */
export async function relaunchWithBiometrics(page, outcome) {
  await page.evaluate((value) => localStorage.setItem('dev.biometrics', value), outcome);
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
