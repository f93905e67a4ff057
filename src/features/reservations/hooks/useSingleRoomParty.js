import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';

import { getDefaultAdultCount } from '../reservationForm';

/**
 * Gives a single room one adult, and a larger unit two, until the user sets the party. Without a
 * chosen unit, the largest of `quotes` decides.
 */
export function useSingleRoomParty({ control, subscribe, resetField }, quotes, hasGivenParty) {
  const isPartySet = useRef(hasGivenParty);
  const unitId = useWatch({ control, name: 'unitId' });
  const capacities = quotes
    .filter((quote) => !unitId || quote.unitId === unitId)
    .map((quote) => quote.maxGuests);
  const adultCount = capacities.length > 0 ? getDefaultAdultCount(Math.max(...capacities)) : null;

  useEffect(
    () =>
      subscribe({
        name: ['adults', 'children'],
        formState: { values: true },
        callback({ type }) {
          if (type === 'change') isPartySet.current = true;
        },
      }),
    [subscribe],
  );

  useEffect(() => {
    if (adultCount && !isPartySet.current) resetField('adults', { defaultValue: adultCount });
  }, [adultCount, resetField]);
}
