import { File } from 'expo-file-system';

export const filePicker = {
  /** Resolves to a part for a FormData, with `name` and `size`, or to null if the user cancels. */
  async pickFile() {
    const { result: file, canceled } = await File.pickFileAsync({ multipleFiles: false });
    if (canceled) return null;
    return { uri: file.uri, name: file.name, size: file.size, type: 'application/octet-stream' };
  },
};
