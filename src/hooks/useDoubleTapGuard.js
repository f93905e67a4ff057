import { useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

const DOUBLE_TAP_TIMEOUT_MS = 600;

/**
 * For a write whose result puts another button under the finger. `isPaused` is true from a call of
 * `pauseTaps` until the second tap of a double tap can no longer follow.
 */
export function useDoubleTapGuard() {
  const [isPaused, setIsPaused] = useState(false);
  const scheduleResume = useDebouncedCallback(() => setIsPaused(false), DOUBLE_TAP_TIMEOUT_MS);

  function pauseTaps() {
    setIsPaused(true);
    scheduleResume();
  }

  return { isPaused, pauseTaps };
}
