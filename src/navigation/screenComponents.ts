import type { ParamListBase, RouteProp } from '@react-navigation/native';
import type { ComponentType } from 'react';

/** The component of each route in `ParamList`. In a tab's stack, the first one is the root. */
export type ScreenComponents<ParamList extends ParamListBase> = {
  [Name in keyof ParamList]: ComponentType<{ route: RouteProp<ParamList, Name> }>;
};
