import { create } from 'zustand';

/**
 * `user` is null while signed out or locked at launch. The tokens stay in `services/session.js`.
 * `unlockSettings` is `{ email, isEnabled }`, or null until biometric unlock has been offered.
 * `isRelocked` is true while the lock screen covers the open screens of `user`.
 */
export const useSessionStore = create(() => ({
  user: null,
  unlockSettings: null,
  isRelocked: false,
}));

export function useCurrentUser() {
  return useSessionStore((state) => state.user);
}

export function useUnlockSettings() {
  return useSessionStore((state) => state.unlockSettings);
}

export function useIsRelocked() {
  return useSessionStore((state) => state.isRelocked);
}

export function setIsRelocked(isRelocked) {
  useSessionStore.setState({ isRelocked });
}
