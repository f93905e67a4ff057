import { useWatch } from 'react-hook-form';

import { useMoveQuotesQuery } from '../../../queries/availability';
import { isAvailable } from '../reservationForm';
import { useQuoteSelection } from './useQuoteSelection';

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

/** Proposes a unit only if no other is available, and keeps it for as long as it is. */
function proposeMoveQuote(quotes, previousUnitId) {
  const availableQuotes = quotes.filter(isAvailable);
  return availableQuotes.length === 1
    ? availableQuotes[0]
    : availableQuotes.find((quote) => quote.unitId === previousUnitId);
}
