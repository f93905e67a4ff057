import { generateEmail, PASSWORD, signUpUser } from '../support/api';
import { getButton, getInput, getVisibleText, openApp, selectOption } from '../support/app';
import { expect, test } from '../support/fixtures';
import { submitSignInForm, submitSignUpForm } from '../support/forms';

test('acceptance check 1: New account', async ({ page }) => {
  const { user } = await signUpUser();
  await page.goto('/');
  await submitSignInForm(page, { email: user.email, password: PASSWORD });

  await getInput(page, 'Property name').fill('Vila Planinka');
  await getButton(page, 'Next: units').click();
  await getInput(page, 'Unit name').fill('Room 1');
  await getInput(page, 'Price per night').fill('80,50');
  await getButton(page, 'Add another unit').click();
  await getButton(page, 'Save property').click();

  await expect(page.getByRole('radio', { name: 'Arrivals: 0' })).toBeVisible();
  await expect(getVisibleText(page, 'No arrivals today')).toBeVisible();
  await expect(getVisibleText(page, '0 of 2 units occupied')).toBeVisible();
});

test('sign-up leads to Property setup', async ({ page }) => {
  await page.goto('/');

  await submitSignUpForm(page, { email: generateEmail(), password: PASSWORD });

  await expect(page.getByRole('heading', { name: 'Property setup' })).toBeVisible();
});

test('Property setup takes its defaults from the locale', async ({ page }) => {
  await openApp(page, await signUpUser());

  await expect(getButton(page, /^Country:.*United Kingdom/)).toBeVisible();
  await expect(getButton(page, 'Currency: British Pound')).toBeVisible();
});

test('choosing a country proposes its currency and time zone', async ({ page }) => {
  await openApp(page, await signUpUser());

  await selectOption(page, 'Country', 'Slovenia');

  await expect(getButton(page, 'Currency: Euro')).toBeVisible();
  await expect(getButton(page, 'Time zone: Ljubljana')).toBeVisible();
});

test('an invalid access token is refreshed without signing out', async ({ page, hotel }) => {
  await openApp(page, { ...hotel.session, accessToken: 'expired' });

  await expect(getVisibleText(page, 'No arrivals today')).toBeVisible();
});
