import { format, isSameMonth, isSameYear, isThisYear, parseISO } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';
import { sl } from 'date-fns/locale/sl';

import { getLanguageCode, i18n } from '../i18n';
import { countDaysBetween, getDateTimeInTimeZone, shiftDate } from './dates';

const DATE_LOCALES = { en: enUS, sl };
const REFERENCE_MONDAY = '2024-01-01';

function applyFormat(date, formatName, hasYear = false) {
  const key = `dateFormats.${formatName}`;
  const pattern = i18n.t(hasYear ? [`${key}WithYear`, key] : key);
  return format(date, pattern, { locale: DATE_LOCALES[getLanguageCode()] });
}

/**
 * Formats an ISO date, or an ISO timestamp in the phone's time zone. `formatName` is a key of the
 * `dateFormats` translations. A day outside the current year gets its year.
 */
export function formatDate(isoString, formatName = 'dayMonth') {
  const date = parseISO(isoString);
  return applyFormat(date, formatName, !isThisYear(date));
}

/** Formats a range without repeating its month or year: "10 – 14 Jun", "28 Jun – 2 Jul 2026". */
export function formatDateRange(startDate, endDate, formatName = 'dayMonth') {
  if (startDate === endDate) return formatDate(startDate, formatName);
  const start = parseISO(startDate);
  const end = parseISO(endDate);
  const spansYears = !isSameYear(start, end);
  const [startFormat, endFormat] = isSameMonth(start, end)
    ? [`${formatName}RangeStart`, `${formatName}RangeEnd`]
    : [formatName, formatName];
  const startText = applyFormat(start, startFormat, spansYears);
  const endText = applyFormat(end, endFormat, spansYears || !isThisYear(end));
  return `${startText} – ${endText}`;
}

/** `weekday` is an ISO number: 1 is Monday and 7 is Sunday. */
export function formatWeekday(weekday, formatName) {
  return formatDate(shiftDate(REFERENCE_MONDAY, weekday - 1), formatName);
}

/** Formats the length of a stay: "3 nights". */
export function formatNightCount(arrival, departure) {
  return i18n.t('common.nightCount', { count: countDaysBetween(arrival, departure) });
}

/** Returns "12 Jun, 18:00". */
export function formatDateTime(instant, timeZone) {
  const localDateTime = getDateTimeInTimeZone(instant, timeZone);
  return `${formatDate(localDateTime)}, ${formatDate(localDateTime, 'time')}`;
}

/** `time` is "HH:mm" or "HH:mm:ss". */
export function formatTimeOfDay(time) {
  return formatDate(`2000-01-01T${time}`, 'time');
}
