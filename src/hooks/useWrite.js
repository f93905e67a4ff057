import { useMutation } from '@tanstack/react-query';
import { uuid } from 'expo';
import { useRef } from 'react';

/**
 * A mutation whose `mutationFn(body, idempotencyKey)` gets the same key when the same body is sent
 * again after a failure. A retry after a lost response therefore does not write twice.
 */
export function useWrite({ mutationFn, ...options }) {
  const lastAttempt = useRef(null);

  async function sendWithKey(body) {
    const serializedBody = JSON.stringify(body ?? null);
    if (lastAttempt.current?.serializedBody !== serializedBody) {
      lastAttempt.current = { serializedBody, key: uuid.v4() };
    }
    const result = await mutationFn(body, lastAttempt.current.key);
    lastAttempt.current = null;
    return result;
  }

  return useMutation({ ...options, mutationFn: sendWithKey });
}
