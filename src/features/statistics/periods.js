// A period is `{ startDate, endDate }`, both inclusive.
import { formatDate, formatDateRange } from '../../utils/dateFormats';
import { getMonthStart, shiftDate, shiftMonth } from '../../utils/dates';

const MAX_MONTH_COUNT = 5 * 12;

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

/** Names a whole month ("June 2027"), and gives any other period as a range. */
export function formatPeriod(period) {
  const { startDate, endDate } = period;
  const isWholeMonth = isSamePeriod(period, buildMonthsPeriod(getMonthStart(startDate), 1));
  return isWholeMonth ? formatDate(startDate, 'monthYear') : formatDateRange(startDate, endDate);
}
