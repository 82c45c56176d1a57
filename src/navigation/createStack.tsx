import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26 a swipe anywhere goes back, which competes with charts, maps and scrubbers.
  fullScreenGestureEnabled: false,
};

/** A stack of `screens` by route name, starting at the first. Screens draw their own headers. */
export function createStack(screens: object): ComponentType {
  const Stack = createNativeStackNavigator();
  return function ScreenStack(): ReactElement {
    return (
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    );
  };
}
