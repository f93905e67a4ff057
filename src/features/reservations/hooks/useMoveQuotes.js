import { useWatch } from 'react-hook-form';

import { useMoveQuotesQuery } from '../../../queries/availability';

/**
 * Quotes each other unit from the form's `fromDate`. `selectedQuote` is that of its `unitId` or,
 * while that is null, of the only unit that can be booked.
 */
export function useMoveQuotes(control, reservation) {
  const [fromDate, unitId] = useWatch({ control, name: ['fromDate', 'unitId'] });
  const quotesQuery = useMoveQuotesQuery(reservation.id, fromDate);
  const quotes = quotesQuery.data ?? [];
  const selectedQuote = unitId
    ? quotes.find((quote) => quote.unitId === unitId)
    : findOnlyBookableQuote(quotes);
  return { quotesQuery, quotes, selectedQuote, fromDate };
}

function findOnlyBookableQuote(quotes) {
  const bookableQuotes = quotes.filter((quote) => quote.isBookable);
  return bookableQuotes.length === 1 ? bookableQuotes[0] : undefined;
}
