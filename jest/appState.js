import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Calls the listeners that were added since `AppState.addEventListener.mockClear()`. */
export function changeAppState(appState) {
  AppState.currentState = appState;
  return act(() =>
    AppState.addEventListener.mock.calls.forEach(([, handler]) => handler(appState)),
  );
}
