import { getButton, getInput } from './app';
import { pickDateRange } from './dates';

export async function submitSignInForm(page, { email, password }) {
  await getInput(page, 'E-mail').fill(email);
  await getInput(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

export async function submitSignUpForm(page, { name = 'Ana Horvat', email, password }) {
  await getButton(page, 'Create an account').click();
  await getInput(page, 'Your name').fill(name);
  await getInput(page, 'E-mail').fill(email);
  await getInput(page, 'Password').fill(password);
  await getButton(page, 'Create account').click();
}

/** Opens New reservation with the "+" button and fills it in, without saving. */
export async function fillNewReservation(page, { arrival, departure, unitName, guestName }) {
  await getButton(page, 'New reservation').click();
  await getButton(page, /^Dates:/).click();
  await pickDateRange(page, arrival, departure);
  if (unitName) await page.getByRole('radio', { name: unitName }).click();
  await getInput(page, 'Name').fill(guestName);
}
