import { useDeferredValue } from 'react';

/**
 * True in the first render of the calling component, which a second one follows in the background.
 * What is out of view can wait for that, so that the rest appears sooner.
 */
export function useIsFirstPaint() {
  return useDeferredValue(false, true);
}
