import { useEffect, useEffectEvent } from 'react';

/**
 * Calls `onSuccess(data)` once the success of `mutation` has rendered. A form navigates from here,
 * because its DiscardGuard is still active during the mutation's own `onSuccess`.
 */
export function useAfterSuccess({ isSuccess, data }, onSuccess) {
  const handleSuccess = useEffectEvent(() => onSuccess(data));
  useEffect(() => {
    if (isSuccess) handleSuccess();
  }, [isSuccess]);
}
