import {
  addDays,
  addMonths,
  differenceInCalendarDays,
  isValid,
  lightFormat,
  parseISO,
} from 'date-fns';
import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';

// Calendar dates are "YYYY-MM-DD" strings, which compare correctly with < and >.

const ISO_DATE_FORMAT = 'yyyy-MM-dd';

export function toIsoDate(localDate) {
  return lightFormat(localDate, ISO_DATE_FORMAT);
}

export function shiftDate(isoDate, dayCount) {
  return toIsoDate(addDays(parseISO(isoDate), dayCount));
}

export function shiftMonth(isoDate, monthCount) {
  return toIsoDate(addMonths(parseISO(isoDate), monthCount));
}

/** Returns the date from `firstDate` to `lastDate`, both inclusive, that is nearest to `isoDate`. */
export function clampDate(isoDate, firstDate, lastDate) {
  if (isoDate < firstDate) return firstDate;
  return isoDate > lastDate ? lastDate : isoDate;
}

export function getMonthStart(isoDate) {
  return `${isoDate.slice(0, 7)}-01`;
}

/** Returns `endDate - startDate` in days. For a stay, that is its number of nights. */
export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

function formatInstant(instant, timeZone, pattern) {
  try {
    return formatInTimeZone(instant, timeZone, pattern);
  } catch (error) {
    // A phone whose time zone database lacks `timeZone` uses its own zone.
    if (error instanceof RangeError) return lightFormat(instant, pattern);
    throw error;
  }
}

export function getDateInTimeZone(instant, timeZone) {
  return formatInstant(instant, timeZone, ISO_DATE_FORMAT);
}

/** Returns the local date and time in `timeZone`, as an ISO timestamp without an offset. */
export function getDateTimeInTimeZone(instant, timeZone) {
  return formatInstant(instant, timeZone, `${ISO_DATE_FORMAT}'T'HH:mm`);
}

/** The inverse of `getDateTimeInTimeZone`. */
export function getInstantInTimeZone(localDateTime, timeZone) {
  const instant = fromZonedTime(localDateTime, timeZone);
  return (isValid(instant) ? instant : parseISO(localDateTime)).toISOString();
}
