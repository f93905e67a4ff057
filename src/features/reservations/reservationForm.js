import { z } from 'zod';

import { MAX_NIGHT_COUNT } from '../../config/limits';
import { countDaysBetween, shiftDate } from '../../utils/dates';
import {
  createAmountSchema,
  createRequiredTextSchema,
  createTextSchema,
  optionalEmailSchema,
  translateFieldError,
} from '../../utils/validation';

// The space under the focused name field that keeps a suggested guest above the keyboard.
export const SUGGESTION_CLEARANCE = 100;
export const STAY_FIELD_NAMES = ['arrival', 'departure', 'adults', 'children', 'unitId'];

export function createReservationSchema(currency) {
  return z
    .looseObject({
      mainGuestName: createRequiredTextSchema(),
      phone: createTextSchema(40),
      email: optionalEmailSchema,
      externalReference: createTextSchema(),
      totalPrice: createAmountSchema(currency).nullable(),
      note: createTextSchema(2000),
    })
    .refine(({ arrival, departure }) => countDaysBetween(arrival, departure) <= MAX_NIGHT_COUNT, {
      path: ['departure'],
      ...translateFieldError('invalid_night_count'),
    });
}

function getPartyValues(party) {
  return {
    adults: party.adults ?? 2,
    children: party.children ?? 0,
    contactId: party.contactId ?? null,
    mainGuestName: party.mainGuestName ?? '',
    guestCountry: party.guestCountry ?? null,
    phone: party.phone ?? '',
    email: party.email ?? '',
  };
}

/** A null `unitId`, `channelId` or `totalPrice` stands for the proposed value. */
export function getNewReservationValues({
  arrival,
  departure = shiftDate(arrival, 1),
  unitId = null,
  prefill,
}) {
  return {
    arrival,
    departure,
    unitId,
    ...getPartyValues(prefill ?? {}),
    channelId: null,
    externalReference: '',
    totalPrice: null,
    note: '',
  };
}

/** A null `totalPrice` keeps the stored price, and leaves an estimate unconfirmed. */
export function getEditReservationValues(reservation) {
  return {
    arrival: reservation.arrival,
    departure: reservation.departure,
    unitId: reservation.unitId,
    ...getPartyValues(reservation),
    channelId: reservation.channelId,
    externalReference: reservation.externalReference ?? '',
    totalPrice: null,
    note: reservation.note,
  };
}

/** Prefers a unit without violations and, among those, `previousUnitId`. */
export function proposeQuote(quotes, previousUnitId) {
  const bookableQuotes = quotes.filter((quote) => quote.isBookable);
  const unrestrictedQuotes = bookableQuotes.filter((quote) => quote.violations.length === 0);
  const candidates = unrestrictedQuotes.length > 0 ? unrestrictedQuotes : bookableQuotes;
  return candidates.find((quote) => quote.unitId === previousUnitId) ?? candidates[0];
}

/** Returns the segment to which the unit of an edit applies, if any starts before `departure`. */
export function findLastKeptSegment({ segments }, departure) {
  return segments.findLast((segment) => segment.arrival < departure);
}
