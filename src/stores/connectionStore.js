import { create } from 'zustand';

/** `hasNetwork` comes from the operating system, `isServerReachable` from the last request. */
export const useConnectionStore = create(() => ({ hasNetwork: true, isServerReachable: true }));

function selectIsOffline(state) {
  return !state.hasNetwork || !state.isServerReachable;
}

export function getIsOffline() {
  return selectIsOffline(useConnectionStore.getState());
}

export function useIsOffline() {
  return useConnectionStore(selectIsOffline);
}
