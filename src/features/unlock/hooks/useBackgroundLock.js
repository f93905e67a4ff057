import { useEffect, useState } from 'react';
import { AppState, Keyboard } from 'react-native';

import { setIsRelocked } from '../../../stores/sessionStore';

const LOCK_TIMEOUT_MS = 5 * 60_000;

/**
 * While `isEnabled`, relocks an app that returns after LOCK_TIMEOUT_MS in the background. Times are
 * compared on return, because timers stop in the background.
 */
export function useBackgroundLock(isEnabled) {
  const [isInBackground, setIsInBackground] = useState(false);

  useEffect(() => {
    if (!isEnabled) return undefined;
    let backgroundStartTime = null;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') {
        backgroundStartTime ??= Date.now();
      } else if (state === 'active' && backgroundStartTime !== null) {
        relockAfterTimeout(Date.now() - backgroundStartTime);
        backgroundStartTime = null;
      }
      setIsInBackground(backgroundStartTime !== null);
    });
    return () => {
      subscription.remove();
      setIsInBackground(false);
    };
  }, [isEnabled]);

  return { isInBackground };
}

function relockAfterTimeout(elapsedMs) {
  // `elapsedMs` is negative if the phone's clock was set back.
  if (elapsedMs >= 0 && elapsedMs < LOCK_TIMEOUT_MS) return;
  Keyboard.dismiss();
  setIsRelocked(true);
}
