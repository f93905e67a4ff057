import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../../jest/renderScreen';
import { ThemeContext } from '../../theme';
import { viewfinderTheme } from '../../theme/viewfinderTheme';
import { Text } from '../Text';

test('aria-live makes the native text a live region', async () => {
  await renderScreen(function ErrorScreen() {
    return <Text aria-live="polite">Enter a name</Text>;
  });

  expect(screen.getByText('Enter a name')).toHaveProp('accessibilityLiveRegion', 'polite');
});

test('text takes its colour from the nearest theme', async () => {
  await renderScreen(function CameraScreen() {
    return (
      <ThemeContext value={viewfinderTheme}>
        <Text>Fit the document in the frame</Text>
      </ThemeContext>
    );
  });

  expect(screen.getByText('Fit the document in the frame')).toHaveStyle({
    color: viewfinderTheme.colors.text,
  });
});
