import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';

import { fetchMoveQuotes } from '../../../services/reservationActions';
import { markBookableQuotes } from '../quotes';

/** Quotes each other unit from the form's `fromDate`. `selectedQuote` is that of its `unitId`. */
export function useMoveQuotes(control, { id, propertyId, adults, children }) {
  const [fromDate, unitId] = useWatch({ control, name: ['fromDate', 'unitId'] });
  const quotesQuery = useQuery({
    queryKey: ['property', propertyId, 'moveQuotes', id, fromDate],
    queryFn: () => fetchMoveQuotes(id, fromDate),
    placeholderData: keepPreviousData,
  });
  const quotes = markBookableQuotes(quotesQuery.data ?? [], adults + children);
  const selectedQuote = quotes.find((quote) => quote.unitId === unitId);
  return { quotesQuery, quotes, selectedQuote, fromDate };
}
