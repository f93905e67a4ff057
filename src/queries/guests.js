import { useQuery } from '@tanstack/react-query';

import { buildPropertyKey } from './keys';
import * as resources from './resources';
import { buildCreation, buildEdit, buildWrite } from './writes';
import {
  addGuest,
  addReturningGuests,
  fetchGuest,
  fetchReturningGuests,
  removeGuest,
  updateGuest,
} from '../services/guests';
import { setTaxCategory } from '../services/touristTax';
import { usePropertyId } from '../stores/currentPropertyContext';

// The guests decide the tourist tax, which is part of the bill.
export const GUEST_VIEWS = [
  ...resources.BILL_VIEWS,
  ...resources.CONTACT_VIEWS,
  resources.GUEST,
  resources.MONTHLY_REPORT,
  resources.REGISTRATION_SETTINGS,
  resources.RETENTION,
];

/** The response holds `documentNumber`, so it is not persisted and `gcTime` is 0. */
export function buildGuestQuery(propertyId, guestId) {
  return {
    queryKey: buildPropertyKey(propertyId, resources.GUEST, guestId),
    queryFn: () => fetchGuest(guestId),
    gcTime: 0,
  };
}

export function useGuestQuery(guestId) {
  return useQuery(buildGuestQuery(usePropertyId(), guestId));
}

/** Like `buildGuestQuery`, it holds document numbers. */
export function useReturningGuestsQuery(reservationId, options) {
  return useQuery({
    queryKey: buildPropertyKey(usePropertyId(), resources.RETURNING_GUESTS, reservationId),
    queryFn: () => fetchReturningGuests(reservationId),
    gcTime: 0,
    ...options,
  });
}

/** The write takes `{ guestIds }`. */
export function buildReturningGuestsCreation(reservationId) {
  return buildCreation(GUEST_VIEWS, ({ guestIds }, key) =>
    addReturningGuests(reservationId, guestIds, key),
  );
}

export function buildGuestCreation(reservationId) {
  return buildCreation(GUEST_VIEWS, (values, key) => addGuest({ ...values, reservationId }, key));
}

export function buildGuestUpdate(guestId) {
  return buildEdit(GUEST_VIEWS, (values, key) => updateGuest(guestId, values, key), {
    alwaysSentFields: ['version'],
  });
}

export function buildGuestRemoval(guestId) {
  return buildWrite(GUEST_VIEWS, (_, key) => removeGuest(guestId, key));
}

export function buildTaxCategoryUpdate(guestId) {
  return buildWrite(GUEST_VIEWS, (category, key) => setTaxCategory(guestId, category, key));
}
