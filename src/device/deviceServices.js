import { biometrics } from './biometrics';
import { camera } from './camera';
import { filePicker } from './filePicker';
import { imagePicker } from './imagePicker';
import { pushService } from './pushService';
import { sharing } from './sharing';
import { tokenStorage } from './tokenStorage';

/** The phone's implementations of the services that App takes. */
export const deviceServices = {
  biometrics,
  camera,
  filePicker,
  imagePicker,
  pushService,
  sharing,
  tokenStorage,
};
