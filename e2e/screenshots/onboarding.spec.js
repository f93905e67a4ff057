import { signUpUser } from '../support/api';
import {
  failApiRequests,
  getButton,
  getInput,
  getVisibleText,
  openApp,
  waitForSheet,
} from '../support/app';
import { expect, test } from '../support/fixtures';
import { submitSignInForm } from '../support/forms';
import { captureScreen, emulatePhone } from '../support/screenshots';

test.beforeEach(emulatePhone);

test('Sign in', async ({ page }) => {
  await page.goto('/');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await captureScreen(page, 'sign-in');

  await submitSignInForm(page, { email: 'maja@example.com', password: 'wrong password' });
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-wrong-password');

  await failApiRequests(page);
  await getButton(page, 'Sign in').click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'sign-in-unreachable');
});

test('Sign up', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Create an account').click();
  await captureScreen(page, 'sign-up');

  await getButton(page, 'Create account').click();
  await expect(page.getByRole('alert')).toHaveCount(3);
  await captureScreen(page, 'sign-up-invalid');
});

test('Property setup', async ({ page }) => {
  await openApp(page, await signUpUser());
  await getInput(page, 'Property name').fill('Vila Planinka');
  await captureScreen(page, 'property-setup-details');

  await getButton(page, /^Country:/).click();
  await waitForSheet(page.getByRole('dialog'));
  await page.getByRole('searchbox').fill('a');
  await captureScreen(page, 'property-setup-country');

  await page.getByRole('radio', { name: 'Austria' }).click();
  await getButton(page, 'Next: units').click();
  await getInput(page, 'Unit name').fill('Room 1');
  await getInput(page, 'Price per night').fill('85');
  await captureScreen(page, 'property-setup-units');

  await getButton(page, 'Save property').click();
  await expect(getVisibleText(page, 'No arrivals today')).toBeVisible();
  await captureScreen(page, 'property-setup-finished');
});
