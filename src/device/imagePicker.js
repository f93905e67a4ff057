import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

export const imagePicker = {
  /** Resolves to a part for a FormData, or to null if the user cancels. */
  async pickImage() {
    const { assets, canceled } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      // Converts an iPhone's HEIC photo to JPEG.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    return canceled
      ? null
      : { uri: assets[0].uri, name: 'image', type: 'application/octet-stream' };
  },
};
