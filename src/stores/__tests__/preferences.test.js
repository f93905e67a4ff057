import { Appearance } from 'react-native';

import { changeAppearance } from '../preferences';

test.each([
  ['dark', 'dark'],
  ['system', 'auto'],
])('the appearance %p is passed to the operating system as %p', (appearance, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  changeAppearance(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
