import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Settings of this phone. App loads them with `persist.rehydrate()` before the first screen. */
export const usePreferencesStore = create(
  persist(
    () => ({
      appearance: 'system',
      language: 'system',
      selectedPropertyId: null,
      signOutReason: null,
      staysConnected: false,
      hasRequestedNotifications: false,
    }),
    {
      name: 'preferences',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);

export function selectProperty(selectedPropertyId) {
  usePreferencesStore.setState({ selectedPropertyId });
}
