import { encodePolyline } from '../geometry/polyline';
import { sampleWaypoints } from './trackWaypoints';

/** 0.01° of latitude is 1,112 m. */
function sampleLatitudes(trackLatitudes: number[]): number[] {
  const polyline = encodePolyline(trackLatitudes.map((lat) => ({ lat, lng: 10 })));
  return sampleWaypoints(polyline).map(({ lat }) => Number(lat.toFixed(5)));
}

test('waypoints divide the track evenly, at least 250 m apart', () => {
  expect(sampleLatitudes([45, 45.01])).toEqual([45, 45.0025, 45.005, 45.0075, 45.01]);
});

test('a long track gets 21 waypoints', () => {
  expect(sampleLatitudes([45, 46])).toHaveLength(21);
});

test('a track shorter than one leg keeps its two ends', () => {
  expect(sampleLatitudes([45, 45.002])).toEqual([45, 45.002]);
});

test('a track that ends near its start closes its loop', () => {
  expect(sampleLatitudes([45, 45.01, 45.001]).at(-1)).toBe(45);
});
