import { useWatch } from 'react-hook-form';

import { useQuoteSelection } from './useQuoteSelection';
import { useMoveQuotesQuery } from '../../../queries/availability';

/** Quotes each other unit from the form's `fromDate`, and selects one with `useQuoteSelection`. */
export function useMoveQuotes(control, mutation, reservation) {
  const [fromDate, unitId] = useWatch({ control, name: ['fromDate', 'unitId'] });
  const selection = useQuoteSelection(useMoveQuotesQuery(reservation.id, fromDate), {
    requestKey: fromDate,
    chosenUnitId: unitId,
    proposeQuote: proposeMoveQuote,
    mutation,
  });
  return { ...selection, fromDate };
}

/** Proposes a unit only if no other can be booked, and keeps it for as long as it can be. */
function proposeMoveQuote(quotes, previousUnitId) {
  const bookableQuotes = quotes.filter((quote) => quote.isBookable);
  return bookableQuotes.length === 1
    ? bookableQuotes[0]
    : bookableQuotes.find((quote) => quote.unitId === previousUnitId);
}
