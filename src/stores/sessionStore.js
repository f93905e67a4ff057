import { create } from 'zustand';

/**
 * `user` is null while signed out or locked. The tokens stay in `services/session.js`.
 * `unlockSettings` is `{ email, isEnabled }`, or null until biometric unlock has been offered.
 */
export const useSessionStore = create(() => ({ user: null, unlockSettings: null }));

export function useCurrentUser() {
  return useSessionStore((state) => state.user);
}

export function useUnlockSettings() {
  return useSessionStore((state) => state.unlockSettings);
}
