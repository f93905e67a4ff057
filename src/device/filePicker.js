import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { i18n } from '../i18n';

/** An Android document's URI ends in an id such as "primary:stays.csv" or "msf:1234". */
function getDisplayName(file) {
  const name = file.name.split(/[:/]/).at(-1);
  return name.includes('.') ? name : i18n.t('filePicker.unnamedFile');
}

export const filePicker = {
  /** Resolves to a part for a FormData, with `name` and `size`, or to null if the user cancels. */
  async pickFile() {
    const { result: file, canceled } = await File.pickFileAsync({ multipleFiles: false });
    if (canceled) return null;
    const name = getDisplayName(file);
    return { uri: file.uri, name, size: file.size, type: 'application/octet-stream' };
  },

  /** Deletes the temporary copy that iOS makes of a picked file. Android's URI is the original. */
  releaseFile({ uri }) {
    if (Platform.OS !== 'ios') return;
    const copy = new File(uri);
    if (copy.exists) copy.delete();
  },
};
