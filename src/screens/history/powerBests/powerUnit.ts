import { formatNumber } from '@tornante/core/units/numberFormat';
import { createQuantity, formatPower, type Quantity } from '@tornante/core/units/unitFormatters';

import { i18n } from '../../../i18n';

export const POWER_UNITS = ['watts', 'wattsPerKg'] as const;
export type PowerUnit = (typeof POWER_UNITS)[number];

export function formatPowerIn(
  unit: PowerUnit,
  power: Record<PowerUnit, number> | undefined,
): Quantity {
  const value = power?.[unit] ?? null;
  return unit === 'watts'
    ? formatPower(value)
    : createQuantity(formatNumber(value, 2), i18n.t('history.powerBests.wattsPerKg'));
}
