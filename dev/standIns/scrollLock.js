/**
 * On a phone, `scrollEnabled={false}` also applies to a touch that has already begun, such as the
 * long press that starts a drag. A browser reads `touch-action` only at the start of a touch.
 */
export function applyScrollLocksDuringTouches() {
  document.addEventListener(
    'touchmove',
    (event) => {
      if (event.cancelable && isInLockedScrollView(event.target)) event.preventDefault();
    },
    { passive: false },
  );
}

function isInLockedScrollView(element) {
  if (!element) return false;
  const { overflowY, touchAction } = getComputedStyle(element);
  if (overflowY === 'auto') return false;
  // react-native-web gives a disabled ScrollView both of these.
  if (overflowY === 'hidden' && touchAction === 'none') return true;
  return isInLockedScrollView(element.parentElement);
}
