import type { ScreenComponents } from '../screenComponents';

export type RoutesTabParamList = { Routes: undefined };

export type RoutesParamList = {
  RouteDetail: { routeId: string };
  RoutePlanner: { routeId?: string } | undefined;
};

export const routesTabScreens: ScreenComponents<RoutesTabParamList> = {};

export const routesScreens: ScreenComponents<RoutesParamList> = {};
