import { z } from 'zod';

import { MAX_GUESTS_PER_UNIT, MAX_NIGHT_COUNT } from '../../config/limits';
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
const DEFAULT_ADULT_COUNT = 2;
export const STAY_FIELD_NAMES = ['arrival', 'departure', 'adults', 'children', 'unitId', 'rooms'];

/** The form's `childAges` has null for each unknown age, and keeps those of removed children. */
export function listKnownAges({ childAges, children }) {
  return childAges.slice(0, children).filter(Number.isInteger);
}

/** Returns the parameters of `GET /availability` for the form's `values`, or for a reservation. */
export function getStayParams(values) {
  const { arrival, departure, adults, children, channelId } = values;
  return { arrival, departure, adults, children, childAges: listKnownAges(values), channelId };
}

/** `stayParams` is the result of `getStayParams`. */
export function buildEditQuoteParams(stayParams, reservationId) {
  return { ...stayParams, reservationId, keepEarlierUnits: true };
}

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
    .overwrite((values) => ({ ...values, childAges: listKnownAges(values) }))
    .refine(({ arrival, departure }) => countDaysBetween(arrival, departure) <= MAX_NIGHT_COUNT, {
      path: ['departure'],
      ...translateFieldError('invalid_night_count'),
    });
}

export function getDefaultAdultCount(maxGuests) {
  return Math.min(DEFAULT_ADULT_COUNT, maxGuests);
}

function getPartyValues(party) {
  return {
    adults: party.adults ?? DEFAULT_ADULT_COUNT,
    children: party.children ?? 0,
    childAges: Array.from(
      { length: MAX_GUESTS_PER_UNIT },
      (_, index) => party.childAges?.[index] ?? null,
    ),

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
    isPinned: false,
    arrivalTime: null,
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
    isPinned: reservation.isPinned,
    arrivalTime: reservation.arrivalTime,
  };
}

/** A blocked or closed unit is not available, although an owner can book it with an override. */
export function isAvailable(quote) {
  return quote.isFree && quote.isBookable;
}

/** Prefers a unit without violations and, among those, `previousUnitId`. */
export function proposeQuote(quotes, previousUnitId) {
  const availableQuotes = quotes.filter(isAvailable);
  const unrestrictedQuotes = availableQuotes.filter((quote) => quote.violations.length === 0);
  const candidates = unrestrictedQuotes.length > 0 ? unrestrictedQuotes : availableQuotes;
  return candidates.find((quote) => quote.unitId === previousUnitId) ?? findBestFit(candidates);
}

/** Returns the first quote or, if its unit is in a group, that group's with the fewest gaps. */
function findBestFit(quotes) {
  const groupId = quotes[0]?.unitGroupId;
  if (!groupId) return quotes[0];
  const groupQuotes = quotes.filter((quote) => quote.unitGroupId === groupId);
  return groupQuotes.sort((first, second) => first.gapCount - second.gapCount)[0];
}

/** Returns the segment to which the unit of an edit applies, if any starts before `departure`. */
export function findLastKeptSegment({ segments }, departure) {
  return segments.findLast((segment) => segment.arrival < departure);
}
