import {
  getGauntletStatus,
  type GauntletStatus,
  type GauntletWindow,
} from '@tornante/core/races/gauntlet';
import { useEffect, useState } from 'react';

const CHECK_INTERVAL_MS = 1000;

/** The status by the device's clock. It causes a render only when the status changes. */
export function useGauntletStatus({ startsAt, endsAt }: GauntletWindow): GauntletStatus {
  const [status, setStatus] = useState(() => getGauntletStatus({ startsAt, endsAt }, new Date()));
  useEffect(() => {
    const timer = setInterval(
      () => setStatus(getGauntletStatus({ startsAt, endsAt }, new Date())),
      CHECK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [startsAt, endsAt]);
  return status;
}
