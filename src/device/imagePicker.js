import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

// It keeps the photo of a 50-megapixel camera within the server's limit of 10 MB.
const PHOTO_QUALITY = 0.7;

/** Resolves to parts for a FormData, or to none if the user cancels. */
async function pickFiles(options) {
  const { assets, canceled } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    // Converts an iPhone's HEIC photo to JPEG.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    ...options,
  });
  if (canceled) return [];
  return assets.map(({ uri }) => ({ uri, name: 'image', type: 'application/octet-stream' }));
}

export const imagePicker = {
  /** Resolves to one file, or to null. */
  async pickImage() {
    const [file = null] = await pickFiles();
    return file;
  },

  pickImages(maxCount) {
    return pickFiles({
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
      quality: PHOTO_QUALITY,
    });
  },
};
