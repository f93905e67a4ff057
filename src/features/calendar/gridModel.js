// Converts a CalendarResponse to columns, cells and spans. A span covers `firstColumn` to
// `lastColumn`, both inclusive, and either can be off the page.
import { isWeekend, parseISO } from 'date-fns';

import { formatDate } from '../../utils/dateFormats';
import { countDaysBetween } from '../../utils/dates';

const NO_RESTRICTIONS = {
  open: true,
  minStay: 1,
  closedToArrival: false,
  closedToDeparture: false,
};

export function buildDays(dailyOccupancy, today) {
  return dailyOccupancy.map(({ date, occupancyPct }) => ({
    date,
    occupancyPct,
    label: formatDate(date, 'full'),
    isToday: date === today,
    isWeekend: isWeekend(parseISO(date)),
  }));
}

export function coversColumn(span, column) {
  return span.firstColumn <= column && column <= span.lastColumn;
}

/** Returns the first column of `blockSpan` that none of `stays` covers. */
function findLabelColumn(blockSpan, stays, days) {
  const isUncovered = (column) =>
    coversColumn(blockSpan, column) && !stays.some((stay) => coversColumn(stay, column));
  return [...days.keys()].find(isUncovered) ?? blockSpan.firstColumn;
}

/** Returns a unit's stays and blocks as spans, and a cell for each column that none covers. */
export function buildRow(unit, days) {
  const getSpan = (firstNight, lastNight) => ({
    firstColumn: countDaysBetween(days[0].date, firstNight),
    lastColumn: countDaysBetween(days[0].date, lastNight),
  });
  const stays = unit.stays.map((stay) => ({
    ...stay,
    ...getSpan(stay.firstNight, stay.lastNight),
  }));
  const blocks = unit.blocks.map((block) => {
    const span = getSpan(block.from, block.to);
    return { ...block, ...span, labelColumn: findLabelColumn(span, stays, days) };
  });
  const spans = [...stays, ...blocks];
  const cells = days
    .map(({ date }, column) => ({
      date,
      column,
      price: unit.prices[column],
      ...NO_RESTRICTIONS,
      ...unit.restrictions.find((restrictions) => restrictions.date === date),
    }))
    .filter(({ column }) => !spans.some((span) => coversColumn(span, column)));
  return { stays, blocks, cells };
}
