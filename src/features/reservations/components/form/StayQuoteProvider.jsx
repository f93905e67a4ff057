import { keepPreviousData } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { useWatch } from 'react-hook-form';

import { MAX_NIGHT_COUNT } from '../../../../config/limits';
import { useAvailabilityQuery } from '../../../../queries/availability';
import { countDaysBetween } from '../../../../utils/dates';
import { useAlternativeSelection } from '../../hooks/useAlternativeSelection';
import { useQuoteSelection } from '../../hooks/useQuoteSelection';
import { findLastKeptSegment, proposeQuote } from '../../reservationForm';

const StayQuoteContext = createContext(null);

/** Quotes each unit for the form's dates and party. `reservation` is set in an edit. */
export function StayQuoteProvider({ control, mutation, reservation, children }) {
  const [arrival, departure, adultCount, childCount, unitId] = useWatch({
    control,
    name: ['arrival', 'departure', 'adults', 'children', 'unitId'],
  });

  const isTooLong = countDaysBetween(arrival, departure) > MAX_NIGHT_COUNT;
  const partySize = adultCount + childCount;
  // A stay that is shortened to before a move ends in an earlier unit. The server reads the unchanged
  // `reservation.unitId` as that unit, so it is no choice of its own.
  const keptUnitId = reservation && findLastKeptSegment(reservation, departure)?.unitId;
  const resolveUnitId = (id) => (keptUnitId && id === reservation.unitId ? keptUnitId : id);
  const availabilityQuery = useAvailabilityQuery(
    { arrival, departure, partySize, reservationId: reservation?.id, keepEarlierUnits: true },
    {
      enabled: !isTooLong,
      placeholderData: isTooLong ? undefined : keepPreviousData,
      select: (quotes) => quotes.filter((quote) => resolveUnitId(quote.unitId) === quote.unitId),
    },
  );
  const quoteSelection = useQuoteSelection(availabilityQuery, {
    requestKey: [arrival, departure, partySize].join(),
    chosenUnitId: resolveUnitId(unitId),
    proposeQuote,
    mutation,
  });

  const stay = { arrival, departure, adults: adultCount, children: childCount };
  const selection = useAlternativeSelection(quoteSelection, { stay, unitId, reservation });

  return <StayQuoteContext value={{ ...selection, isTooLong }}>{children}</StayQuoteContext>;
}

/** Returns the result of `useAlternativeSelection` for the form, and `isTooLong`. */
export function useStayQuote() {
  return useContext(StayQuoteContext);
}
