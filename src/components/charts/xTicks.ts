import { getDistanceUnitM, toDisplayHeight, UNIT_LABELS } from '@tornante/core/units/conversion';
import { formatClock } from '@tornante/core/units/numberFormat';
import { createUnitFormatters } from '@tornante/core/units/unitFormatters';
import type { UnitSystem } from '@tornante/core/users/user';
import { secondsInHour } from 'date-fns/constants';

import { getTickStep, listMultiples, type ChartRange } from './chartGeometry';

/** More labels than this would touch on a narrow phone. */
const MAX_INTERVAL_COUNT = 4.5;
const SHORT_TIME_STEPS_SEC = [10, 30, 60, 120, 300, 600, 900, 1800, 3600];

export interface XTick {
  x: number;
  label: string;
}

function buildTicks(range: ChartRange, step: number, formatX: (x: number) => string): XTick[] {
  return listMultiples(step, range.startX, range.endX).map((x) => ({
    x,
    label: x === 0 ? '0' : formatX(x),
  }));
}

/** Ticks at round values of the unit that `formatLength` gives the range. `range` is in metres. */
export function buildDistanceTicks(range: ChartRange, units: UnitSystem): XTick[] {
  const { formatDistance, formatHeight, formatLength } = createUnitFormatters(units);
  const lengthM = range.endX - range.startX;
  const minStepM = Math.max(1, lengthM / MAX_INTERVAL_COUNT);
  if (formatLength(lengthM).unit === UNIT_LABELS[units].height) {
    const stepM = getTickStep(toDisplayHeight(minStepM, units)) / toDisplayHeight(1, units);
    return buildTicks(range, stepM, (x) => formatHeight(x).text);
  }
  const unitM = getDistanceUnitM(units);
  const step = getTickStep(Math.max(0.1, minStepM / unitM));
  return buildTicks(range, step * unitM, (x) => formatDistance(x, step < 1 ? 1 : 0).text);
}

/** Ticks at round clock times. `range` is in seconds. */
export function buildTimeTicks(range: ChartRange): XTick[] {
  const minStepSec = (range.endX - range.startX) / MAX_INTERVAL_COUNT;
  const stepSec =
    SHORT_TIME_STEPS_SEC.find((candidateSec) => candidateSec >= minStepSec) ??
    getTickStep(minStepSec / secondsInHour) * secondsInHour;
  return buildTicks(range, stepSec, formatClock);
}
