const SESSION_KEY = 'dev.session';

/** Keeps the session in localStorage, because a browser has no secure store. */
export const tokenStorage = {
  loadSession: async () => JSON.parse(localStorage.getItem(SESSION_KEY)),
  saveSession: async (session) => localStorage.setItem(SESSION_KEY, JSON.stringify(session)),
  deleteSession: async () => localStorage.removeItem(SESSION_KEY),
};
