import { useEffect } from 'react';

import { STAY_FIELD_NAMES } from '../reservationForm';

/** Resets a failed mutation when one of STAY_FIELD_NAMES changes. */
export function useRefusalReset({ subscribe, clearErrors }, { isError, reset }) {
  useEffect(() => {
    if (!isError) return undefined;
    return subscribe({
      name: STAY_FIELD_NAMES,
      formState: { values: true },
      callback({ type }) {
        if (type !== 'change') return;
        reset();
        clearErrors(STAY_FIELD_NAMES);
      },
    });
  }, [isError, reset, subscribe, clearErrors]);
}
