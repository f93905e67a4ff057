import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

// On Android, the share sheet can close before the receiving app has read the file.
const DELETION_DELAY_MS = 60_000;

let deletionTimeout;

function getSharedDirectory() {
  return new Directory(Paths.cache, 'shared-files');
}

/** Shared files hold guest data. Call this at launch, for a file that outlived the last run. */
export function deleteSharedFiles() {
  clearTimeout(deletionTimeout);
  const directory = getSharedDirectory();
  if (directory.exists) directory.delete();
}

/** The system's share sheet. */
export const sharing = {
  async shareText(message) {
    await Share.share({ message });
  },

  /** Shares `content`, a string or bytes, as a temporary file. */
  async shareFile({ name, mimeType, content }) {
    deleteSharedFiles();
    const file = new File(getSharedDirectory(), name);
    try {
      file.create({ intermediates: true });
      await file.write(content);
      await shareAsync(file.uri, { mimeType });
    } finally {
      deletionTimeout = setTimeout(deleteSharedFiles, DELETION_DELAY_MS);
    }
  },
};
