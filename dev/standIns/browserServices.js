import { TextInput } from 'react-native';

import { biometrics } from './biometrics';
import { camera } from './camera';
import { filePicker } from './filePicker';
import { pushService } from './pushService';
import { applyScrollLocksDuringTouches } from './scrollLock';
import { sharing } from './sharing';
import { tokenStorage } from './tokenStorage';

// BottomSheetTextInput calls this function, which react-native-web has under its former name.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;
applyScrollLocksDuringTouches();

/** The browser preview's stand-ins for `src/device/deviceServices.js`. */
export const browserServices = {
  biometrics,
  camera,
  filePicker,
  imagePicker: {
    pickImage: filePicker.pickFile,
    pickImages: async () => [await filePicker.pickFile()].filter(Boolean),
  },
  pushService,
  sharing,
  tokenStorage,
};
