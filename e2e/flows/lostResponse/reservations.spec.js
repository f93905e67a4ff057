import {
  acknowledgeFirstResult,
  clickAndDropResponse,
  getButton,
  getInput,
  getVisibleText,
  openApp,
} from '../../support/app';
import { dragAndDrop, getBar } from '../../support/calendar';
import { openEditForm } from '../../support/editForm';
import { expect, test } from '../../support/fixtures';
import { addGuest, fillGuestForm } from '../../support/guests';
import { bookInHouseStay, bookStay, openDetail, openSheet } from '../../support/reservationDetail';

function fetchReservation(hotel, { id }) {
  return hotel.sendRequest('GET', `/reservations/${id}`);
}

test.describe('a new reservation in the preselected unit', () => {
  async function fillForm(page, hotel) {
    await openApp(page, hotel.session);
    await getButton(page, 'New reservation').click();
    await getInput(page, 'Name').fill('Ana Novak');
    await expect(page.getByRole('radio', { name: 'Unit A' })).toBeChecked();
  }

  async function saveWithoutResponse(page, hotel) {
    await fillForm(page, hotel);
    // The refetched availability includes the saved stay.
    const availabilityResponse = page.waitForResponse(/availability/);
    await clickAndDropResponse(getButton(page, 'Save'), '/reservations');
    await availabilityResponse;
  }

  test('is saved once', async ({ page, hotel }) => {
    await saveWithoutResponse(page, hotel);

    await getButton(page, 'Save').click();

    await expect(page.getByRole('heading', { name: 'Ana Novak' })).toBeVisible();
    expect(await hotel.listReservations()).toMatchObject([{ unitName: 'Unit A' }]);
  });

  test('is shown as first saved after the form has changed', async ({ page, hotel }) => {
    await saveWithoutResponse(page, hotel);

    await page.getByRole('radio', { name: 'Unit B' }).click();
    await getInput(page, 'Name').fill('Ana Horvat');
    await getButton(page, 'Save').click();
    await acknowledgeFirstResult(page);

    await expect(page.getByRole('heading', { name: 'Ana Novak' })).toBeVisible();
    expect(await hotel.listReservations()).toMatchObject([{ unitName: 'Unit A' }]);
  });

  test('has the later values if the first request never arrived', async ({ page, hotel }) => {
    await fillForm(page, hotel);
    await page.route('**/reservations', (route) => route.abort(), { times: 1 });
    await getButton(page, 'Save').click();
    await expect(page.getByRole('alert')).toContainText('may or may not have gone through');

    await getInput(page, 'Name').fill('Ana Horvat');
    await getButton(page, 'Save').click();

    await expect(page.getByRole('heading', { name: 'Ana Horvat' })).toBeVisible();
  });

  test('is not called unsaved when its form is closed', async ({ page, hotel }) => {
    await saveWithoutResponse(page, hotel);

    await getButton(page, 'Close').click();

    await expect(page.getByRole('dialog')).toContainText('may already have been saved');
  });
});

test('a changed retry of an edit saves the later values', async ({ page, hotel }) => {
  const reservation = await bookStay(hotel, 1);
  await openEditForm(page, hotel.session, reservation);
  await getInput(page, 'Name').fill('Lena Novak');
  await clickAndDropResponse(getButton(page, 'Save'), `/reservations/${reservation.id}`);

  await getInput(page, 'Name').fill('Lena Horvat');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Lena Horvat' })).toBeVisible();
});

test('a changed retry of an edit still meets a colleague’s change', async ({ page, hotel }) => {
  const reservation = await bookStay(hotel, 1);
  const path = `/reservations/${reservation.id}`;
  await openEditForm(page, hotel.session, reservation);
  await getInput(page, 'Name').fill('Lena Novak');
  await clickAndDropResponse(getButton(page, 'Save'), path);
  const move = { version: 2, unitId: hotel.units[1].id, fromDate: reservation.arrival };
  await hotel.sendRequest('POST', `${path}/move`, move);

  await getInput(page, 'Name').fill('Lena Horvat');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('dialog', { name: 'Changed by someone else' })).toBeVisible();
});

test('a retried drag moves the stay once', async ({ page, hotel }) => {
  const reservation = await bookStay(hotel, 0);
  await openApp(page, hotel.session, '/calendar');
  await dragAndDrop(page, getBar(page, 'Lena Hoffmann'), { rowCount: 1 });
  await clickAndDropResponse(getButton(page, 'Move stay'), `/reservations/${reservation.id}/move`);

  await getButton(page, 'Move stay').click();

  await expect(getVisibleText(page, 'Stay moved')).toBeVisible();
  expect(await fetchReservation(hotel, reservation)).toMatchObject({
    unitName: 'Unit B',
    version: 2,
  });
});

test('the Move form retries its move instead of proposing the unit just left', async ({
  page,
  hotel,
}) => {
  const reservation = await bookStay(hotel, 1);
  await openDetail(page, hotel, reservation);
  await getButton(page, 'Move').click();
  await getButton(page, /^Keep €/).click();
  await clickAndDropResponse(
    getButton(page, 'Move to Unit B'),
    `/reservations/${reservation.id}/move`,
  );

  await getButton(page, 'Move to Unit B').click();

  await expect(getButton(page, 'More actions')).toBeVisible();
  expect(await fetchReservation(hotel, reservation)).toMatchObject({
    unitName: 'Unit B',
    version: 2,
  });
});

test('a check-in is shown without a retry', async ({ page, hotel }) => {
  const reservation = await bookStay(hotel, 0);
  await addGuest(hotel, reservation);
  await openDetail(page, hotel, reservation);

  await clickAndDropResponse(
    getButton(page, 'Check in'),
    `/reservations/${reservation.id}/check-in`,
  );

  await expect(getButton(page, 'Check out')).toBeEnabled();
});

test('a retried check-out records its payment once', async ({ page, hotel }) => {
  const reservation = await bookInHouseStay(hotel);
  await openDetail(page, hotel, reservation);
  const sheet = await openSheet(page, 'Check out', 'Check out');
  await sheet.getByRole('radio', { name: 'Cash' }).click();
  await clickAndDropResponse(
    getButton(sheet, 'Check out'),
    `/reservations/${reservation.id}/check-out`,
  );
  await expect(getVisibleText(page, 'Checked out').first()).toBeVisible();

  await getButton(sheet, 'Check out').click();

  await expect(getVisibleText(page, 'Lena Hoffmann checked out')).toBeVisible();
  expect((await fetchReservation(hotel, reservation)).paidAmount).toBe('400.00');
});

test('a retried payment of the whole balance is recorded once', async ({ page, hotel }) => {
  await openDetail(page, hotel, await bookStay(hotel, 0));
  await getButton(page, 'Record payment').click();
  await clickAndDropResponse(getButton(page, 'Save'), '/payments');
  await expect(getVisibleText(page, '€400.00 paid of €400.00')).toBeVisible();

  await getButton(page, 'Save').click();

  await getButton(page, 'Open bill').click();
  await expect(getButton(page, /^Payment/)).toHaveCount(1);
});

test('a retried guest who completes the list is added once', async ({ page, hotel }) => {
  await openDetail(page, hotel, await bookStay(hotel, 0, { adults: 1 }));
  await getButton(page, 'Add guest').last().click();
  await fillGuestForm(page);
  await clickAndDropResponse(getButton(page, 'Save'), '/guests');

  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, 'Guests · 1 of 1')).toBeVisible();
});

test('a removal is retried from the screen of the deleted guest', async ({ page, hotel }) => {
  const reservation = await bookStay(hotel, 0);
  const { id } = await addGuest(hotel, reservation);
  await openDetail(page, hotel, reservation);
  await getButton(page, /Lena Hoffmann.*0T47/).click();
  await getButton(page, 'Remove').click();
  await clickAndDropResponse(getButton(page, 'Remove guest'), `/guests/${id}`);

  await getButton(page, 'Remove').click();
  await getButton(page, 'Remove guest').click();

  await expect(getVisibleText(page, 'Guests · 0 of 2')).toBeVisible();
});
