import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { SheetProvider } from '../components';

const Stack = createNativeStackNavigator();

// On iOS, a native screen overrides the style of the root StatusBar.
const SCREEN_OPTIONS = { headerShown: false, statusBarStyle: 'light' };

/** A stack that starts at the first of `routes`. Sheets open above all of its screens. */
export function RouteStack({ routes, screenLayout }) {
  return (
    <SheetProvider>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={screenLayout}>
        {routes.map(({ name, component, options, initialParams }) => (
          <Stack.Screen
            key={name}
            // When `routes` become those of another stack, the screens that both have close too.
            navigationKey={routes[0].name}
            name={name}
            component={component}
            options={options}
            initialParams={initialParams}
          />
        ))}
      </Stack.Navigator>
    </SheetProvider>
  );
}
