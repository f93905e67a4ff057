import { BLOCK, buildCalendar, buildUnit, buildUnitGroup, STAY } from './calendarFixtures';
import { createDrag, getDragTarget } from '../dragGeometry';
import { GROUP_ROW_HEIGHT, ROW_HEIGHT } from '../gridMetrics';
import { buildGridModel } from '../gridModel';

const DAY_WIDTH = 48;

function getCellCenter(rowIndex, column) {
  return { x: (column + 0.5) * DAY_WIDTH, y: (rowIndex + 0.5) * ROW_HEIGHT };
}

/** The first of two rows has a stay in columns 3 and 4, and a block in columns 7 and 8. */
function startDragAt(rowIndex, column, stayFields) {
  const units = [buildUnit({ stays: [{ ...STAY, ...stayFields }], blocks: [BLOCK] }), buildUnit()];
  return createDrag(
    buildGridModel(buildCalendar({ units })),
    getCellCenter(rowIndex, column),
    DAY_WIDTH,
  );
}

test('a selection stops before a stay', () => {
  const target = getDragTarget(startDragAt(0, 1), getCellCenter(0, 6));

  expect(target).toEqual({ rowIndex: 0, firstColumn: 1, lastColumn: 2 });
});

test('a selection extends backwards as far as a block, within its row', () => {
  const target = getDragTarget(startDragAt(0, 11), getCellCenter(1, 5));

  expect(target).toEqual({ rowIndex: 0, firstColumn: 9, lastColumn: 11 });
});

test('a dragged stay keeps its length', () => {
  const target = getDragTarget(startDragAt(0, 4), getCellCenter(1, 6));

  expect(target).toEqual({ rowIndex: 1, firstColumn: 5, lastColumn: 6 });
});

test('a checked-in stay keeps its dates', () => {
  const target = getDragTarget(startDragAt(0, 4, { status: 'checked_in' }), getCellCenter(1, 6));

  expect(target).toEqual({ rowIndex: 1, firstColumn: 3, lastColumn: 4 });
});

test.each([
  ['first', { departure: '2027-06-16' }],
  ['last', { arrival: '2027-06-10' }],
])('the %s part of a stay in two units keeps its dates', (_name, stayFields) => {
  const target = getDragTarget(startDragAt(0, 4, stayFields), getCellCenter(1, 6));

  expect(target).toEqual({ rowIndex: 1, firstColumn: 3, lastColumn: 4 });
});

test('a stay that is dragged past the row of a group lands on its first unit', () => {
  const units = [buildUnit({ stays: [STAY], unitGroupId: 'group-1' }), buildUnit(), buildUnit()];
  const unitGroups = [buildUnitGroup({ id: 'group-1' }), buildUnitGroup()];
  const origin = getCellCenter(0, 3);
  const drag = createDrag(buildGridModel(buildCalendar({ units, unitGroups })), origin, DAY_WIDTH);

  const target = getDragTarget(drag, { ...origin, y: origin.y + GROUP_ROW_HEIGHT + ROW_HEIGHT });

  expect(target.rowIndex).toBe(1);
});

test('the held night of a dragged stay remains on the grid', () => {
  const target = getDragTarget(startDragAt(0, 4), getCellCenter(9, -5));

  expect(target).toEqual({ rowIndex: 1, firstColumn: -1, lastColumn: 0 });
});

test.each([
  ['a checked-out stay', [0, 3, { status: 'checked_out', isActive: false }]],
  ['a block', [0, 7]],
  ['the space below the last row', [2, 0]],
])('a long press on %s starts no drag', (_name, dragArguments) => {
  expect(startDragAt(...dragArguments)).toBeNull();
});
