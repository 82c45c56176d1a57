import type { Sport } from '@tornante/core/users/user';

import type { IconName } from '../common/Icon';

export const SPORT_ICONS: Record<Sport, IconName> = {
  ride: 'bicycle',
  run: 'walk',
  walk: 'footsteps',
};
