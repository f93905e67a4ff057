import { format, parseISO } from 'date-fns';

import { getButton } from './app';

export const DAY_WIDTH = 45;
export const ROW_HEIGHT = 44;
const GROUP_ROW_HEIGHT = 24;
const LONG_PRESS_DELAY_MS = 700;

function formatFullDate(isoDate) {
  return format(parseISO(isoDate), 'EEEE d MMMM yyyy');
}

/** A free night. Its name continues with the price and the restrictions. */
export function getCell(page, unitName, isoDate) {
  return getButton(page, new RegExp(`^${unitName}, ${formatFullDate(isoDate)},`));
}

/** A date in the header. Its name continues with the occupancy. */
export function getDayHeading(page, isoDate) {
  return getButton(page, new RegExp(`^${formatFullDate(isoDate)}, \\d+% occupied`));
}

/** A date of the month view. Its name continues with the free units and the lowest price. */
export function getMonthDay(page, isoDate) {
  return getButton(page, new RegExp(`^${formatFullDate(isoDate)}, (\\d+ free|Full)`));
}

export function showMonths(page) {
  return page.getByRole('radio', { name: 'Month' }).click();
}

export async function showNextPage(page) {
  await getButton(page, /go to date$/).click();
  await getButton(page, 'Next 14 days').click();
}

/** A stay. Its name continues with the status, the unit and the dates. */
export function getBar(page, guestName) {
  return getButton(page, new RegExp(`^${guestName},`));
}

/** Holds `locator` and drags it by whole cells, without releasing it. */
export async function holdAndDrag(page, locator, { columnCount = 0, rowCount = 0 }) {
  await locator.hover({ position: { x: DAY_WIDTH / 2, y: ROW_HEIGHT / 2 } });
  const { x, y } = await locator.boundingBox();
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_DELAY_MS);
  await page.mouse.move(x + (columnCount + 0.5) * DAY_WIDTH, y + (rowCount + 0.5) * ROW_HEIGHT, {
    steps: 5,
  });
}

export async function dragAndDrop(page, locator, offset) {
  await holdAndDrag(page, locator, offset);
  await page.mouse.up();
}

/** Swipes across the first row. `direction` is 1 towards later dates and -1 towards earlier ones. */
export async function swipeGrid(page, direction) {
  const corner = await getButton(page, 'Legend').boundingBox();
  const y = corner.y + corner.height + GROUP_ROW_HEIGHT + ROW_HEIGHT / 2;
  const edges = [page.viewportSize().width - 10, corner.width + 10];
  const [startX, endX] = direction > 0 ? edges : edges.toReversed();
  await page.mouse.move(startX, y);
  await page.mouse.down();
  await page.mouse.move(endX, y, { steps: 8 });
  await page.mouse.up();
}
