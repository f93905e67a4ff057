import { useState } from 'react';

import { mayHaveSaved } from '../../billing/components/ChangeNotices';
import { replaceSurcharges } from '../quoteLines';

/**
 * Selects a unit from the quotes of `query`, or an alternative for a stay that no unit takes. Only the
 * user's input changes the selection, never a refetch.
 *
 * In the result, `shownQuote` has the price at which the unit was selected, and `selectedQuote` is its
 * latest quote. `replacedQuote` is the earlier proposal, if the input has led to another.
 * `chosenAlternative` makes its unit available for as long as `alternativeParams` is not null.
 *
 * @param {object} options
 * @param {string} options.requestKey Identifies the parameters of `query` that decide a `totalPrice`.
 * @param {string | null} options.chosenUnitId While it is null, `proposeQuote` selects the unit.
 * @param {(quotes: object[], previousUnitId?: string) => object | undefined} options.proposeQuote
 * @param {(quotes: object[]) => object | null} [options.getAlternativeParams] Returns the parameters
 *   of the alternatives query, or null if the stay needs no alternative.
 * @param {object} options.mutation The form's write.
 */
export function useQuoteSelection(
  query,
  { requestKey, chosenUnitId, proposeQuote, getAlternativeParams, mutation },
) {
  const [selection, setSelection] = useState({});
  const isSameRequest = selection.requestKey === requestKey;
  const isCurrent = isSameRequest && selection.chosenUnitId === chosenUnitId;
  // Refetched quotes are ignored while they can include the form's own write.
  const mayBeSaved = mayHaveSaved(mutation);
  const quotes = mayBeSaved && isSameRequest ? selection.quotes : (query.data ?? []);
  const previousUnitId = selection.quote?.unitId;

  if (!isCurrent && query.data && !query.isPlaceholderData) {
    const unitId = chosenUnitId ?? (mayBeSaved ? previousUnitId : null);
    const quote = unitId ? findQuote(quotes, unitId) : proposeQuote(quotes, previousUnitId);
    const isReplacement = !unitId && quote && quote.unitId !== previousUnitId;
    const replacedQuote = isReplacement ? selection.quote : undefined;
    setSelection({ requestKey, chosenUnitId, quotes, quote, replacedQuote });
  }

  const alternativeParams = (isSameRequest && query.data && getAlternativeParams?.(quotes)) || null;
  const chosenAlternative = isCurrent && alternativeParams ? selection.alternative : undefined;
  const result = {
    query,
    alternativeParams,
    chosenAlternative,
    chooseAlternative: (alternative) => setSelection({ ...selection, quotes, alternative }),
  };
  const alternativeQuote =
    chosenAlternative && quoteAlternative(chosenAlternative, quotes, alternativeParams);
  if (alternativeQuote) {
    return {
      ...result,
      quotes: quotes.map((quote) =>
        quote.unitId === alternativeQuote.unitId ? alternativeQuote : quote,
      ),
      shownQuote: alternativeQuote,
      selectedQuote: alternativeQuote,
      isUnitUnavailable: false,
      acceptLatestQuote() {},
    };
  }

  const selectedQuote = findQuote(quotes, chosenUnitId ?? previousUnitId);
  const firstQuote = query.data && selection.quote;
  const shownQuote = firstQuote && replaceSurcharges(firstQuote, selectedQuote ?? firstQuote);
  return {
    ...result,
    quotes,
    shownQuote,
    selectedQuote,
    replacedQuote: isCurrent && shownQuote ? selection.replacedQuote : undefined,
    isUnitUnavailable: Boolean(isCurrent && shownQuote?.isBookable && !selectedQuote?.isBookable),
    acceptLatestQuote: () => setSelection({ ...selection, quotes, quote: selectedQuote }),
  };
}

function findQuote(quotes, unitId) {
  return quotes.find((quote) => quote.unitId === unitId);
}

/** Returns the quote of the stay as `alternative` would make it possible. */
function quoteAlternative({ unitId, totalPrice, lines, parts }, quotes, alternativeParams) {
  const unitQuote = findQuote(quotes, unitId);
  if (!unitQuote) return undefined;
  const quote = { ...unitQuote, isFree: true, isHeld: false, isBookable: true, violations: [] };
  // The alternative for an extension, which names its unit, prices only the added nights.
  if (alternativeParams.unitId) return quote;
  // The automatic extras are those of the stay's last unit.
  const lastQuote = findQuote(quotes, parts.at(-1).unitId) ?? unitQuote;
  return replaceSurcharges({ ...quote, totalPrice, lines }, lastQuote);
}
