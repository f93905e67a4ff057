import { generateEmail, PASSWORD } from './api';
import { getButton, getInput, openApp } from './app';
import { findInMail } from './mail';

export function createInvite(hotel, fields) {
  const defaults = { propertyId: hotel.property.id, email: generateEmail(), role: 'staff' };
  return hotel.sendRequest('POST', '/team/invites', { ...defaults, ...fields });
}

/** Opens the form that the Account screen's row `rowName` leads to. */
export async function openAccountForm(page, session, rowName) {
  await openApp(page, session, '/account');
  await getButton(page, rowName).click();
}

/** Returns the app's path that the link in the invite mail to `email` opens. */
async function resolveInviteLink(email) {
  const response = await fetch(await findInMail(email, /^http\S+/m));
  return (await response.text()).match(/href="keyrack:\/(\/[^"]+)"/)[1];
}

/** Follows the link in the invite mail to `email`, and signs up as Ana Horvat. */
export async function signUpFromInvite(page, email) {
  await page.goto(await resolveInviteLink(email));
  await getButton(page, 'Create an account to join').click();
  await getInput(page, 'Your name').fill('Ana Horvat');
  await getInput(page, 'Password').fill(PASSWORD);
  await getButton(page, 'Create account').click();
}
