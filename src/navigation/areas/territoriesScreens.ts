import { TerritoriesScreen } from '../../screens/territories/TerritoriesScreen';
import type { ScreenComponents } from '../screenComponents';

export type TerritoriesParamList = { Territories: { groupId?: string } | undefined };

export const territoriesScreens: ScreenComponents<TerritoriesParamList> = {
  Territories: TerritoriesScreen,
};
