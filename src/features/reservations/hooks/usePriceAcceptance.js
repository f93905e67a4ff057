import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { formatAmountText } from '../../../utils/amounts';

const SET_VALUE_OPTIONS = { shouldDirty: true, shouldValidate: true };

/**
 * `acceptPrice` sets the form's `totalPrice` for the unit and dates that `stayKey` identifies. When
 * those change, the previous value returns and `isReverted` is true, unless the user has typed another.
 */
export function usePriceAcceptance({ control, setValue }, stayKey) {
  const [acceptance, setAcceptance] = useState(null);
  const text = useWatch({ control, name: 'totalPrice' });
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
