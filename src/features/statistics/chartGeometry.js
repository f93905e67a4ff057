import { formatDate } from '../../utils/dateFormats';
import { getMonthStart } from '../../utils/dates';

const FULL_TURN = 2 * Math.PI;
const AXIS_FACTORS = [1, 1.2, 1.6, 2, 3, 4, 5, 6, 8, 10];

/** Ticks are put on the dates that end with `dateSuffix`. `maxCount` labels fit a 320 pt screen. */
function chooseTickRule(dates) {
  if (dates.length > 731) return { dateSuffix: '-01-01', formatName: 'year', maxCount: 5 };
  if (dates.length > 366) return { dateSuffix: '-01', formatName: 'axisMonthYear', maxCount: 3 };
  if (dates.length > 92) return { dateSuffix: '-01', formatName: 'month', maxCount: 6 };
  const isWithinMonth = getMonthStart(dates[0]) === getMonthStart(dates.at(-1));
  if (isWithinMonth && dates.length > 4) return { dateSuffix: '', formatName: 'day', maxCount: 7 };
  return { dateSuffix: '', formatName: 'axisDayMonth', maxCount: 4 };
}

/** Returns evenly spaced axis labels for consecutive `dates`, each as `{ index, label }`. */
export function listDateTicks(dates) {
  const { dateSuffix, formatName, maxCount } = chooseTickRule(dates);
  const candidates = dates.filter((date) => date.endsWith(dateSuffix));
  const step = Math.ceil(candidates.length / maxCount);
  return candidates
    .filter((_, index) => index % step === 0)
    .map((date) => ({ index: dates.indexOf(date), label: formatDate(date, formatName) }));
}

/** Returns the window size of the moving average that fits `dayCount` days into the chart. */
export function chooseWindowSize(dayCount) {
  if (dayCount > 731) return 28;
  return dayCount > 92 ? 7 : 1;
}

export function calculateMovingAverage(values, windowSize) {
  return values.map((_, index) => {
    const startIndex = index - Math.floor(windowSize / 2);
    const windowValues = values.slice(Math.max(startIndex, 0), startIndex + windowSize);
    return windowValues.reduce((sum, value) => sum + value, 0) / windowValues.length;
  });
}

/** Converts between chart coordinates and `pointCount` percentages drawn within the bounds. */
export function createLineScale(pointCount, { left, right, top, bottom }) {
  const lastIndex = pointCount - 1;
  const getX = (index) => left + (right - left) * (lastIndex === 0 ? 0.5 : index / lastIndex);
  const getY = (percentage) => bottom - ((bottom - top) * percentage) / 100;
  const formatPoint = (x, percentage) => `${x.toFixed(1)},${getY(percentage).toFixed(1)}`;

  function findNearestIndex(x) {
    const index = Math.round(((x - left) / (right - left)) * lastIndex);
    return Math.min(Math.max(index, 0), lastIndex);
  }

  /** `points` are `[index, percentage]` pairs. */
  function buildLinePath(points) {
    const coordinates =
      pointCount === 1
        ? [left, right].map((x) => formatPoint(x, points[0][1]))
        : points.map(([index, percentage]) => formatPoint(getX(index), percentage));
    return `M${coordinates.join('L')}`;
  }

  const buildAreaPath = (points) => `${buildLinePath(points)}V${bottom}H${left}Z`;

  return { left, right, top, bottom, getX, getY, findNearestIndex, buildLinePath, buildAreaPath };
}

/** Returns the smallest round number that is at least `value`, and whose half is round too. */
export function chooseAxisMaximum(value) {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(value, 10)));
  return magnitude * AXIS_FACTORS.find((factor) => factor * magnitude >= value);
}

/** Returns the divisor that leaves labels up to `maxValue` with at most four digits. */
export function chooseLabelUnit(maxValue) {
  if (maxValue >= 10_000_000) return { name: 'millions', divisor: 1_000_000 };
  if (maxValue >= 10_000) return { name: 'thousands', divisor: 1000 };
  return { name: 'ones', divisor: 1 };
}

/** Returns each value's `{ start, end }`, as fractions of a clockwise turn from the top. */
export function listSliceRanges(values) {
  const total = values.reduce((sum, value) => sum + value, 0);
  let runningTotal = 0;
  return values.map((value) => {
    const start = runningTotal / total;
    runningTotal += value;
    return { start, end: runningTotal / total };
  });
}

/** Returns the index of the slice in the direction of a point, given relative to the centre. */
export function findSliceIndex(ranges, offsetX, offsetY) {
  const turnFraction = (Math.atan2(offsetX, -offsetY) / FULL_TURN + 1) % 1;
  return ranges.findIndex((range) => turnFraction < range.end);
}
