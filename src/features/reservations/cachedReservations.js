import { getBalanceState } from '../../utils/balances';
import { getDateInTimeZone } from '../../utils/dates';
import { formatGuestName } from '../../utils/guestList';
import { matchesSearchText } from '../../utils/text';

function getSearchableText({ mainGuestName, guests = [], reference, externalReference }) {
  return [mainGuestName, ...guests.map(formatGuestName), reference, externalReference].join(' ');
}

function matchesPeriod(reservation, { dateField, from, to = '9999-12-31' }, timeZone) {
  if (!dateField) return true;
  if (dateField === 'stay') return reservation.arrival <= to && reservation.departure > from;
  const date =
    dateField === 'created'
      ? getDateInTimeZone(reservation.createdAt, timeZone)
      : reservation[dateField];
  return from <= date && date <= to;
}

function matchesSelection(value, selectedValues = []) {
  return selectedValues.length === 0 || selectedValues.includes(value);
}

/** Applies the `filters` of `GET /reservations` to a cached `reservation`, for use offline. */
export function matchesFilters(reservation, filters, timeZone) {
  return (
    matchesSelection(reservation.status, filters.status) &&
    matchesSelection(reservation.channelId, filters.channel) &&
    matchesSelection(reservation.unitId, filters.unit) &&
    matchesSelection(reservation.guestCountry ?? 'unknown', filters.country) &&
    (filters.isSold === undefined || filters.isSold === reservation.isSold) &&
    (filters.isOption === undefined || filters.isOption === Boolean(reservation.holdUntil)) &&
    (!filters.hasBalance ||
      (getBalanceState(reservation).name === 'due' && reservation.status !== 'tentative')) &&
    (!filters.hasRefundDue || getBalanceState(reservation).name === 'refundDue') &&
    (!filters.priceEstimated || reservation.priceEstimated) &&
    matchesPeriod(reservation, filters, timeZone) &&
    matchesSearchText(getSearchableText(reservation), filters.q ?? '')
  );
}
