import {
  clickAndDropResponse,
  getButton,
  getInput,
  getVisibleText,
  openApp,
  readOfflineCache,
} from '../support/app';
import { getRelativeDate } from '../support/dates';
import { expect, test } from '../support/fixtures';
import { addGuest, createPastFamilyStay, fillGuestForm } from '../support/guests';

function createStay(hotel, dayOffset, fields) {
  return hotel.createReservation({
    arrival: getRelativeDate(dayOffset),
    departure: getRelativeDate(dayOffset + 2),
    guestCountry: 'DE',
    ...fields,
  });
}

async function openListedGuest(page, hotel) {
  const reservation = await createStay(hotel, 0);
  await addGuest(hotel, reservation);
  await openApp(page, hotel.session, `/reservations/${reservation.id}`);
  await getButton(page, /Passport ••• 0T47/).click();
  await expect(getInput(page, 'Document number')).toHaveValue('C01X00T47');
}

test('a party is entered with "Save and add next"', async ({ page, hotel }) => {
  const reservation = await createStay(hotel, 0);
  await openApp(page, hotel.session, `/reservations/${reservation.id}`);
  await getButton(page, 'Add guest').last().click();

  await fillGuestForm(page);
  await getButton(page, 'Save and add next').click();
  await expect(page.getByText('Guest 2 of 2')).toBeVisible();
  await expect(getInput(page, 'First name')).toBeEmpty();
  await getInput(page, 'First name').fill('Mia');
  await fillGuestForm(page, { documentNumber: 'L9Z558K21' });
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, 'Guests · 2 of 2')).toBeVisible();
  await expect(getButton(page, /Mia Hoffmann.*8K21/)).toBeVisible();
});

test('an edited guest is updated on the reservation', async ({ page, hotel }) => {
  await openListedGuest(page, hotel);

  await page.getByRole('combobox', { name: 'Document type' }).selectOption('id_card');
  await getButton(page, 'Save').click();

  await expect(getButton(page, /ID card ••• 0T47/)).toBeVisible();
});

test('a guest is removed after a confirmation', async ({ page, hotel }) => {
  await openListedGuest(page, hotel);

  await getButton(page, 'Remove').click();
  await getButton(page, 'Remove guest').click();

  await expect(getVisibleText(page, 'Guests · 0 of 2')).toBeVisible();
});

test('an opened guest leaves no document data in the offline cache', async ({ page, hotel }) => {
  await openListedGuest(page, hotel);

  await expect.poll(() => readOfflineCache(page)).toContain('"firstName":"Lena"');

  expect(await readOfflineCache(page)).not.toMatch(/0T47"|1988-03-14/);
});

test('a suggested returning guest fills the form and gains the stay', async ({ page, hotel }) => {
  const { contactId } = await createStay(hotel, -30, { mainGuestName: 'Claire Dubois' });
  await openApp(page, hotel.session);
  await getButton(page, 'New reservation').click();

  await getInput(page, 'Name').fill('claire du');
  await getButton(page, /Claire Dubois.*1 earlier stay/).click();
  await expect(getButton(page, /^Country:.*Germany/)).toBeVisible();
  await getButton(page, 'Save').click();

  await expect(page.getByText('Reservation saved')).toBeVisible();
  expect(await hotel.sendRequest('GET', `/contacts/${contactId}`)).toMatchObject({ stayCount: 2 });
});

test('a person found in the directory is booked again', async ({ page, hotel }) => {
  await createStay(hotel, -30, { mainGuestName: 'Žiga Kovačič', phone: '+386 40 123 456' });
  await createStay(hotel, -10);
  await openApp(page, hotel.session, '/guests');

  await page.getByRole('searchbox', { name: 'Search guests by name' }).fill('kovacic ziga');
  await expect(getButton(page, /Lena Hoffmann/)).toBeHidden();
  await getButton(page, /Žiga Kovačič/).click();
  await getButton(page, 'New reservation').click();

  await expect(getInput(page, 'Name')).toHaveValue('Žiga Kovačič');
  await expect(getInput(page, 'Phone')).toHaveValue('+386 40 123 456');
});

test('a returning family is confirmed against its documents and checked in', async ({
  page,
  hotel,
}) => {
  const { contactId } = await createPastFamilyStay(hotel);
  const reservation = await createStay(hotel, 0, { contactId });
  await openApp(page, hotel.session, `/reservations/${reservation.id}`);

  await getButton(page, /^Use details from earlier stays/).click();
  await page.getByRole('checkbox', { name: /Lena Hoffmann.*C01X00T47/ }).click();
  await page.getByRole('checkbox', { name: /Mia Hoffmann.*L9Z558K21/ }).click();
  const path = `/reservations/${reservation.id}/returning-guests`;
  await clickAndDropResponse(getButton(page, 'Add and check in'), path);
  await getButton(page, 'Add and check in').click();

  await expect(getVisibleText(page, 'Guests · 2 of 2')).toBeVisible();
  await expect(getVisibleText(page, /^Checked in$/)).toBeVisible();
});

test('a duplicate is merged, and the note then shows on its stay', async ({ page, hotel }) => {
  const { contactId } = await createStay(hotel, -30, { phone: '+49 171 555 0142' });
  await createStay(hotel, 0, { mainGuestName: 'L. Hofmann', phone: '0171 5550142' });
  await openApp(page, hotel.session, `/guests/${contactId}`);

  await getButton(page, 'Edit profile').click();
  await getInput(page, 'Note, shown on every stay').fill('Feather-free pillows.');
  await getButton(page, 'Save').click();
  await getButton(page, 'Merge').click();
  await getButton(page, 'Merge guests').click();
  await getButton(page, /Arrives today/).click();

  await expect(getButton(page, /2nd stay.*Feather-free pillows/)).toBeVisible();
});

test('an erased guest leaves the directory and the offline cache', async ({ page, hotel }) => {
  await createPastFamilyStay(hotel);
  await openApp(page, hotel.session, '/guests');
  await getButton(page, /Lena Hoffmann/).click();
  await expect.poll(() => readOfflineCache(page)).toContain('lena@example.com');

  await getButton(page, 'Export or erase data').click();
  await getButton(page, 'Erase data').click();
  await getButton(page, 'Erase for good').click();

  await expect(getButton(page, /Mia Hoffmann/)).toBeVisible();
  await expect(getButton(page, /Lena Hoffmann/)).toBeHidden();
  await expect.poll(() => readOfflineCache(page)).not.toContain('lena@example.com');
});
