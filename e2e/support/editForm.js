import { expect } from '@playwright/test';

import { getButton, getInput, openApp } from './app';

/** Launches the app at the detail of `reservation`, and opens its Edit form. */
export async function openEditForm(page, session, reservation) {
  await openApp(page, session, `/reservations/${reservation.id}`);
  await getButton(page, 'Edit').click();
  await expect(getInput(page, 'Name')).toHaveValue(reservation.mainGuestName);
}
