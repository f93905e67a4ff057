import { keepPreviousData } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { useWatch } from 'react-hook-form';

import { MAX_NIGHT_COUNT } from '../../../../config/limits';
import { useAvailabilityQuery } from '../../../../queries/availability';
import { countDaysBetween } from '../../../../utils/dates';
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
  const availabilityQuery = useAvailabilityQuery(
    { arrival, departure, partySize, reservationId: reservation?.id, keepEarlierUnits: true },
    { enabled: !isTooLong, placeholderData: isTooLong ? undefined : keepPreviousData },
  );
  // With an unchanged `unitId`, a stay that is shortened to before a move ends in its earlier unit.
  const keptSegment = unitId === reservation?.unitId && findLastKeptSegment(reservation, departure);
  const selection = useQuoteSelection(availabilityQuery, {
    requestKey: [arrival, departure, partySize].join(),
    chosenUnitId: keptSegment ? keptSegment.unitId : unitId,
    proposeQuote,
    mutation,
  });

  return <StayQuoteContext value={{ ...selection, isTooLong }}>{children}</StayQuoteContext>;
}

/** Returns the result of `useQuoteSelection` for the form, and `isTooLong`. */
export function useStayQuote() {
  return useContext(StayQuoteContext);
}
