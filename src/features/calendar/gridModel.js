// Converts a CalendarResponse to columns, rows, cells and spans. A span covers `firstColumn` to
// `lastColumn`, both inclusive. Either is one column off the page if the span continues there.
import { isWeekend, parseISO } from 'date-fns';

import { GROUP_ROW_HEIGHT, ROW_HEIGHT } from './gridMetrics';
import { formatDate } from '../../utils/dateFormats';

const NO_RESTRICTIONS = {
  open: true,
  minStay: 1,
  closedToArrival: false,
  closedToDeparture: false,
};

export function coversColumn(span, column) {
  return span.firstColumn <= column && column <= span.lastColumn;
}

/**
 * Returns the `days`, the `rows` of units in the order of their `groups`, and the `height` of both.
 * The first group's row takes no height, because the header shows the current group.
 */
export function buildGridModel(calendar, today) {
  const days = buildDays(calendar, today);
  const rows = [];
  let height = -GROUP_ROW_HEIGHT;
  const groups = calendar.unitGroups.map((unitGroup, groupIndex) => {
    const top = height;
    height += GROUP_ROW_HEIGHT;
    const groupRows = calendar.units
      .filter((unit) => unit.unitGroupId === unitGroup.id)
      .map((unit, index) => ({
        ...buildRow(unit, days, calendar.channels),
        groupIndex,
        top: height + index * ROW_HEIGHT,
      }));
    height += groupRows.length * ROW_HEIGHT;
    rows.push(...groupRows);
    return { ...unitGroup, top, fullColumns: listFullColumns(unitGroup, groupRows) };
  });
  markReservationGroups(rows);
  return { days, groups, rows, rowTops: rows.map((row) => row.top), height };
}

function buildDays({ dailyOccupancy, unitGroups }, today) {
  return dailyOccupancy.map(({ date, occupancyPct }, column) => ({
    date,
    occupancyPct,
    freeUnitCount: unitGroups.reduce((sum, group) => sum + group.freeUnitCounts[column], 0),
    label: formatDate(date, 'full'),
    isToday: date === today,
    isWeekend: isWeekend(parseISO(date)),
  }));
}

/** A group whose units are all closed or blocked has no free unit either, but is not full. */
function listFullColumns({ freeUnitCounts }, rows) {
  const hasStay = (column) =>
    rows.some(({ stays }) => stays.some((stay) => coversColumn(stay, column)));
  return [...freeUnitCounts.keys()].filter(
    (column) => freeUnitCounts[column] === 0 && hasStay(column),
  );
}

function findColumn(days, date) {
  if (date > days.at(-1).date) return days.length;
  return days.findIndex((day) => day.date === date);
}

/** Returns a unit's stays and blocks as spans, and a cell for each column that none covers. */
function buildRow(unit, days, channels) {
  const getSpan = (firstNight, lastNight) => ({
    firstColumn: findColumn(days, firstNight),
    lastColumn: findColumn(days, lastNight),
  });
  const stays = unit.stays.map((stay) => ({
    ...stay,
    ...getSpan(stay.firstNight, stay.lastNight),
    channel: channels[stay.channelIndex],
    hasUnpaidDot: Boolean(stay.isUnpaid),
  }));
  const blocks = unit.blocks.map((block) => ({ ...block, ...getSpan(block.from, block.to) }));
  const spans = [...stays, ...blocks];
  const cells = [...days.keys()]
    .filter((column) => !spans.some((span) => coversColumn(span, column)))
    .map((column) => ({
      date: days[column].date,
      column,
      price: unit.prices[column],
      ...NO_RESTRICTIONS,
      ...unit.restrictions.find(({ date }) => date === days[column].date),
    }));
  return { unit, stays, blocks, cells };
}

/**
 * Leaves one unpaid dot per reservation group, and gives each member a `link`: "above" at the
 * `linkColumn` that it shares with a member in the row above, "below" if only the row below draws
 * it, or else "alone".
 */
function markReservationGroups(rows) {
  const dottedGroupIds = new Set();
  rows.forEach((row, rowIndex) => {
    const isAdjacent = rows[rowIndex - 1]?.groupIndex === row.groupIndex;
    const staysAbove = isAdjacent ? rows[rowIndex - 1].stays : [];
    for (const stay of row.stays.filter(({ groupId }) => groupId)) {
      stay.hasUnpaidDot &&= !dottedGroupIds.has(stay.groupId);
      if (stay.hasUnpaidDot) dottedGroupIds.add(stay.groupId);

      const member = staysAbove.find(
        (other) => other.groupId === stay.groupId && isOverlapping(other, stay),
      );
      stay.link = member ? 'above' : 'alone';
      stay.linkColumn = Math.min(stay.lastColumn, (member ?? stay).lastColumn);
      if (member?.link === 'alone') member.link = 'below';
    }
  });
}

export function isOverlapping(first, second) {
  return first.firstColumn <= second.lastColumn && second.firstColumn <= first.lastColumn;
}

/** Returns the spans of consecutive open `cells` that have the same `minStay` above 1. */
export function listMinStayRuns(cells) {
  const runs = [];
  for (const { column, minStay, open, price } of cells) {
    if (minStay === 1 || !open || price === null) continue;
    const run = runs.at(-1);
    if (run?.minStay === minStay && run.lastColumn === column - 1) run.lastColumn = column;
    else runs.push({ minStay, firstColumn: column, lastColumn: column });
  }
  return runs;
}
