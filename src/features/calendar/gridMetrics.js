import { CALENDAR_PAGE_DAY_COUNT } from '../../config/limits';

export const HEADER_HEIGHT = 54;
export const GROUP_ROW_HEIGHT = 24;
export const ROW_HEIGHT = 44;
export const BAR_HEIGHT = 32;
// Lets the last row scroll clear of the raised tab button.
export const GRID_BOTTOM_PADDING = 32;
export const LONG_PRESS_MS = 300;

const UNIT_COLUMN_WIDTH = 75;
const ZOOMED_OUT_UNIT_COLUMN_WIDTH = 60;
const MIN_DAY_WIDTH = 45;
const MAX_TEXT_SCALE = 1.1;

/** Returns the horizontal dimensions of a grid that is `width` points wide. */
export function calculateGridMetrics(width, fontScale, isZoomedOut) {
  const unitColumnWidth = isZoomedOut ? ZOOMED_OUT_UNIT_COLUMN_WIDTH : UNIT_COLUMN_WIDTH;
  const viewportWidth = width - unitColumnWidth;
  const dayWidth = Math.max(
    viewportWidth / CALENDAR_PAGE_DAY_COUNT,
    isZoomedOut ? 0 : MIN_DAY_WIDTH,
  );
  const contentWidth = dayWidth * CALENDAR_PAGE_DAY_COUNT;
  const isCompact = dayWidth < MIN_DAY_WIDTH;
  return {
    unitColumnWidth,
    viewportWidth,
    dayWidth,
    contentWidth,
    visibleColumnCount: Math.min(Math.ceil(viewportWidth / dayWidth), CALENDAR_PAGE_DAY_COUNT),
    maxScrollX: Math.max(0, contentWidth - viewportWidth),
    isCompact,
    // Cells have a fixed size, so their text follows the system's font scale only this far.
    textScale: isCompact ? 1 : Math.max(1, Math.min(fontScale, MAX_TEXT_SCALE)),
  };
}

/** Returns the position of the columns of `span` that are on the page. */
export function getSpanFrame({ firstColumn, lastColumn }, dayWidth) {
  const startColumn = Math.max(firstColumn, 0);
  const endColumn = Math.min(lastColumn + 1, CALENDAR_PAGE_DAY_COUNT);
  return { left: startColumn * dayWidth, width: (endColumn - startColumn) * dayWidth };
}

/** Returns the index of the last of the ascending `rowTops` that is at most `y`, or else 0. */
export function findRowIndex(rowTops, y) {
  'worklet';
  const nextIndex = rowTops.findIndex((top) => top > y);
  return nextIndex === -1 ? rowTops.length - 1 : Math.max(nextIndex - 1, 0);
}
