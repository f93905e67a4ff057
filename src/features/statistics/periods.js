// A period is `{ startDate, endDate }`, both inclusive.
import { formatDate, formatDateRange } from '../../utils/dateFormats';
import { countDaysBetween, getMonthStart, shiftDate, shiftMonth } from '../../utils/dates';

const MAX_MONTH_COUNT = 5 * 12;
const MONTH_COUNTS = { month: 1, year: 12 };
// The dates that the server accepts.
const MIN_DATE = '2000-01-01';
const MAX_DATE = '2099-12-31';

function buildMonthsPeriod(startDate, monthCount) {
  return { startDate, endDate: shiftDate(shiftMonth(startDate, monthCount), -1) };
}

export function buildPresetPeriods(today) {
  const monthStart = getMonthStart(today);
  const yearStart = `${today.slice(0, 4)}-01-01`;
  return {
    thisMonth: buildMonthsPeriod(monthStart, 1),
    lastMonth: buildMonthsPeriod(shiftMonth(monthStart, -1), 1),
    thisYear: buildMonthsPeriod(yearStart, 12),
    lastYear: buildMonthsPeriod(shiftMonth(yearStart, -12), 12),
    next90Days: { startDate: today, endDate: shiftDate(today, 89) },
  };
}

export function isSamePeriod(first, second) {
  return first.startDate === second.startDate && first.endDate === second.endDate;
}

export function isPeriodTooLong({ startDate, endDate }) {
  return endDate > buildMonthsPeriod(startDate, MAX_MONTH_COUNT).endDate;
}

/** Returns the period of a response's `from` and `to`. */
export function getPeriod({ from, to }) {
  return { startDate: from, endDate: to };
}

/** Returns "year" or "month" for a whole one, and otherwise "custom". */
export function getPeriodKind(period) {
  const { thisYear, thisMonth } = buildPresetPeriods(period.startDate);
  if (isSamePeriod(period, thisYear)) return 'year';
  return isSamePeriod(period, thisMonth) ? 'month' : 'custom';
}

/** Returns the adjacent period of the same kind. `direction` is 1 or -1. */
export function stepPeriod(period, direction) {
  const { startDate, endDate } = period;
  const monthCount = MONTH_COUNTS[getPeriodKind(period)];
  if (monthCount)
    return buildMonthsPeriod(shiftMonth(startDate, direction * monthCount), monthCount);
  const offset = direction * (countDaysBetween(startDate, endDate) + 1);
  return { startDate: shiftDate(startDate, offset), endDate: shiftDate(endDate, offset) };
}

export function isPeriodSupported({ startDate, endDate }) {
  return startDate >= MIN_DATE && endDate <= MAX_DATE;
}

/** Names a whole year or month ("June 2027"), and gives any other period as a range. */
export function formatPeriod(period) {
  const formatName = { year: 'year', month: 'monthYear' }[getPeriodKind(period)];
  return formatName
    ? formatDate(period.startDate, formatName)
    : formatDateRange(period.startDate, period.endDate);
}
