import { useState } from 'react';

/**
 * Selects a unit from the quotes of `query`. Only the user's input changes the selection, never a
 * refetch. `shownQuote` is the unit's quote as it was selected, and `selectedQuote` its latest one.
 * `listShownQuotes` returns each unit's latest availability at the price that was first shown.
 * `replacedQuote` is the earlier proposal, if the input has led to another.
 *
 * @param {object} options
 * @param {string} options.requestKey Identifies the parameters of `query`.
 * @param {string | null} options.chosenUnitId While it is null, `proposeQuote` selects the unit.
 * @param {(quotes: object[], previousUnitId?: string) => object | undefined} options.proposeQuote
 * @param {object} options.mutation The form's write.
 */
export function useQuoteSelection(query, { requestKey, chosenUnitId, proposeQuote, mutation }) {
  const [selection, setSelection] = useState({});
  const isSameRequest = selection.requestKey === requestKey;
  const isCurrent = isSameRequest && selection.chosenUnitId === chosenUnitId;
  // Refetched quotes are ignored while they can include the form's own write.
  const mayBeSaved = mutation.isPending || mutation.isSuccess || mutation.isOutcomeUnknown;
  const quotes = mayBeSaved && isSameRequest ? selection.quotes : (query.data ?? []);
  const findQuote = (unitId) => quotes.find((quote) => quote.unitId === unitId);
  const previousUnitId = selection.quote?.unitId;

  if (!isCurrent && query.data && !query.isPlaceholderData) {
    const unitId = chosenUnitId ?? (mayBeSaved ? previousUnitId : null);
    const quote = unitId ? findQuote(unitId) : proposeQuote(quotes, previousUnitId);
    const isReplacement = !unitId && quote && quote.unitId !== previousUnitId;
    const replacedQuote = isReplacement ? selection.quote : undefined;
    setSelection({ requestKey, chosenUnitId, quotes, quote, replacedQuote });
  }

  const shownQuote = query.data && selection.quote;
  const selectedQuote = findQuote(chosenUnitId ?? previousUnitId);
  return {
    query,
    quotes,
    listShownQuotes: () =>
      (selection.quotes ?? []).map((quote) => ({
        ...quote,
        ...findQuote(quote.unitId),
        totalPrice: quote.totalPrice,
      })),
    shownQuote,
    selectedQuote,
    replacedQuote: isCurrent && shownQuote ? selection.replacedQuote : undefined,
    isUnitUnavailable: Boolean(isCurrent && shownQuote?.isBookable && !selectedQuote?.isBookable),
    acceptLatestQuote: () => setSelection({ ...selection, quotes, quote: selectedQuote }),
  };
}
