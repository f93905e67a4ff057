import * as Haptics from 'expo-haptics';

export function playSelectionHaptic() {
  Haptics.selectionAsync();
}

export function playImpactHaptic() {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
}

export function playSuccessHaptic() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}

export function playErrorHaptic() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
}
