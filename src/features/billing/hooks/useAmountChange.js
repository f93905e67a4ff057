import { useEffect, useEffectEvent, useState } from 'react';

/**
 * Calls `resetChoices` whenever `amountKey`, which identifies an amount of `reservation`, changes, so
 * that a choice that was made for one amount is not applied to another. Returns true if the key
 * differs from the first one.
 *
 * A reservation that is no longer active is ignored: the form's own request can have closed it.
 */
export function useAmountChange({ isActive }, amountKey, resetChoices) {
  const [initialKey] = useState(amountKey);
  const handleChange = useEffectEvent(resetChoices);

  useEffect(() => {
    if (isActive) handleChange();
  }, [isActive, amountKey]);

  return isActive && amountKey !== initialKey;
}
