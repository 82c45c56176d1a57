import { UNIT_LABELS } from '@tornante/core/units/conversion';
import {
  formatClock,
  formatDuration,
  formatEffortDuration,
  formatNumber,
  formatSignedNumber,
} from '@tornante/core/units/numberFormat';
import {
  createUnitFormatters,
  formatGrade,
  formatHeartRate,
  formatPower,
  type UnitFormatters,
} from '@tornante/core/units/unitFormatters';
import type { UnitSystem } from '@tornante/core/users/user';
import { useMemo } from 'react';

import {
  formatDate,
  formatDateTime,
  formatDay,
  formatRelativeTime,
  formatTime,
} from '../i18n/dateFormat';
import { useUser } from '../stores/sessionStore';

const COMMON_FORMATTERS = {
  formatClock,
  formatDate,
  formatDateTime,
  formatDay,
  formatDuration,
  formatEffortDuration,
  formatGrade,
  formatHeartRate,
  formatNumber,
  formatPower,
  formatRelativeTime,
  formatSignedNumber,
  formatTime,
};

export type Formatters = UnitFormatters &
  typeof COMMON_FORMATTERS & { units: UnitSystem; unitLabels: (typeof UNIT_LABELS)[UnitSystem] };

/** Every formatter, in the signed-in user's units. Stable until the units change. */
export function useFormatters(): Formatters {
  const { units } = useUser();
  return useMemo(
    () => ({
      ...COMMON_FORMATTERS,
      ...createUnitFormatters(units),
      units,
      unitLabels: UNIT_LABELS[units],
    }),
    [units],
  );
}
