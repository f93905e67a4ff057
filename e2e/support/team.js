import { generateEmail } from './api';
import { getButton, openApp } from './app';

export function createInvite(hotel, fields) {
  const defaults = { propertyId: hotel.property.id, email: generateEmail(), role: 'staff' };
  return hotel.sendRequest('POST', '/team/invites', { ...defaults, ...fields });
}

/** Opens the form that the Account screen's row `rowName` leads to. */
export async function openAccountForm(page, session, rowName) {
  await openApp(page, session, '/account');
  await getButton(page, rowName).click();
}
