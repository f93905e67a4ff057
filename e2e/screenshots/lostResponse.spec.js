import { clickAndDropResponse, getButton, getInput, openApp } from '../support/app';
import { dragAndDrop, getBar } from '../support/calendar';
import { expect, test } from '../support/fixtures';
import { addGuest } from '../support/guests';
import { bookStay, openDetail } from '../support/reservationDetail';
import { captureScreen, emulatePhone } from '../support/screenshots';

test.beforeEach(emulatePhone);

test('Lost response in a form', async ({ page, hotel }) => {
  await openApp(page, hotel.session);
  await getButton(page, 'New reservation').click();
  await getInput(page, 'Name').fill('Ana Novak');
  await clickAndDropResponse(getButton(page, 'Save'), '/reservations');
  await expect(getButton(page, 'Save')).toBeEnabled();
  await captureScreen(page, 'lost-response-form');

  await getInput(page, 'Name').fill('Ana Horvat');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'OK')).toBeVisible();
  await captureScreen(page, 'lost-response-first-result');
});

test('Lost response in a sheet', async ({ page, hotel }) => {
  const { id } = await bookStay(hotel, 0);
  await openApp(page, hotel.session, '/calendar');
  await dragAndDrop(page, getBar(page, 'Lena Hoffmann'), { rowCount: 1 });
  await clickAndDropResponse(getButton(page, 'Move stay'), `/reservations/${id}/move`);
  await expect(getButton(page, 'Move stay')).toBeEnabled();
  await captureScreen(page, 'lost-response-sheet');
});

test('Lost response in a toast', async ({ page, hotel }) => {
  const reservation = await bookStay(hotel, 0);
  await addGuest(hotel, reservation);
  await openDetail(page, hotel, reservation);
  await clickAndDropResponse(
    getButton(page, 'Check in'),
    `/reservations/${reservation.id}/check-in`,
  );
  await captureScreen(page, 'lost-response-toast');
});
