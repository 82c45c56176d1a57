import { computeRises } from '@tornante/core/numeric/rises';
import { interpolateSeries } from '@tornante/core/numeric/sortedSearch';
import { roundToDecimals, sumValues } from '@tornante/core/numeric/statistics';
import type { RoutePlan } from '@tornante/core/routes/route';
import simplify from 'simplify-js';

import { ELEVATION_INTERVAL_M } from '../engine/valhallaQueries';
import type { MeasuredLeg } from './measuredLeg';

/** A 7-sample window: SRTM's noise beside a road adds about a fifth to the raw gain. */
const SMOOTHING_RADIUS = 3;
const HYSTERESIS_M = 5;
const PROFILE_TOLERANCE_M = 0.5;

/** A centered moving average. The window narrows at both ends, which keeps their values. */
function smoothAltitudes(altM: number[]): number[] {
  return altM.map((_, index) => {
    const radius = Math.min(SMOOTHING_RADIUS, index, altM.length - 1 - index);
    let sumM = 0;
    for (let offset = -radius; offset <= radius; offset++) sumM += altM[index + offset];
    return sumM / (2 * radius + 1);
  });
}

/** Joins the legs' samples into one evenly spaced series. */
function resampleAltitudes(
  legs: MeasuredLeg[],
  intervalM: number,
  intervalCount: number,
): number[] {
  const sampleDistancesM = legs.flatMap(({ elevation, startM, endM }) =>
    elevation.map((_, index) => startM + ((endM - startM) * index) / (elevation.length - 1)),
  );
  const samplesM = legs.flatMap(({ elevation }) => elevation);
  return Array.from({ length: intervalCount + 1 }, (_, index) =>
    interpolateSeries(sampleDistancesM, samplesM, index * intervalM),
  );
}

export function summarizeElevation(
  legs: MeasuredLeg[],
  distanceM: number,
): Pick<RoutePlan, 'elevGainM' | 'elevLossM' | 'elevationProfile'> {
  const intervalCount = Math.ceil(distanceM / ELEVATION_INTERVAL_M);
  const intervalM = distanceM / intervalCount;
  const altM = smoothAltitudes(resampleAltitudes(legs, intervalM, intervalCount));
  const points = simplify(
    altM.map((y, index) => ({ x: index * intervalM, y })),
    PROFILE_TOLERANCE_M,
    true,
  );
  const elevGainM = Math.round(sumValues(computeRises(altM, HYSTERESIS_M)));
  const netRiseM = Math.round(altM[intervalCount] - altM[0]);
  return {
    elevGainM,
    elevLossM: Math.max(0, elevGainM - netRiseM),
    elevationProfile: {
      distanceM: points.map(({ x }) => Math.round(x)),
      altM: points.map(({ y }) => roundToDecimals(y, 1)),
    },
  };
}
