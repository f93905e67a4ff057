import { addEventListener, clearInitialURL } from 'expo-linking';
import { useEffect } from 'react';

/**
 * The newest link is kept for as long as the process lives. Unless it is cleared, it opens again
 * with each new navigator: after a sign-in, a recovery, or a launch that reuses the process.
 */
export function useClearOpenedLinks() {
  useEffect(() => {
    clearInitialURL();
    const subscription = addEventListener('url', clearInitialURL);
    return () => subscription.remove();
  }, []);
}
