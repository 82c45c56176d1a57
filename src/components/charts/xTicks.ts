import { getDistanceUnitM } from '@tornante/core/units/conversion';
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

/** Ticks at round kilometres or miles. `range` is in metres. */
export function buildDistanceTicks(range: ChartRange, units: UnitSystem): XTick[] {
  const unitM = getDistanceUnitM(units);
  const minStep = (range.endX - range.startX) / unitM / MAX_INTERVAL_COUNT;
  const step = getTickStep(Math.max(0.1, minStep));
  const { formatDistance } = createUnitFormatters(units);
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
