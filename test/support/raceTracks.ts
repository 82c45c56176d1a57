import { displaceCoordinate, type PlanePoint } from '@tornante/core/geometry/localPlane';
import { extractTrack, type TrackPoint } from '@tornante/core/geometry/track';
import type { Recording, Stream } from '@tornante/core/imports/recording';
import { interpolateSeries } from '@tornante/core/numeric/sortedSearch';
import { computePlaneDistanceM } from '@tornante/core/segments/planeLine';
import { buildSegment, type Segment } from '@tornante/core/segments/segment';

import { createSeededRandom, type RandomSource } from '../../dev/region/seededRandom';

const ORIGIN = { lat: 46.5, lng: 10.4 };
const NOISE_CORRELATION_SEC = 20;

/** A road as [eastM, northM] vertices. */
export type Road = [number, number][];

function measureRoad(road: Road): number[] {
  const points = road.map(([eastM, northM]): PlanePoint => ({ eastM, northM }));
  let totalM = 0;
  return points.map(
    (point, index) => (totalM += index === 0 ? 0 : computePlaneDistanceM(points[index - 1], point)),
  );
}

/** Seven legs, 24 m apart and joined by semicircles, from [0, 0] eastwards. 2,000 m long. */
function buildHairpins(): Road {
  const radiusM = 12;
  const turnLengthM = 24 * radiusM * Math.sin(Math.PI / 24);
  const legLengthM = (2000 - 6 * turnLengthM) / 7;
  const road: Road = [[0, 0]];
  for (let turnIndex = 0; turnIndex < 6; turnIndex++) {
    const [centerEastM, side] = turnIndex % 2 === 0 ? [legLengthM, 1] : [0, -1];
    for (let step = 0; step <= 12; step++) {
      const angle = (Math.PI * step) / 12;
      road.push([
        centerEastM + side * radiusM * Math.sin(angle),
        radiusM * (2 * turnIndex + 1 - Math.cos(angle)),
      ]);
    }
  }
  return [...road, [legLengthM, 12 * radiusM]];
}

export const HAIRPINS = buildHairpins();
export const SUMMIT = HAIRPINS[HAIRPINS.length - 1];

/** The hairpins between a straight approach and a straight exit of 1,000 m each. */
export const HAIRPIN_ROAD: Road = [[-1000, 0], ...HAIRPINS, [SUMMIT[0] + 1000, SUMMIT[1]]];

export interface RideOptions {
  /** The speed at a distance along the road. 12 km/h by default. */
  getSpeedMPerSec?: (distanceM: number) => number;
  intervalSec?: number;
  /** The standard deviation per axis of Gauss-Markov position noise. */
  noiseM?: number;
  seed?: number;
  /** Where along the road the recording starts. */
  startM?: number;
}

function drawGaussian(random: RandomSource): number {
  return Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
}

function createGaussMarkovNoise(random: RandomSource, sigma: number, intervalSec: number) {
  const retention = Math.exp(-intervalSec / NOISE_CORRELATION_SEC);
  let value = drawGaussian(random);
  return () => {
    value = retention * value + Math.sqrt(1 - retention ** 2) * drawGaussian(random);
    return sigma * value;
  };
}

/** The altitude rises at 8% from 1,000 to 3,000 m, where `HAIRPIN_ROAD` has its hairpins. */
export function buildRoadStream(road: Road, options: RideOptions = {}): Stream {
  const { getSpeedMPerSec = () => 12 / 3.6, intervalSec = 1, noiseM = 0, seed = 1 } = options;
  const roadDistancesM = measureRoad(road);
  const distancesM: number[] = [];
  let positionM = options.startM ?? 0;
  for (let tSec = 0; positionM <= roadDistancesM[road.length - 1] + 1e-6; tSec++) {
    if (tSec % intervalSec === 0) distancesM.push(positionM);
    positionM += getSpeedMPerSec(positionM + 1e-6);
  }
  const random = createSeededRandom(seed);
  const [getEastM, getNorthM] = [0, 1].map((axis) => {
    const values = road.map((vertex) => vertex[axis]);
    const drawNoise = createGaussMarkovNoise(random, noiseM, intervalSec);
    return (distanceM: number) =>
      interpolateSeries(roadDistancesM, values, distanceM) + drawNoise();
  });
  const coordinates = distancesM.map((distanceM) =>
    displaceCoordinate(ORIGIN, { eastM: getEastM(distanceM), northM: getNorthM(distanceM) }),
  );
  return {
    tSec: Float64Array.from(distancesM, (_, index) => index * intervalSec),
    distanceM: Float64Array.from(distancesM, (distanceM) => distanceM - distancesM[0]),
    lat: Float64Array.from(coordinates, ({ lat }) => lat),
    lng: Float64Array.from(coordinates, ({ lng }) => lng),
    altM: Float64Array.from(distancesM, (value) =>
      interpolateSeries([1000, 3000], [500, 660], value),
    ),
    powerW: Float64Array.from(distancesM, () => 240),
    hr: Float64Array.from(distancesM, () => 150),
    cadence: null,
    pauses: [],
    lapStartsSec: [0],
  };
}

export function buildRoadTrack(road: Road, options?: RideOptions): TrackPoint[] {
  return extractTrack(buildRoadStream(road, options));
}

export function buildRoadSegment(road: Road, options?: RideOptions): Segment {
  const stream = buildRoadStream(road, { getSpeedMPerSec: () => 1, ...options });
  return buildSegment(extractTrack(stream), stream);
}

export interface HairpinRideOptions extends Pick<RideOptions, 'startM'> {
  startAt: string;
  /** Lost between 1,200 and 1,600 m of the hairpins, which otherwise take 500 s. */
  delaySec?: number;
}

/** A ride along `HAIRPIN_ROAD` at 4 m/s: it reaches the hairpins after 250 s. */
export function buildHairpinRide({ startAt, delaySec = 0, startM }: HairpinRideOptions): Recording {
  const getSpeedMPerSec = (distanceM: number) =>
    distanceM >= 2200 && distanceM < 2600 ? 400 / (100 + delaySec) : 4;
  return {
    format: 'fit',
    sport: 'ride',
    name: null,
    startAt,
    utcOffsetMin: null,
    isVirtual: false,
    isEBike: false,
    isManual: false,
    isPowerEstimated: false,
    deviceTotals: { distanceM: null, movingSec: null, elevGainM: null },
    stream: buildRoadStream(HAIRPIN_ROAD, { getSpeedMPerSec, startM }),
  };
}
