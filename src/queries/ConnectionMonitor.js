import { addEventListener, configure } from '@react-native-community/netinfo';
import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useConnectionStore, useIsOffline } from '../stores/connectionStore';

const RECONNECT_INTERVAL_MS = 5000;

// NetInfo would otherwise poll a third-party host to test the connection.
configure({ reachabilityShouldRun: () => false });

/** Tracks the connection, and refetches when it returns or the app comes to the foreground. */
export function ConnectionMonitor() {
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
    });
    return () => subscription.remove();
  }, []);

  useEffect(
    () =>
      addEventListener(({ isConnected }) => {
        const hasNetwork = isConnected !== false;
        if (hasNetwork && !useConnectionStore.getState().hasNetwork)
          queryClient.invalidateQueries();
        useConnectionStore.setState({ hasNetwork });
      }),
    [queryClient],
  );

  useEffect(() => {
    if (!isOffline) return undefined;
    const interval = setInterval(
      () => queryClient.invalidateQueries(undefined, { cancelRefetch: false }),
      RECONNECT_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [isOffline, queryClient]);

  return null;
}
