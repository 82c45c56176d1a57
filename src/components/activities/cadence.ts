import { formatNumber } from '@tornante/core/units/numberFormat';
import { createQuantity, type Quantity } from '@tornante/core/units/unitFormatters';

const STEPS_PER_STRIDE = 2;

/** Devices record the strides of one foot, and runners count the steps of both. */
export function toDisplayCadence(cadence: number, isOnFoot: boolean): number {
  return isOnFoot ? cadence * STEPS_PER_STRIDE : cadence;
}

export function formatCadence(cadence: number | null, isOnFoot: boolean): Quantity {
  const value = formatNumber(cadence && toDisplayCadence(cadence, isOnFoot));
  return createQuantity(value, isOnFoot ? 'spm' : 'rpm');
}
