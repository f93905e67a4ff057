import { useQuery } from '@tanstack/react-query';

import { buildPropertyKey } from './keys';
import { PERSISTED_QUERY } from './queryOptions';
import * as resources from './resources';
import { buildCreation, buildWrite } from './writes';
import {
  answerExtension,
  applyReassignment,
  assignDoubleBooking,
  convertBlockToReservation,
  convertEchoToBooking,
  convertReservationToBlock,
  dismissDoubleBooking,
  fetchDoubleBookingAlternatives,
  fetchDoubleBookings,
} from '../services/feedEvents';
import { usePropertyId } from '../stores/currentPropertyContext';

export function useDoubleBookingsQuery() {
  const propertyId = usePropertyId();
  return useQuery({
    queryKey: buildPropertyKey(propertyId, resources.DOUBLE_BOOKINGS),
    queryFn: () => fetchDoubleBookings(propertyId),
    ...PERSISTED_QUERY,
  });
}

export function useDoubleBookingAlternativesQuery(doubleBookingId) {
  return useQuery({
    queryKey: buildPropertyKey(usePropertyId(), resources.AVAILABILITY, doubleBookingId),
    queryFn: () => fetchDoubleBookingAlternatives(doubleBookingId),
    gcTime: 0,
  });
}

/** The write takes `{ moves }`. */
export function buildReassignment(propertyId) {
  return buildWrite(resources.RESERVATION_VIEWS, (values, key) =>
    applyReassignment({ ...values, propertyId }, key),
  );
}

export function buildDoubleBookingAssignment(doubleBookingId) {
  return buildCreation(resources.RESERVATION_VIEWS, (values, key) =>
    assignDoubleBooking(doubleBookingId, values, key),
  );
}

export function buildDoubleBookingDismissal(doubleBookingId) {
  return buildWrite(resources.RESERVATION_VIEWS, (_, key) =>
    dismissDoubleBooking(doubleBookingId, key),
  );
}

/** The write takes the id of the echo. */
export function buildEchoConversion() {
  return buildWrite(resources.RESERVATION_VIEWS, convertEchoToBooking);
}

export function buildConversionToReservation(blockId) {
  return buildWrite(resources.RESERVATION_VIEWS, (_, key) =>
    convertBlockToReservation(blockId, key),
  );
}

export function buildConversionToBlock(reservation) {
  return buildWrite(resources.RESERVATION_VIEWS, (_, key) =>
    convertReservationToBlock(reservation, key),
  );
}

export function buildExtensionAnswer(reservation, { sameGuest }) {
  return buildWrite(resources.RESERVATION_VIEWS, (_, key) =>
    answerExtension(reservation, sameGuest, key),
  );
}
