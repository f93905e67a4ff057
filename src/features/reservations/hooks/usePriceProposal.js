import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { formatAmountText, parseAmountText } from '../../../utils/amounts';

const SET_VALUE_OPTIONS = { shouldDirty: true, shouldValidate: true };

/**
 * Proposes the price of `quote` for the changed `reservation`, whose stay `stayKey` identifies. While
 * `isOpen`, the form must not be saved. `price` is the form's current one, or null if that is invalid.
 */
export function usePriceProposal(form, reservation, stayKey, quote) {
  const text = useWatch({ control: form.control, name: 'totalPrice' });
  const { acceptPrice, isReverted } = usePriceAcceptance(form, stayKey, text);
  const [declinedKey, setDeclinedKey] = useState(null);
  const proposalKey = [stayKey, quote?.totalPrice].join();
  const price =
    text === null ? reservation.totalPrice : parseAmountText(text, reservation.currency);
  const isDifferent =
    Boolean(quote) && price !== null && Number(quote.totalPrice) !== Number(price);
  return {
    quote,
    price,
    isOpen: isDifferent && proposalKey !== declinedKey,
    isReverted,
    acceptPrice: () => acceptPrice(quote.totalPrice),
    declinePrice: () => setDeclinedKey(proposalKey),
  };
}

/**
 * `acceptPrice` sets the form's `totalPrice` for the stay that `stayKey` identifies. When
 * that changes, the previous value returns and `isReverted` is true, unless the user has typed another.
 */
function usePriceAcceptance({ setValue }, stayKey, text) {
  const [acceptance, setAcceptance] = useState(null);
  if (acceptance?.isCurrent && acceptance.stayKey !== stayKey) {
    setAcceptance(text === acceptance.text ? { ...acceptance, isCurrent: false } : null);
  }
  const isOutdated = acceptance?.isCurrent === false;

  useEffect(() => {
    if (isOutdated) setValue('totalPrice', acceptance.previousText, SET_VALUE_OPTIONS);
  }, [isOutdated, acceptance, setValue]);

  function acceptPrice(price) {
    const acceptedText = formatAmountText(price);
    const previousText = text === acceptance?.text ? acceptance.previousText : text;
    setAcceptance({ stayKey, text: acceptedText, previousText, isCurrent: true });
    setValue('totalPrice', acceptedText, SET_VALUE_OPTIONS);
  }

  return { acceptPrice, isReverted: isOutdated && text === acceptance.previousText };
}
