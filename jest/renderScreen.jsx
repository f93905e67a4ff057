import { render } from '@testing-library/react-native';

import { createMemoryTokenStorage, PROPERTY, SESSION } from './fixtures';
import { pressButton } from './interactions';
import { createTestPushService } from './pushService';
import { AppProviders } from '../src/AppProviders';
import { Button } from '../src/components';
import { RouteStack } from '../src/navigation/RouteStack';
import { restoreSession } from '../src/services/session';
import { CurrentPropertyContext } from '../src/stores/currentPropertyContext';

/**
 * Returns `component` as the first screen of a stack, for a signed-in member of PROPERTY.
 * `property` overrides its fields, and `routes` are the other screens that can be opened.
 */
export async function buildScreenElement(
  component,
  { params, property, routes = [], services, session = SESSION } = {},
) {
  const tokenStorage = createMemoryTokenStorage(session);
  await restoreSession(tokenStorage);
  return (
    <AppProviders services={{ tokenStorage, pushService: createTestPushService(), ...services }}>
      <CurrentPropertyContext value={{ ...PROPERTY, ...property }}>
        <RouteStack
          routes={[{ name: 'TestedScreen', component, initialParams: params }, ...routes]}
        />
      </CurrentPropertyContext>
    </AppProviders>
  );
}

export async function renderScreen(component, options) {
  return render(await buildScreenElement(component, options));
}

/** Like `renderScreen`, but above another screen, so that `component` can go back. */
export async function openScreen(component, { params, ...options } = {}) {
  function PreviousScreen({ navigation }) {
    return <Button label="Open" onPress={() => navigation.navigate('OpenedScreen', params)} />;
  }
  await renderScreen(PreviousScreen, { ...options, routes: [{ name: 'OpenedScreen', component }] });
  await pressButton('Open');
}
