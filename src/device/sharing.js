import { Share } from 'react-native';

/** The system's share sheet. */
export const sharing = {
  async shareText(message) {
    await Share.share({ message });
  },
};
