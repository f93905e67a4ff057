import { CALENDAR_PAGE_DAY_COUNT } from '../../config/limits';

export const HEADER_HEIGHT = 68;
export const ROW_HEIGHT = 54;
// Lets the last row scroll clear of the raised tab button.
export const GRID_BOTTOM_PADDING = 32;
export const LONG_PRESS_MS = 300;

const UNIT_COLUMN_WIDTH = 78;
const ZOOMED_OUT_UNIT_COLUMN_WIDTH = 56;
const MIN_DAY_WIDTH = 48;

/** Returns the horizontal dimensions of a grid that is `width` points wide. */
export function calculateGridMetrics(width, isZoomedOut) {
  const unitColumnWidth = isZoomedOut ? ZOOMED_OUT_UNIT_COLUMN_WIDTH : UNIT_COLUMN_WIDTH;
  const viewportWidth = width - unitColumnWidth;
  const dayWidth = Math.max(
    viewportWidth / CALENDAR_PAGE_DAY_COUNT,
    isZoomedOut ? 0 : MIN_DAY_WIDTH,
  );
  const contentWidth = dayWidth * CALENDAR_PAGE_DAY_COUNT;
  return {
    unitColumnWidth,
    viewportWidth,
    dayWidth,
    contentWidth,
    visibleColumnCount: Math.min(Math.ceil(viewportWidth / dayWidth), CALENDAR_PAGE_DAY_COUNT),
    maxScrollX: Math.max(0, contentWidth - viewportWidth),
    isCompact: dayWidth < MIN_DAY_WIDTH,
  };
}

/** Returns the position of the columns of `span` that are on the page. */
export function getSpanFrame({ firstColumn, lastColumn }, dayWidth) {
  const startColumn = Math.max(firstColumn, 0);
  const endColumn = Math.min(lastColumn + 1, CALENDAR_PAGE_DAY_COUNT);
  return { left: startColumn * dayWidth, width: (endColumn - startColumn) * dayWidth };
}
