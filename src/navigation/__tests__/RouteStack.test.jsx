import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../../jest/renderScreen';

test('a native screen asks for a light status bar', async () => {
  await renderScreen(function EmptyScreen() {
    return null;
  });

  const [nativeScreen] = screen.container.queryAll(({ type }) => type === 'RNSScreen');
  expect(nativeScreen).toHaveProp('statusBarStyle', 'light');
});
