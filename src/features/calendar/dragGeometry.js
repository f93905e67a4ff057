// Points are relative to the top left corner of the first cell, so scrolling does not change them.
import { clamp } from 'react-native-reanimated';

import { ROW_HEIGHT } from './gridMetrics';
import { buildRow, coversColumn } from './gridModel';
import { CALENDAR_PAGE_DAY_COUNT } from '../../config/limits';

/**
 * Returns the drag that a long press at `origin` starts, or null. It has either the `stay` to move,
 * or the consecutive free `cells` that a selection can extend over.
 */
export function createDrag(units, days, origin, dayWidth) {
  const rowIndex = Math.floor(origin.y / ROW_HEIGHT);
  const column = Math.floor(origin.x / dayWidth);
  if (!units[rowIndex]) return null;
  const row = buildRow(units[rowIndex], days);
  const drag = { origin, dayWidth, rowIndex, column, rowCount: units.length };

  const stay = row.stays.find((span) => coversColumn(span, column));
  if (stay) return stay.isActive ? { ...drag, stay } : null;
  const cells = listAdjacentFreeCells(row.cells, column);
  return cells.length > 0 ? { ...drag, cells } : null;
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
  const { origin, dayWidth, column, stay, cells } = drag;
  if (cells) {
    const pointedColumn = Math.floor(point.x / dayWidth);
    const endColumn = clamp(pointedColumn, cells[0].column, cells[cells.length - 1].column);
    return {
      rowIndex: drag.rowIndex,
      firstColumn: Math.min(column, endColumn),
      lastColumn: Math.max(column, endColumn),
    };
  }

  const rowOffset = Math.round((point.y - origin.y) / ROW_HEIGHT);
  const draggedColumnCount = Math.round((point.x - origin.x) / dayWidth);
  const columnOffset =
    stay.status === 'checked_in'
      ? 0
      : clamp(draggedColumnCount, -column, CALENDAR_PAGE_DAY_COUNT - 1 - column);
  return {
    rowIndex: clamp(drag.rowIndex + rowOffset, 0, drag.rowCount - 1),
    firstColumn: stay.firstColumn + columnOffset,
    lastColumn: stay.lastColumn + columnOffset,
  };
}
