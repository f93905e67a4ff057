import { createHotelWithRooms } from '../support/api';
import {
  clickAndDropResponse,
  getButton,
  getInput,
  getVisibleText,
  openApp,
  waitForSheet,
} from '../support/app';
import {
  dragAndDrop,
  getBar,
  getCell,
  getDayHeading,
  getMonthDay,
  holdAndDrag,
  ROW_HEIGHT,
  showMonths,
  swipeGrid,
} from '../support/calendar';
import { getRelativeDate, pickDate } from '../support/dates';
import { expect, test } from '../support/fixtures';

// The movement at which react-native-gesture-handler rejects a long press in a browser.
const TOUCH_SLOP = 15;

function createStay(hotel, fields) {
  return hotel.createReservation({
    arrival: getRelativeDate(0),
    departure: getRelativeDate(2),
    ...fields,
  });
}

test('a tap on a bar opens its reservation', async ({ page, hotel }) => {
  const { reference } = await createStay(hotel);
  await openApp(page, hotel.session, '/calendar');

  await getBar(page, 'Lena Hoffmann').click();

  await expect(getVisibleText(page, reference).first()).toBeVisible();
});

test('the owner reprices and closes the night of a departure day', async ({ page, hotel }) => {
  await createStay(hotel);
  await openApp(page, hotel.session, '/calendar');
  const cell = getCell(page, 'Unit A', getRelativeDate(2));

  await cell.click({ position: { x: 3, y: 14 } });
  await waitForSheet(page.getByRole('dialog', { name: 'Unit A' }));
  await getInput(page, 'Price per night').fill('80,50');
  await page.getByRole('switch', { name: 'Closed', exact: true }).click();
  await getButton(page, 'Save').click();

  await expect(cell).toHaveAccessibleName(/€80\.50, Closed$/);
  await expect(getCell(page, 'Unit A', getRelativeDate(3))).toHaveAccessibleName(/€100\.00$/);
});

test('a typed price survives a tap outside the sheet', async ({ page, hotel }) => {
  await openApp(page, hotel.session, '/calendar');
  const cell = getCell(page, 'Unit A', getRelativeDate(1));
  await cell.click();
  await waitForSheet(page.getByRole('dialog', { name: 'Unit A' }));
  await getInput(page, 'Price per night').fill('80');
  // Waits until the form has registered the change.
  await getButton(page, 'Save').click({ trial: true });

  await page.mouse.click(200, 20);
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Save').click();

  await expect(cell).toHaveAccessibleName(/€80\.00$/);
});

test('dragging over free nights books them', async ({ page, hotel }) => {
  await openApp(page, hotel.session, '/calendar');

  await dragAndDrop(page, getCell(page, 'Unit B', getRelativeDate(1)), { columnCount: 2 });
  await getButton(page.getByRole('dialog'), 'New reservation').click();
  await getInput(page, 'Name').fill('Ana Horvat');
  await getButton(page, 'Save').click();

  await expect(page.getByText('Reservation saved')).toBeVisible();
  expect(await hotel.listReservations()).toMatchObject([
    { unitName: 'Unit B', arrival: getRelativeDate(1), departure: getRelativeDate(4) },
  ]);
});

test('dragging a bar moves the stay at the chosen price', async ({ page, hotel }) => {
  const { id } = await createStay(hotel);
  await openApp(page, hotel.session, '/calendar');

  await dragAndDrop(page, getBar(page, 'Lena Hoffmann'), { columnCount: 1, rowCount: 1 });
  await page.getByRole('radio', { name: /€100\.00 more/ }).click();
  await getButton(page, 'Move stay').click();

  await expect(getBar(page, 'Lena Hoffmann')).toHaveAccessibleName(/Unit B/);
  expect(await hotel.sendRequest('GET', `/reservations/${id}`)).toMatchObject({
    arrival: getRelativeDate(1),
    departure: getRelativeDate(3),
    totalPrice: '300.00',
  });
});

test('a refused move returns the bar and says why', async ({ page, hotel }) => {
  await createStay(hotel);
  await createStay(hotel, { unitId: hotel.units[1].id, mainGuestName: 'Ana Horvat', adults: 4 });
  await openApp(page, hotel.session, '/calendar');

  await dragAndDrop(page, getBar(page, 'Lena Hoffmann'), { rowCount: 1 });

  await expect(
    page.getByText(/^Not moved\. Ana Horvat has this unit.* wouldn’t fit/),
  ).toBeVisible();
  await expect(getBar(page, 'Lena Hoffmann')).toHaveCSS('opacity', '1');
  await expect(getBar(page, 'Lena Hoffmann')).toHaveAccessibleName(/Unit A/);
});

test('dropping a stay on another swaps their units once, although the response is lost', async ({
  page,
  hotel,
}) => {
  await createStay(hotel);
  const dates = { arrival: getRelativeDate(1), departure: getRelativeDate(4) };
  await createStay(hotel, { unitId: hotel.units[1].id, mainGuestName: 'Ana Horvat', ...dates });
  await openApp(page, hotel.session, '/calendar');

  await dragAndDrop(page, getBar(page, 'Lena Hoffmann'), { rowCount: 1, columnCount: 1 });
  await clickAndDropResponse(getButton(page, 'Swap units'), '/calendar/swap');
  await getButton(page, 'Swap units').click();

  await expect(getVisibleText(page, 'Units swapped')).toBeVisible();
  const reservations = await hotel.listReservations();
  reservations.sort((first, second) => first.totalPrice - second.totalPrice);
  expect(reservations).toMatchObject([
    { unitName: 'Unit B', arrival: getRelativeDate(0), totalPrice: '200.00', version: 2 },
    { unitName: 'Unit A', arrival: getRelativeDate(1), totalPrice: '450.00', version: 2 },
  ]);
});

test('dragging the first part of a stay in two units moves only that part', async ({ page }) => {
  const hotel = await createHotelWithRooms(3);
  const { id, version } = await createStay(hotel, { departure: getRelativeDate(4) });
  const move = { version, unitId: hotel.units[1].id, fromDate: getRelativeDate(2) };
  await hotel.sendRequest('POST', `/reservations/${id}/move`, move);
  await openApp(page, hotel.session, '/calendar');

  await dragAndDrop(page, getBar(page, 'Lena Hoffmann').first(), { rowCount: 2 });
  await expect(page.getByRole('dialog')).toContainText(/Room 1.*Room 3.*Only this part moves/);
  await getButton(page, 'Move stay').click();

  await expect(getVisibleText(page, 'Stay moved')).toBeVisible();
  const { segments } = await hotel.sendRequest('GET', `/reservations/${id}`);
  expect(segments.map(({ unitName }) => unitName)).toEqual(['Room 3', 'Room 2']);
});

test('a drag into the past warns', async ({ page, hotel }) => {
  await createStay(hotel);
  await openApp(page, hotel.session, '/calendar');

  await dragAndDrop(page, getBar(page, 'Lena Hoffmann'), { columnCount: -1 });

  await expect(page.getByRole('dialog')).toContainText('This is in the past');
  await expect(getButton(page, 'Move anyway')).toBeVisible();
});

test('nights that differ can all be set to the defaults', async ({ page, hotel }) => {
  const date = getRelativeDate(2);
  await hotel.sendRequest('POST', '/bulk-edit', {
    propertyId: hotel.property.id,
    unitIds: [hotel.units[0].id],
    from: date,
    to: date,
    changes: { price: '188.50', open: false, minStay: 3 },
  });
  await openApp(page, hotel.session, '/calendar');

  await dragAndDrop(page, getCell(page, 'Unit A', getRelativeDate(1)), { columnCount: 2 });
  await waitForSheet(page.getByRole('dialog', { name: 'Unit A' }));
  await getButton(page, 'Use the base price for all nights').click();
  await page.getByRole('radio', { name: '1', exact: true }).click();
  await page.getByRole('radio', { name: 'No', exact: true }).click();
  await getButton(page, 'Save').click();

  await expect(getCell(page, 'Unit A', date)).toHaveAccessibleName(/€100\.00$/);
});

test('the month view shows what is free, and a tap opens that day', async ({ page, hotel }) => {
  const date = getRelativeDate(20);
  await createStay(hotel, { arrival: date, departure: getRelativeDate(21) });
  await openApp(page, hotel.session, '/calendar');

  await showMonths(page);
  await expect(getMonthDay(page, date)).toHaveAccessibleName(/1 free, from €150\.00$/);
  await getMonthDay(page, date).click();

  await expect(getBar(page, 'Lena Hoffmann')).toBeInViewport();
});

test('the last of 200 units is reached under the row of its group', async ({ page }) => {
  const hotel = await createHotelWithRooms(200);
  const unitIds = hotel.units.slice(0, 30).map(({ id }) => id);
  const group = { propertyId: hotel.property.id, name: 'Doubles', unitIds };
  await hotel.sendRequest('POST', '/unit-groups', group);
  await openApp(page, hotel.session, '/calendar');

  await getCell(page, 'Room 2', getRelativeDate(1)).hover();
  await page.mouse.wheel(0, 200 * ROW_HEIGHT);

  await expect(getCell(page, 'Room 200', getRelativeDate(1))).toBeInViewport();
  await expect(page.getByRole('heading', { name: 'Others' })).toBeInViewport();
});

test('a movement of exactly the touch slop does not start a drag', async ({ page, hotel }) => {
  await createStay(hotel);
  await openApp(page, hotel.session, '/calendar');
  const { x, y } = await getBar(page, 'Lena Hoffmann').boundingBox();
  await page.mouse.move(x + 10, y + 10);

  await page.mouse.down();
  await page.mouse.move(x + 10, y + 10 + TOUCH_SLOP);
  await page.mouse.move(x + 10, y + 10 + ROW_HEIGHT, { steps: 10 });

  // A drag would draw a second bar under the pointer.
  await expect(page.getByText('Hoffmann')).toHaveCount(1);
});

test("a long stay's name remains in view when its arrival scrolls out", async ({ page, hotel }) => {
  await createStay(hotel, { departure: getRelativeDate(20) });
  await openApp(page, hotel.session, '/calendar');

  await swipeGrid(page, 1);

  await expect(getDayHeading(page, getRelativeDate(2))).not.toBeInViewport();
  await expect(page.getByText('Lena Hoffmann')).toBeInViewport({ ratio: 1 });
});

test('a bar held at the bottom edge scrolls to units out of view', async ({ page }) => {
  const hotel = await createHotelWithRooms(20);
  await createStay(hotel);
  await openApp(page, hotel.session, '/calendar');

  await holdAndDrag(page, getBar(page, 'Lena Hoffmann'), { rowCount: 13 });
  await expect(getButton(page, 'Room 20, Sleeps 2')).toBeInViewport({ ratio: 1 });
  await page.mouse.up();

  await expect(page.getByRole('dialog', { name: 'Move this stay?' })).toContainText('Room 20');
});

test('a swipe scrolls the days beside the pinned units', async ({ page, hotel }) => {
  await openApp(page, hotel.session, '/calendar');

  await swipeGrid(page, 1);

  await expect(getDayHeading(page, getRelativeDate(7))).toBeInViewport();
  await expect(getButton(page, 'Unit A, Sleeps 2')).toBeInViewport({ ratio: 1 });
});

test('a swipe past the last day turns the page', async ({ page, hotel }) => {
  await openApp(page, hotel.session, '/calendar');
  await swipeGrid(page, 1);
  await expect(getDayHeading(page, getRelativeDate(7))).toBeInViewport();

  await swipeGrid(page, 1);

  await expect(getDayHeading(page, getRelativeDate(13))).toBeInViewport();
});

test('zooming out fits 14 days from the picked date', async ({ page, hotel }) => {
  await openApp(page, hotel.session, '/calendar');

  await getButton(page, /go to date/).click();
  await pickDate(page.getByRole('dialog', { name: 'Go to date' }), getRelativeDate(40));
  await getButton(page, 'Show all 14 days').click();

  await expect(getDayHeading(page, getRelativeDate(40))).toBeInViewport({ ratio: 0.9 });
  await expect(getDayHeading(page, getRelativeDate(53))).toBeInViewport({ ratio: 0.9 });
});
