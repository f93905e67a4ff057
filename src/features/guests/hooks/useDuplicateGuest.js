import { useQueries } from '@tanstack/react-query';

import { buildGuestQuery } from './useGuestQuery';
import { useCurrentProperty } from '../../properties/hooks/useCurrentProperty';

function normalizeNumber(documentNumber) {
  return documentNumber.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

/** Returns the one of the GuestSummaries `guests` who has `documentNumber`, if there is one. */
export function useDuplicateGuest(guests, documentNumber) {
  const propertyId = useCurrentProperty().id;
  const number = normalizeNumber(documentNumber);
  // A summary has only the end of the number, so the guests that match it are loaded in full.
  // A summary from the offline cache lacks even that, and matches any number.
  const candidates = guests.filter(
    (guest) => number !== '' && number.endsWith(normalizeNumber(guest.documentNumberSuffix ?? '')),
  );
  const queries = useQueries({
    queries: candidates.map((guest) => buildGuestQuery(propertyId, guest.id)),
  });
  return queries
    .map((query) => query.data)
    .find((guest) => guest && normalizeNumber(guest.documentNumber) === number);
}
