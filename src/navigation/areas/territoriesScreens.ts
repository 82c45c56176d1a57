import type { ScreenComponents } from '../screenComponents';

export type TerritoriesParamList = { Territories: { groupId?: string } | undefined };

export const territoriesScreens: ScreenComponents<TerritoriesParamList> = {};
