// A range is `{ from, to }`. Both dates are inclusive.
import { formatDateRange } from '../../utils/dateFormats';
import { countDaysBetween, shiftDate, shiftMonth } from '../../utils/dates';

// The server copies each day from 52 weeks earlier.
const LAST_YEAR_DAY_OFFSET = 364;

/** Sorts `ranges`, and joins those that overlap or adjoin. */
export function mergeRanges(ranges) {
  const mergedRanges = [];
  for (const { from, to } of [...ranges].sort((a, b) => a.from.localeCompare(b.from))) {
    const lastRange = mergedRanges.at(-1);
    if (!lastRange || from > shiftDate(lastRange.to, 1)) mergedRanges.push({ from, to });
    else if (to > lastRange.to) lastRange.to = to;
  }
  return mergedRanges;
}

/** `ranges` must not overlap. */
export function countRangeDays(ranges) {
  return ranges.reduce((count, { from, to }) => count + countDaysBetween(from, to) + 1, 0);
}

export function formatRange({ from, to }) {
  return formatDateRange(from, to);
}

/** Moves the `ranges` of a season that has ended to the same dates in its next year. */
export function findUpcomingRanges(ranges, today) {
  const shiftYears = (yearCount) =>
    ranges.map(({ from, to }) => ({
      from: shiftMonth(from, 12 * yearCount),
      to: shiftMonth(to, 12 * yearCount),
    }));
  let yearCount = 0;
  while (shiftYears(yearCount).every(({ to }) => to < today)) yearCount += 1;
  return shiftYears(yearCount);
}

/** Returns the 52 weeks after `lastPricedDate`, or from `today` if that is later. */
export function proposeCopyRange(lastPricedDate, today) {
  const from = lastPricedDate >= today ? shiftDate(lastPricedDate, 1) : today;
  return { from, to: shiftDate(from, LAST_YEAR_DAY_OFFSET - 1) };
}
