import { useSharedValue } from 'react-native-reanimated';

/** A gesture calls `suppressPress` when it ends, so that its release does not also press a cell. */
export function usePressSuppression() {
  const isPressSuppressed = useSharedValue(false);
  const suppressPress = () => {
    'worklet';
    isPressSuppressed.set(true);
    requestAnimationFrame(() => isPressSuppressed.set(false));
  };
  return { isPressSuppressed, suppressPress };
}
