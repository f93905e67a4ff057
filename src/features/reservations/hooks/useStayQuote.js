import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';

import { fetchAvailability } from '../../../services/reservations';
import { countDaysBetween } from '../../../utils/dates';
import { useCurrentProperty } from '../../properties/hooks/useCurrentProperty';
import { markBookableQuotes } from '../quotes';
import { MAX_NIGHT_COUNT } from '../reservationForm';

/**
 * Quotes each unit for the form's dates and party. `selectedQuote` is that of the form's `unitId`
 * or, while that is null, of the first unit that can be booked. `reservationId` is set in an edit.
 */
export function useStayQuote(control, reservationId) {
  const propertyId = useCurrentProperty().id;
  const [arrival, departure, adults, children, unitId] = useWatch({
    control,
    name: ['arrival', 'departure', 'adults', 'children', 'unitId'],
  });

  const isTooLong = countDaysBetween(arrival, departure) > MAX_NIGHT_COUNT;
  const params = { propertyId, arrival, departure, reservationId, keepEarlierUnits: true };
  const availabilityQuery = useQuery({
    queryKey: ['property', propertyId, 'availability', params],
    queryFn: () => fetchAvailability(params),
    enabled: !isTooLong,
    placeholderData: isTooLong ? undefined : keepPreviousData,
  });

  const quotes = markBookableQuotes(availabilityQuery.data ?? [], adults + children);
  const selectedQuote = unitId
    ? quotes.find((quote) => quote.unitId === unitId)
    : proposeQuote(quotes);
  return { availabilityQuery, quotes, selectedQuote, isTooLong };
}

function proposeQuote(quotes) {
  const bookableQuotes = quotes.filter((quote) => quote.isBookable);
  return bookableQuotes.find((quote) => quote.violations.length === 0) ?? bookableQuotes[0];
}
