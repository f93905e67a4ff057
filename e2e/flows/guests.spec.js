import { getButton, getInput, getVisibleText, openApp, readOfflineCache } from '../support/app';
import { getRelativeDate } from '../support/dates';
import { expect, test } from '../support/fixtures';
import { addGuest, fillGuestForm } from '../support/guests';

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
