import { i18n } from '../i18n';
import { formatDate, formatDateRange } from './dateFormats';
import { getErrorMessage } from './errorMessages';

const MAX_LISTED_DATE_COUNT = 3;
// The server reports these restrictions once per night.
const PER_NIGHT_CODES = ['blocked', 'closed'];

function describeNights(code, dates) {
  if (dates.length <= MAX_LISTED_DATE_COUNT) {
    const dateList = dates.map((date) => formatDate(date)).join(', ');
    return i18n.t(`reservationForm.violations.${code}`, { dates: dateList });
  }
  return i18n.t(`reservationForm.violations.${code}Range`, {
    count: dates.length,
    dates: formatDateRange(dates[0], dates.at(-1)),
  });
}

/** Returns one line per violated restriction. All closed nights share one, as do all blocked ones. */
export function describeViolations(violations) {
  const nightLines = PER_NIGHT_CODES.flatMap((nightCode) => {
    const dates = violations.filter(({ code }) => code === nightCode).map(({ date }) => date);
    return dates.length > 0 ? [describeNights(nightCode, dates)] : [];
  });
  const otherLines = violations
    .filter(({ code }) => !PER_NIGHT_CODES.includes(code))
    .map(({ code, date, minStay }) =>
      i18n.t(`reservationForm.violations.${code}`, {
        date: formatDate(date),
        count: minStay ?? undefined,
      }),
    );
  return [...nightLines, ...otherLines].join('\n');
}

export function describeOverlap({ mainGuestName, arrival, departure }) {
  return i18n.t('reservationForm.overlapMessage', {
    guestName: mainGuestName,
    dates: formatDateRange(arrival, departure),
  });
}

/** Says in one message why the server refused a write, including its first field error. */
export function describeRefusal(error) {
  if (error.code === 'overlap') return describeOverlap(error.details.conflictingReservation);
  if (error.code === 'restriction_violation') return describeViolations(error.details.violations);
  if (error.code !== 'validation_error') return getErrorMessage(error);
  return i18n.t([`fieldErrors.${error.details.fieldErrors[0].code}`, 'errors.validation_error']);
}
