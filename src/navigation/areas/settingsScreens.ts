import type { ThresholdField } from '@tornante/core/users/user';

import type { ScreenComponents } from '../screenComponents';

export type SettingsParamList = {
  Settings: undefined;
  EditThresholds: { field?: ThresholdField } | undefined;
  EditZones: undefined;
};

export const settingsScreens: ScreenComponents<SettingsParamList> = {};
