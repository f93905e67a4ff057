import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../../jest/renderScreen';
import { Text } from '../Text';

test('aria-live makes the native text a live region', async () => {
  await renderScreen(function ErrorScreen() {
    return <Text aria-live="polite">Enter a name</Text>;
  });

  expect(screen.getByText('Enter a name')).toHaveProp('accessibilityLiveRegion', 'polite');
});
