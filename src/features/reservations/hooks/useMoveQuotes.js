import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';

import { fetchMoveQuotes } from '../../../services/reservationActions';
import { markBookableQuotes } from '../quotes';

/**
 * Quotes each other unit from the form's `fromDate`. `selectedQuote` is that of its `unitId` or,
 * while that is null, of the only unit that can be booked.
 */
export function useMoveQuotes(control, { id, propertyId, adults, children }) {
  const [fromDate, unitId] = useWatch({ control, name: ['fromDate', 'unitId'] });
  const quotesQuery = useQuery({
    queryKey: ['property', propertyId, 'moveQuotes', id, fromDate],
    queryFn: () => fetchMoveQuotes(id, fromDate),
    placeholderData: keepPreviousData,
  });
  const quotes = markBookableQuotes(quotesQuery.data ?? [], adults + children);
  const selectedQuote = unitId
    ? quotes.find((quote) => quote.unitId === unitId)
    : findOnlyBookableQuote(quotes);
  return { quotesQuery, quotes, selectedQuote, fromDate };
}

function findOnlyBookableQuote(quotes) {
  const bookableQuotes = quotes.filter((quote) => quote.isBookable);
  return bookableQuotes.length === 1 ? bookableQuotes[0] : undefined;
}
