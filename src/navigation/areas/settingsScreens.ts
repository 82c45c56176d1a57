import type { ThresholdField } from '@tornante/core/users/user';

import { EditThresholdsScreen } from '../../screens/settings/EditThresholdsScreen';
import { EditZonesScreen } from '../../screens/settings/EditZonesScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import type { ScreenComponents } from '../screenComponents';

export type SettingsParamList = {
  Settings: undefined;
  EditThresholds: { field?: ThresholdField } | undefined;
  EditZones: undefined;
};

export const settingsScreens: ScreenComponents<SettingsParamList> = {
  Settings: SettingsScreen,
  EditThresholds: EditThresholdsScreen,
  EditZones: EditZonesScreen,
};
