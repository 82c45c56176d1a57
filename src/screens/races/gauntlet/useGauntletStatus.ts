import {
  getGauntletStatus,
  type GauntletStatus,
  type GauntletWindow,
} from '@tornante/core/races/gauntlet';
import { useCallback } from 'react';

import { useClockValue } from '../../../hooks/useNow';

const CHECK_INTERVAL_MS = 1000;

/** The status by the device's clock. It causes a render only when the status changes. */
export function useGauntletStatus({ startsAt, endsAt }: GauntletWindow): GauntletStatus {
  const readStatus = useCallback(
    () => getGauntletStatus({ startsAt, endsAt }, new Date()),
    [startsAt, endsAt],
  );
  return useClockValue(readStatus, CHECK_INTERVAL_MS);
}
