import { createHotelWithRooms } from '../support/api';
import { getButton, openApp } from '../support/app';
import { DAY_WIDTH, getBar, getCell, getDayHeading, ROW_HEIGHT } from '../support/calendar';
import { getRelativeDate } from '../support/dates';
import { expect, test } from '../support/fixtures';
import { dragByTouch } from '../support/touch';

const HOLD_MS = 700;

test.use({ hasTouch: true });

test.beforeEach(async ({ page }) => {
  const hotel = await createHotelWithRooms(20);
  await hotel.createReservation({ arrival: getRelativeDate(0), departure: getRelativeDate(3) });
  await openApp(page, hotel.session, '/calendar');
});

test('a vertical touch scrolls the units', async ({ page }) => {
  await dragByTouch(getCell(page, 'Room 9', getRelativeDate(1)), { offsetY: -7 * ROW_HEIGHT });

  await expect(getButton(page, 'Room 19, Sleeps 2')).toBeInViewport();
});

test('a vertical touch on a bar scrolls the units too', async ({ page }) => {
  await dragByTouch(getBar(page, 'Lena Hoffmann'), { offsetY: -2 * ROW_HEIGHT });

  await expect(getButton(page, 'Room 1, Sleeps 2')).not.toBeInViewport();
});

test('a horizontal touch scrolls the days', async ({ page }) => {
  await dragByTouch(getCell(page, 'Room 2', getRelativeDate(3)), { offsetX: -5 * DAY_WIDTH });

  await expect(getDayHeading(page, getRelativeDate(8))).toBeInViewport();
});

test('a held touch selects several nights', async ({ page }) => {
  const cell = getCell(page, 'Room 2', getRelativeDate(1));

  await dragByTouch(cell, { holdMs: HOLD_MS, offsetX: 2 * DAY_WIDTH });

  await expect(page.getByRole('dialog', { name: 'Room 2' })).toContainText('3 nights');
});

test("a tap 21 pt above a bar's centre opens its reservation", async ({ page }) => {
  const { x, y, width, height } = await getBar(page, 'Lena Hoffmann').boundingBox();

  await page.touchscreen.tap(x + width / 2, y + height / 2 - 21);

  await expect(getButton(page, 'Check in')).toBeVisible();
});

test('a held touch drags a bar instead of scrolling the days', async ({ page }) => {
  await dragByTouch(getBar(page, 'Lena Hoffmann'), { holdMs: HOLD_MS, offsetX: DAY_WIDTH });

  await expect(page.getByRole('dialog', { name: 'Move this stay?' })).toBeVisible();
});

test('a held touch drags a bar to another unit', async ({ page }) => {
  await dragByTouch(getBar(page, 'Lena Hoffmann'), { holdMs: HOLD_MS, offsetY: 2 * ROW_HEIGHT });

  await expect(page.getByRole('dialog', { name: 'Move this stay?' })).toContainText('Room 3');
});
