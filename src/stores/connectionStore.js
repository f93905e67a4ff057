import { create } from 'zustand';

/** `hasNetwork` comes from the operating system, `isServerReachable` from the last request. */
export const useConnectionStore = create(() => ({ hasNetwork: true, isServerReachable: true }));

export function useIsOffline() {
  return useConnectionStore((state) => !state.hasNetwork || !state.isServerReachable);
}
