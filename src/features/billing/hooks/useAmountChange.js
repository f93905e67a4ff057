import { useEffect, useEffectEvent, useState } from 'react';

/**
 * Calls `resetChoices` whenever `reservation[fieldName]` changes, so that a choice that was made for
 * one amount is not applied to another. Returns true if the amount differs from the first one.
 *
 * A reservation that is no longer active is ignored: the form's own request can have closed it.
 */
export function useAmountChange(reservation, fieldName, resetChoices) {
  const { isActive, [fieldName]: amount } = reservation;
  const [initialAmount] = useState(amount);
  const handleChange = useEffectEvent(resetChoices);
  useEffect(() => {
    if (isActive) handleChange();
  }, [isActive, amount]);
  return isActive && amount !== initialAmount;
}
