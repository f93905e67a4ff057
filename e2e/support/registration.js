import { execFileSync } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { openAsBlob } from 'node:fs';

import { API_URL, DATABASE_URL } from './addresses';
import { getButton, getInput } from './app';
import { addGuest } from './guests';
import { bookStay } from './reservationDetail';
import testAccount from '../../dev/eturizem.json';

// The development server writes this file when it starts the stand-in.
const CERTIFICATE_PATH = 'dev/storage/eturizem/client.p12';

/** Tests share the stand-in, so each needs its own facility. */
function generateFacilityId() {
  return String(randomInt(100_000, 999_999));
}

export async function setUpRegistration(hotel, fields) {
  const defaults = {
    propertyId: hotel.property.id,
    facilityId: generateFacilityId(),
    taxRate: '2.50',
  };
  const body = new FormData();
  Object.entries({ ...defaults, ...testAccount, ...fields }).forEach((entry) => body.set(...entry));
  body.set('certificate', await openAsBlob(CERTIFICATE_PATH));
  const headers = { Authorization: `Bearer ${hotel.session.accessToken}` };
  const response = await fetch(`${API_URL}/registration/account`, { method: 'PUT', headers, body });
  if (!response.ok) throw new Error(`PUT /registration/account failed: ${await response.text()}`);
}

export async function submitRegistrationForm(page) {
  await getInput(page, 'Username').fill(testAccount.username);
  await getInput(page, 'Password').fill(testAccount.password);
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^Certificate file/).click();
  await (await fileChooser).setFiles(CERTIFICATE_PATH);
  await getInput(page, 'Certificate passphrase').fill(testAccount.passphrase);
  await getInput(page, 'Facility ID').fill(generateFacilityId());
  await getInput(page, 'Next serial number').fill('1');
  await getInput(page, 'Rate per person and night').fill('2,50');
  await getButton(page, 'Save').click();
}

/** Checks in a stay of four nights from today, with one guest for each item of `guestFields`. */
export async function checkInGuests(hotel, guestFields) {
  const stayFields = { unitId: hotel.units[1].id, adults: guestFields.length };
  const { id, version } = await bookStay(hotel, 0, stayFields);
  for (const fields of guestFields) await addGuest(hotel, { id }, fields);
  return hotel.sendRequest('POST', `/reservations/${id}/check-in`, { version });
}

export async function addExpiredGuest(hotel) {
  return addGuest(hotel, await bookStay(hotel, -3 * 365));
}

/** Does to one property what PostgreSQL's recovery from a backup does to all. */
export function simulateRestore(hotel) {
  const sql = `DELETE FROM serial_confirmation WHERE property_id = '${hotel.property.id}'`;
  execFileSync('psql', ['--command', sql, DATABASE_URL]);
}

/** Registers a guest of today's arrival, then saves a wrong password, so that nothing is sent. */
export async function registerGuestAndStopSending(hotel) {
  const facilityId = generateFacilityId();
  await setUpRegistration(hotel, { facilityId });
  const reservation = await bookStay(hotel, 0);
  const guest = await addGuest(hotel, reservation);
  await hotel.sendRequest('POST', `/guests/${guest.id}/register`);
  await setUpRegistration(hotel, { facilityId, password: 'another' });
  return reservation;
}

/** Books four nights of last month. */
export function bookLastMonth(hotel) {
  return bookStay(hotel, -new Date().getDate() - 15);
}
