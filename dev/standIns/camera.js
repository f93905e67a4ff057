import { TestViewfinder } from './TestViewfinder';

async function hasPermission() {
  return localStorage.getItem('dev.camera') !== 'denied';
}

/** The permission is denied while localStorage holds "denied" under `dev.camera`. */
export const camera = {
  Viewfinder: TestViewfinder,
  hasPermission,
  requestPermission: hasPermission,
  // A photo is a Blob in memory, so there is no file to delete.
  deletePhoto() {},
};
