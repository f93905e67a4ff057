import { Keyboard } from 'react-native';

import { confirmAction } from '../ConfirmDialog';

test('opening a dialog dismisses the keyboard', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  confirmAction({ title: 'Discard changes?', confirmLabel: 'Discard' });

  expect(dismissKeyboard).toHaveBeenCalled();
});
