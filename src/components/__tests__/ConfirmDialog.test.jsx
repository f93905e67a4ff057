import { act, screen } from '@testing-library/react-native';
import { Keyboard, Platform } from 'react-native';

import { pressButton } from '../../../jest/interactions';
import { renderScreen } from '../../../jest/renderScreen';
import { confirmAction } from '../ConfirmDialog';

function openDialog(title) {
  return act(() => void confirmAction({ title, confirmLabel: 'Yes' }));
}

beforeEach(() => renderScreen(() => null));

test('opening a dialog dismisses the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await openDialog('Discard changes?');

  expect(dismissKeyboard).toHaveBeenCalled();
});

describe('a dialog that follows another one', () => {
  beforeEach(async () => {
    await openDialog('Check in early?');
    await pressButton('Yes');
    await openDialog('The unit isn’t clean yet');
  });

  test('waits for the first one to fade out on iOS only', () => {
    const isShown = screen.queryByText('The unit isn’t clean yet') !== null;

    expect(isShown).toBe(Platform.OS !== 'ios');
  });

  test('opens', async () => {
    expect(await screen.findByText('The unit isn’t clean yet')).toBeOnTheScreen();
  });
});
