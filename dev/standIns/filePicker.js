/** Uses the browser's file chooser. A browser's File can be appended to a FormData as it is. */
export const filePicker = {
  pickFile() {
    const input = document.createElement('input');
    input.type = 'file';
    return new Promise((resolve) => {
      input.addEventListener('change', () => resolve(input.files[0]));
      input.addEventListener('cancel', () => resolve(null));
      input.click();
    });
  },

  // The browser makes no copy.
  releaseFile() {},
};
