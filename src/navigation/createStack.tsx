import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

/** A stack of `screens` by route name, starting at the first. Screens draw their own headers. */
export function createStack(screens: object): ComponentType {
  const Stack = createNativeStackNavigator();
  return function ScreenStack(): ReactElement {
    return (
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    );
  };
}
