import { expect } from '@playwright/test';

import { PASSWORD, signInUser } from './api';
import { getVisibleText, openApp } from './app';

/** The device that makes a change is not alerted, so tests of pushes need a second one. */
export function signInSecondDevice(hotel) {
  return signInUser({ email: hotel.session.user.email, password: PASSWORD });
}

/** Launches the app and waits until the server has accepted its socket. */
export async function openConnectedApp(page, session, path) {
  const socketReady = new Promise((resolve) => {
    page.once('websocket', (socket) => socket.once('framereceived', resolve));
  });
  await openApp(page, session, path);
  await socketReady;
}

export function getPushBanner(page) {
  return page.locator('#push-banner');
}

/** Sets a `dev.` key of the stand-ins in localStorage, and relaunches the app. */
export async function relaunchWithSetting(page, key, value) {
  await page.evaluate((entry) => localStorage.setItem(...entry), [key, value]);
  await page.reload();
}

export function expectReservationDetail(page, { reference }) {
  return expect(getVisibleText(page, reference).first()).toBeVisible();
}
