import { useState } from 'react';

import { isAvailable } from '../reservationForm';

/** Returns the parameters of the alternatives query, or null if the stay needs no alternative. */
function buildAlternativeParams({ query, quotes, selectedQuote }, stay, reservation) {
  if (!query.data || query.isPlaceholderData) return null;
  if (!reservation) return quotes.some(isAvailable) ? null : stay;
  const { unitId, arrival, departure } = reservation;
  const isExtension = stay.arrival === arrival && stay.departure > departure;
  const isOwnUnitHeld = selectedQuote?.unitId === unitId && selectedQuote.isHeld;
  return isExtension && isOwnUnitHeld ? { ...stay, arrival: departure, unitId } : null;
}

function buildRequestFields({ moves, parts }) {
  const laterPart = parts[1];
  return {
    moves: moves.map(({ reservationId, version, unitId }) => ({ reservationId, version, unitId })),
    laterUnit: laterPart && { unitId: laterPart.unitId, fromDate: laterPart.arrival },
  };
}

/**
 * Extends `selection`, a result of `useQuoteSelection`, with the choice of a reassignment or a split
 * stay. The choice replaces the selected quote until `stay` or `unitId` changes, or a unit is free.
 * `alternativeFields` must be sent with the reservation.
 */
export function useAlternativeSelection(selection, { stay, unitId, reservation }) {
  const [choice, setChoice] = useState(null);
  const alternativeParams = buildAlternativeParams(selection, stay, reservation);
  const requestKey = JSON.stringify([alternativeParams, unitId]);
  const chooseAlternative = (alternative) => setChoice({ requestKey, alternative });
  const result = { ...selection, alternativeParams, chooseAlternative };
  if (choice?.requestKey !== requestKey) return result;

  const { alternative } = choice;
  const unitQuote = selection.quotes.find((quote) => quote.unitId === alternative.unitId);
  // An extension's alternative covers only the added nights.
  const totalPrice = reservation ? unitQuote.totalPrice : alternative.totalPrice;
  const quote = {
    ...unitQuote,
    totalPrice,
    isFree: true,
    isHeld: false,
    isBookable: true,
    violations: [],
  };
  return {
    ...result,
    quotes: selection.quotes.map((other) => (other === unitQuote ? quote : other)),
    shownQuote: quote,
    selectedQuote: quote,
    replacedQuote: undefined,
    isUnitUnavailable: false,
    chosenAlternative: alternative,
    alternativeFields: buildRequestFields(alternative),
  };
}
