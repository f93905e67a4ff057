import { i18n } from '../../i18n';
import { formatDate, formatDateRange } from '../../utils/dateFormats';

const MAX_LISTED_DATE_COUNT = 3;

function describeClosedNights(dates) {
  if (dates.length <= MAX_LISTED_DATE_COUNT) {
    const dateList = dates.map((date) => formatDate(date)).join(', ');
    return i18n.t('reservationForm.violations.closed', { dates: dateList });
  }
  return i18n.t('reservationForm.violations.closedRange', {
    count: dates.length,
    dates: formatDateRange(dates[0], dates.at(-1)),
  });
}

/** Returns one line per violated restriction. All closed nights share one line. */
export function describeViolations(violations) {
  const closedDates = violations.filter(({ code }) => code === 'closed').map(({ date }) => date);
  const lines = violations
    .filter(({ code }) => code !== 'closed')
    .map(({ code, date, minStay }) =>
      i18n.t(`reservationForm.violations.${code}`, {
        date: formatDate(date),
        count: minStay ?? undefined,
      }),
    );
  if (closedDates.length > 0) lines.unshift(describeClosedNights(closedDates));
  return lines.join('\n');
}

export function describeOverlap({ mainGuestName, arrival, departure }) {
  return i18n.t('reservationForm.overlapMessage', {
    guestName: mainGuestName,
    dates: formatDateRange(arrival, departure),
  });
}
