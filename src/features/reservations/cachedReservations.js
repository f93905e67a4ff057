// The offline substitute for `GET /reservations`: the same filters, applied to the cached data.
import { getDateInTimeZone } from '../../utils/dates';
import { matchesSearchText } from '../../utils/text';
import { formatGuestName } from '../guests/guestList';

/** Returns the newest cached version of each reservation, latest arrival first. */
export function listCachedReservations(queryClient, propertyId) {
  const listCachedData = (resource) =>
    queryClient
      .getQueriesData({ queryKey: ['property', propertyId, resource] })
      .flatMap(([, data]) => data ?? []);
  const pages = listCachedData('reservations').flatMap((list) => list.pages);
  // Details come first, because only they have the listed guests.
  const copies = [...listCachedData('reservation'), ...pages.flatMap((page) => page.items)];

  const reservationsById = new Map();
  for (const copy of copies) {
    const newestVersion = reservationsById.get(copy.id)?.version ?? 0;
    if (copy.version > newestVersion) reservationsById.set(copy.id, copy);
  }
  return [...reservationsById.values()].sort(
    (first, second) => Date.parse(second.arrival) - Date.parse(first.arrival),
  );
}

function getSearchableText({ mainGuestName, guests = [], reference, externalReference }) {
  return [mainGuestName, ...guests.map(formatGuestName), reference, externalReference].join(' ');
}

function matchesPeriod(reservation, { dateField, from, to }, timeZone) {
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

export function matchesFilters(reservation, filters, timeZone) {
  return (
    matchesSelection(reservation.status, filters.status) &&
    matchesSelection(reservation.channelId, filters.channel) &&
    matchesSelection(reservation.unitId, filters.unit) &&
    matchesSelection(reservation.guestCountry ?? 'unknown', filters.country) &&
    (!filters.priceEstimated || reservation.priceEstimated) &&
    matchesPeriod(reservation, filters, timeZone) &&
    matchesSearchText(getSearchableText(reservation), filters.q ?? '')
  );
}
