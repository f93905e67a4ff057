import logins from '../../dev/logins.json';
import { signInUser } from '../support/api';
import {
  failApiRequests,
  getButton,
  getVisibleText,
  openApp,
  stallApiRequests,
} from '../support/app';
import { openBookingPageSettings, orderStay, publishBookingPage } from '../support/bookingPage';
import { expect, test } from '../support/fixtures';
import { captureScreen, emulatePhone } from '../support/screenshots';

test.beforeEach(emulatePhone);

async function captureForm(page, rowName, screenshotName) {
  await getButton(page, rowName).click();
  await expect(getButton(page, /^(Save|Shrani)$/)).toBeVisible();
  await captureScreen(page, screenshotName);
  await getButton(page, /^(Close|Zapri)$/).click();
}

test('The demo guesthouse’s page and its settings', async ({ page }) => {
  await openBookingPageSettings(page, await signInUser(logins.owner));
  await expect(getVisibleText(page, 'Your page is online')).toBeVisible();
  await captureScreen(page, 'booking-page');

  await getButton(page, 'Share').click();
  await captureScreen(page, 'booking-page-share');
  await getButton(page.getByRole('dialog'), 'Close').click();

  await captureForm(page, /^Photos and text/, 'booking-page-content');
  await captureForm(page, /^Seller and logo/, 'booking-page-seller');
  await captureForm(page, /^Extras/, 'booking-page-extras');
  await captureForm(page, /^Rules and terms/, 'booking-page-rules');

  await getButton(page, /^Units/).click();
  await captureScreen(page, 'booking-page-listings');
  await getButton(page, /^Lake Suite/).click();
  await captureScreen(page, 'booking-page-listing');
  await getButton(page, 'Photo 2').click();
  await captureScreen(page, 'booking-page-photo');
});

test('A page that is not set up, and offline', async ({ page, context, hotel }) => {
  await openBookingPageSettings(page, hotel.session);
  await expect(getVisibleText(page, 'Your page is off')).toBeVisible();
  await captureScreen(page, 'booking-page-off');
  await captureForm(page, /^Photos and text/, 'booking-page-content-empty');

  await context.setOffline(true);
  await expect(getButton(page, 'Preview')).toBeDisabled();
  await captureScreen(page, 'booking-page-offline');
});

test('Loading and failure', async ({ page, hotel }) => {
  await stallApiRequests(page, '/booking-page');
  await openBookingPageSettings(page, hotel.session);
  await captureScreen(page, 'booking-page-loading');

  await failApiRequests(page, '/booking-page');
  await openBookingPageSettings(page, hotel.session);
  await expect(getButton(page, 'Retry').last()).toBeVisible();
  await captureScreen(page, 'booking-page-error');
});

test('A waiting request', async ({ page, hotel }) => {
  await orderStay(page, await publishBookingPage(hotel));
  await openApp(page, hotel.session);
  await expect(getButton(page, /booking request/i)).toBeVisible();
  await captureScreen(page, 'booking-request-dashboard');

  await getButton(page, /booking request/i).click();
  await expect(getButton(page, 'Accept')).toBeVisible();
  await captureScreen(page, 'booking-request');
});

test.describe('In Slovenian', () => {
  test.use({ locale: 'sl-SI' });

  test('Settings', async ({ page, hotel }) => {
    await openBookingPageSettings(page, hotel.session);
    await expect(getButton(page, 'Predogled')).toBeVisible();
    await captureScreen(page, 'booking-page-sl');
    await captureForm(page, /^Fotografije in opis/, 'booking-page-content-sl');
    await captureForm(page, /^Pravila in pogoji/, 'booking-page-rules-sl');
  });
});
