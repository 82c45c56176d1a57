import type { ThresholdField } from '@tornante/core/users/user';

import { EditThresholdsScreen } from '../../screens/settings/EditThresholdsScreen';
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
};
