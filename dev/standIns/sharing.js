/** A browser has no share sheet, so shared text is kept in localStorage for inspection. */
export const sharing = {
  shareText: async (message) => localStorage.setItem('dev.sharedText', message),
};
