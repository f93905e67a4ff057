/** A browser has no share sheet: text is kept in localStorage, and a file is downloaded. */
export const sharing = {
  shareText: async (message) => localStorage.setItem('dev.sharedText', message),

  async shareFile({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
