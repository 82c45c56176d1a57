import { createNoise2D } from 'simplex-noise';

import { computePointDistanceM, type Point } from './projection';
import { createSeededRandom } from './seededRandom';
import { ESCARPMENT } from './terrain';

const NODE_SPACING_M = 35;

export interface CurveStyle {
  /** Sideways displacement of the midpoint; positive is left of the direction of travel. */
  offsetM: number;
  meanderAmplitudeM: number;
  meanderWavelengthM: number;
}

const sampleNoise = createNoise2D(createSeededRandom(11));

/** A meandering arc. Its first and last points are `from` and `to`. */
export function buildCurve(from: Point, to: Point, style: CurveStyle): Point[] {
  const lengthM = computePointDistanceM(from, to);
  const stepCount = Math.ceil(lengthM / NODE_SPACING_M);
  const direction = { x: (to.x - from.x) / lengthM, y: (to.y - from.y) / lengthM };
  const noiseRow = from.x + to.y + style.offsetM;
  const innerPoints = Array.from({ length: stepCount - 1 }, (_, index) => {
    const alongM = (lengthM * (index + 1)) / stepCount;
    const envelope = Math.sin((Math.PI * alongM) / lengthM);
    const meanderEnvelope = Math.tanh(3 * envelope);
    const phase = alongM / style.meanderWavelengthM;
    const meander = sampleNoise(phase, noiseRow) + 0.22 * sampleNoise(3.3 * phase, noiseRow);
    const leftM = envelope * style.offsetM + meanderEnvelope * style.meanderAmplitudeM * meander;
    const forwardM =
      alongM + 0.6 * meanderEnvelope * style.meanderAmplitudeM * sampleNoise(phase, -noiseRow);
    return {
      x: from.x + direction.x * forwardM - direction.y * leftM,
      y: from.y + direction.y * forwardM + direction.x * leftM,
    };
  });
  return [from, ...innerPoints, to];
}

/** A closed, irregular ring whose first and last point is `start`. */
export function buildRing(start: Point, center: Point): Point[] {
  const radiusM = computePointDistanceM(start, center);
  const startAngleRad = Math.atan2(start.y - center.y, start.x - center.x);
  const stepCount = Math.ceil((2 * Math.PI * radiusM) / NODE_SPACING_M);
  const innerPoints = Array.from({ length: stepCount - 1 }, (_, index) => {
    const sweepRad = (2 * Math.PI * (index + 1)) / stepCount;
    const x = Math.cos(startAngleRad + sweepRad);
    const y = Math.sin(startAngleRad + sweepRad);
    const scale = 1 + 0.22 * Math.sin(sweepRad / 2) * sampleNoise(x + center.x, y);
    return { x: center.x + scale * radiusM * x, y: center.y + scale * radiusM * y };
  });
  return [start, ...innerPoints, start];
}

const HAIRPIN_LEGS = [
  { lengthM: 520, gradePct: 5.5 },
  { lengthM: 860, gradePct: 6.5 },
  { lengthM: 700, gradePct: 7 },
  { lengthM: 560, gradePct: 7.5 },
  { lengthM: 640, gradePct: 6 },
  { lengthM: 480, gradePct: 8.5 },
  { lengthM: 420, gradePct: 11 },
  { lengthM: 380, gradePct: 11.5 },
  { lengthM: 520, gradePct: 7.5 },
  { lengthM: 460, gradePct: 6.5 },
  { lengthM: 400, gradePct: 8 },
  { lengthM: 480, gradePct: 8.5 },
];
const HAIRPIN_RADIUS_M = 14;
const HAIRPIN_STEP_COUNT = 6;
const HAIRPIN_LEG_STEP_M = 20;

/** Legs that traverse the escarpment at the heading that gives their grade, joined by hairpins. */
export function buildHairpinRoad(start: Point): Point[] {
  const points = [start];
  const appendStep = (headingRad: number, stepM: number) => {
    const { x, y } = points[points.length - 1];
    points.push({ x: x + stepM * Math.cos(headingRad), y: y + stepM * Math.sin(headingRad) });
  };
  const legHeadingsRad = HAIRPIN_LEGS.map(({ gradePct }, legIndex) => {
    const angleRad = Math.asin(gradePct / 100 / ESCARPMENT.slope);
    return legIndex % 2 === 0 ? angleRad : Math.PI - angleRad;
  });

  legHeadingsRad.forEach((headingRad, legIndex) => {
    for (let alongM = 0; alongM < HAIRPIN_LEGS[legIndex].lengthM; alongM += HAIRPIN_LEG_STEP_M) {
      appendStep(headingRad + 0.1 * sampleNoise(alongM / 260, legIndex), HAIRPIN_LEG_STEP_M);
    }
    if (legIndex === legHeadingsRad.length - 1) return;
    const turnRad = (legHeadingsRad[legIndex + 1] - headingRad) / HAIRPIN_STEP_COUNT;
    for (let step = 0; step < HAIRPIN_STEP_COUNT; step++) {
      appendStep(headingRad + (step + 0.5) * turnRad, Math.abs(turnRad) * HAIRPIN_RADIUS_M);
    }
  });
  return points;
}
