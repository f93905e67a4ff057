import { keepPreviousData } from '@tanstack/react-query';
import { createContext, useContext, useDeferredValue, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { MAX_NIGHT_COUNT } from '../../../../config/limits';
import { useAvailabilityQuery } from '../../../../queries/availability';
import { countDaysBetween } from '../../../../utils/dates';
import { useQuoteSelection } from '../../hooks/useQuoteSelection';
import { useRoomQuotes } from '../../hooks/useRoomQuotes';
import {
  buildEditQuoteParams,
  findLastKeptSegment,
  getStayParams,
  isAvailable,
  proposeQuote,
} from '../../reservationForm';

const StayQuoteContext = createContext(null);
const WATCHED_NAMES = [
  'arrival',
  'departure',
  'adults',
  'children',
  'childAges',
  'channelId',
  'unitId',
  'rooms',
];

/** A new stay needs an alternative if no unit is free, and an extension if its own unit is held. */
function findAlternativeParams(quotes, stay, unitId, reservation) {
  if (!reservation) return quotes.some(isAvailable) ? null : stay;
  const isExtension =
    stay.arrival === reservation.arrival && stay.departure > reservation.departure;
  const isOwnUnitHeld =
    unitId === reservation.unitId &&
    quotes.some((quote) => quote.unitId === unitId && quote.isHeld);
  return isExtension && isOwnUnitHeld ? { ...stay, arrival: reservation.departure, unitId } : null;
}

/** Returns the fields that a request needs besides those of the form to apply `alternative`. */
function buildAlternativeFields({ moves, parts: [, laterPart] }) {
  return {
    moves: moves.map(({ reservationId, version, unitId }) => ({ reservationId, version, unitId })),
    laterUnit: laterPart && { unitId: laterPart.unitId, fromDate: laterPart.arrival },
  };
}

/** Quotes each unit for the form's dates and party. `reservation` is set in an edit. */
export function StayQuoteProvider({ control, mutation, reservation, children }) {
  const [arrival, departure, adults, childCount, childAges, channelId, unitId, rooms] = useWatch({
    control,
    name: WATCHED_NAMES,
  });
  const stay = getStayParams({
    arrival,
    departure,
    adults,
    children: childCount,
    childAges,
    channelId,
  });
  const params = reservation ? buildEditQuoteParams(stay, reservation.id) : stay;

  const isTooLong = countDaysBetween(arrival, departure) > MAX_NIGHT_COUNT;
  // A stay that is shortened to before a move ends in an earlier unit. The server reads the unchanged
  // `reservation.unitId` as that unit, so it is no choice of its own.
  const keptUnitId = reservation && findLastKeptSegment(reservation, departure)?.unitId;
  const resolveUnitId = (id) => (keptUnitId && id === reservation.unitId ? keptUnitId : id);
  const availabilityQuery = useAvailabilityQuery(params, {
    enabled: !isTooLong && !reservation?.isCancelled,
    placeholderData: isTooLong ? undefined : keepPreviousData,
    select: (quotes) => quotes.filter((quote) => resolveUnitId(quote.unitId) === quote.unitId),
  });
  const selection = useQuoteSelection(availabilityQuery, {
    requestKey: [arrival, departure, adults, childCount].join(),
    chosenUnitId: resolveUnitId(unitId),
    proposeQuote,
    getAlternativeParams: (quotes) => findAlternativeParams(quotes, stay, unitId, reservation),
    mutation,
  });
  const { chosenAlternative, quotes } = selection;
  const value = {
    ...selection,
    alternativeFields: chosenAlternative && buildAlternativeFields(chosenAlternative),
    roomQuotes: useRoomQuotes(rooms, stay, quotes),
    isTooLong,
  };

  return <StayQuoteContext value={value}>{children}</StayQuoteContext>;
}

/**
 * Returns the result of `useQuoteSelection` for the form, with `roomQuotes` from `useRoomQuotes`,
 * `isTooLong`, and the `alternativeFields` to send with the reservation.
 */
export function useStayQuote() {
  return useContext(StayQuoteContext);
}

/** Mounts `children`, which start below the fold, after the first quotes or their error are painted. */
export function AfterFirstQuotes({ children }) {
  const { isLoading } = useStayQuote().query;
  const [hasLoaded, setHasLoaded] = useState(false);
  if (!isLoading && !hasLoaded) setHasLoaded(true);
  return useDeferredValue(hasLoaded) && children;
}
