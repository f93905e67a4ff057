// Points are relative to the top left corner of the first cell, so scrolling does not change them.
import { clamp } from 'react-native-reanimated';

import { findRowIndex, ROW_HEIGHT } from './gridMetrics';
import { coversColumn } from './gridModel';
import { CALENDAR_PAGE_DAY_COUNT } from '../../config/limits';
import { shiftDate } from '../../utils/dates';

/**
 * Returns the drag that a long press at `origin` starts, or null. It has either the `stay` to move,
 * or the consecutive free `cells` that a selection can extend over.
 */
export function createDrag({ rows, rowTops }, origin, dayWidth) {
  const rowIndex = findRowIndex(rowTops, origin.y);
  const column = Math.floor(origin.x / dayWidth);
  const row = rows[rowIndex];
  if (origin.y >= row.top + ROW_HEIGHT) return null;
  const drag = { origin, dayWidth, rowIndex, column, rowTops };

  const stay = row.stays.find((span) => coversColumn(span, column));
  if (stay) return stay.isActive ? { ...drag, stay, keepsDates: hasFixedDates(stay) } : null;
  const cells = listAdjacentFreeCells(row.cells, column);
  return cells.length > 0 ? { ...drag, cells } : null;
}

/** The dates of a stay that is checked in, or that continues in another unit, cannot be dragged. */
function hasFixedDates(stay) {
  const startsElsewhere = stay.firstColumn >= 0 && stay.firstNight !== stay.arrival;
  const endsElsewhere =
    stay.lastColumn < CALENDAR_PAGE_DAY_COUNT && shiftDate(stay.lastNight, 1) !== stay.departure;
  return stay.status === 'checked_in' || startsElsewhere || endsElsewhere;
}

function listAdjacentFreeCells(cells, column) {
  const freeCells = cells.filter((cell) => cell.price !== null);
  const pressedIndex = freeCells.findIndex((cell) => cell.column === column);
  if (pressedIndex === -1) return [];
  // In a contiguous run, the difference of two cells' `column` equals that of their indexes.
  return freeCells.filter((cell, index) => cell.column - column === index - pressedIndex);
}

/** Returns the row and the span that `drag` covers while the touch is at `point`. */
export function getDragTarget(drag, point) {
  'worklet';
  const { origin, dayWidth, column, rowTops, stay, cells } = drag;
  if (cells) {
    const pointedColumn = Math.floor(point.x / dayWidth);
    const endColumn = clamp(pointedColumn, cells[0].column, cells[cells.length - 1].column);
    return {
      rowIndex: drag.rowIndex,
      firstColumn: Math.min(column, endColumn),
      lastColumn: Math.max(column, endColumn),
    };
  }

  const barCenterY = rowTops[drag.rowIndex] + ROW_HEIGHT / 2 + point.y - origin.y;
  const draggedColumnCount = Math.round((point.x - origin.x) / dayWidth);
  const columnOffset = drag.keepsDates
    ? 0
    : clamp(draggedColumnCount, -column, CALENDAR_PAGE_DAY_COUNT - 1 - column);
  return {
    rowIndex: findRowIndex(rowTops, barCenterY),
    firstColumn: stay.firstColumn + columnOffset,
    lastColumn: stay.lastColumn + columnOffset,
  };
}
