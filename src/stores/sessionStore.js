import { create } from 'zustand';

/** `user` is null while signed out. The tokens stay in `services/session.js`. */
export const useSessionStore = create(() => ({ user: null }));

export function useCurrentUser() {
  return useSessionStore((state) => state.user);
}
