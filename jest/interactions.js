import { focusManager } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';

export async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** Presses the last match, which is the one in a sheet or a dialog if that is open. */
export async function pressControl(role, name) {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  await userEvent.press(controls.at(-1));
}

/** Refetches the displayed queries, as a return to the foreground after a minute does. */
export async function refetchQueries() {
  await act(async () => {
    jest.setSystemTime(Date.now() + 60_000);
    focusManager.setFocused(false);
    focusManager.setFocused(true);
    await jest.advanceTimersByTimeAsync(100);
  });
}
