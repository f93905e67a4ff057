import { AppState, Platform } from 'react-native';

/** iOS can mount the app in the background of a locked phone, where the Keychain is unreadable. */
export async function waitForForegroundOnIos() {
  if (Platform.OS !== 'ios' || AppState.currentState !== 'background') return;
  await new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}
