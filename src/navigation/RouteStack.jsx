import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

const Stack = createNativeStackNavigator();

/** A stack that starts at the first of `routes`. Sheets open above all of its screens. */
export function RouteStack({ routes }) {
  return (
    <BottomSheetModalProvider>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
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
    </BottomSheetModalProvider>
  );
}
