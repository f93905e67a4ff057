import { Camera } from 'expo-camera';
import { Directory, File, Paths } from 'expo-file-system';

import { Viewfinder } from './Viewfinder';

/** Call this at launch, for a document photo that outlived the last run. */
export function deleteLeftoverPhotos() {
  const directory = new Directory(Paths.cache, 'Camera');
  if (directory.exists) directory.delete();
}

export const camera = {
  Viewfinder,

  async hasPermission() {
    return (await Camera.getCameraPermissionsAsync()).granted;
  },

  /** Resolves to whether the permission is granted. */
  async requestPermission() {
    return (await Camera.requestCameraPermissionsAsync()).granted;
  },

  deletePhoto(photo) {
    const file = new File(photo.uri);
    if (file.exists) file.delete();
  },
};
