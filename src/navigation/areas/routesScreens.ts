import { RouteDetailScreen } from '../../screens/routes/detail/RouteDetailScreen';
import { RoutesScreen } from '../../screens/routes/list/RoutesScreen';
import { RoutePlannerScreen } from '../../screens/routes/planner/RoutePlannerScreen';
import type { ScreenComponents } from '../screenComponents';

export type RoutesTabParamList = { Routes: undefined };

export type RoutesParamList = {
  RouteDetail: { routeId: string };
  RoutePlanner: { routeId?: string } | undefined;
};

export const routesTabScreens: ScreenComponents<RoutesTabParamList> = { Routes: RoutesScreen };

export const routesScreens: ScreenComponents<RoutesParamList> = {
  RouteDetail: RouteDetailScreen,
  RoutePlanner: RoutePlannerScreen,
};
