import { useNavigation } from '@react-navigation/native';

/**
 * Returns the `enabled` option for a tab's query. A tab stays mounted while hidden, where repeating
 * a request that always fails would keep the whole app offline. `useRefetchOnFocus` resumes it.
 */
export function useRetryWhileFocused() {
  const navigation = useNavigation();
  return (query) => !query.state.error?.isUnreachable || navigation.isFocused();
}
