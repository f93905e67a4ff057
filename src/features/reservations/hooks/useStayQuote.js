import { keepPreviousData } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';

import { MAX_NIGHT_COUNT } from '../../../config/limits';
import { useAvailabilityQuery } from '../../../queries/availability';
import { countDaysBetween } from '../../../utils/dates';

/**
 * Quotes each unit for the form's dates and party. `selectedQuote` is that of the form's `unitId`
 * or, while that is null, of the first unit that can be booked. `reservationId` is set in an edit.
 */
export function useStayQuote(control, reservationId) {
  const [arrival, departure, adults, children, unitId] = useWatch({
    control,
    name: ['arrival', 'departure', 'adults', 'children', 'unitId'],
  });

  const isTooLong = countDaysBetween(arrival, departure) > MAX_NIGHT_COUNT;
  const partySize = adults + children;
  const params = { arrival, departure, partySize, reservationId, keepEarlierUnits: true };
  const availabilityQuery = useAvailabilityQuery(params, {
    enabled: !isTooLong,
    placeholderData: isTooLong ? undefined : keepPreviousData,
  });

  const quotes = availabilityQuery.data ?? [];
  const selectedQuote = unitId
    ? quotes.find((quote) => quote.unitId === unitId)
    : proposeQuote(quotes);
  return { availabilityQuery, quotes, selectedQuote, isTooLong };
}

function proposeQuote(quotes) {
  const bookableQuotes = quotes.filter((quote) => quote.isBookable);
  return bookableQuotes.find((quote) => quote.violations.length === 0) ?? bookableQuotes[0];
}
