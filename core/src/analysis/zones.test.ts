import { DEFAULT_HR_ZONE_BOUNDS_PCT, DEFAULT_POWER_ZONE_BOUNDS_PCT } from '../users/user';
import {
  getHrZoneIndex,
  getHrZoneRangesBpm,
  getPaceZoneIndex,
  getPaceZoneRangesSecPerKm,
  getPowerZoneIndex,
  getPowerZoneRangesW,
  type ZoneRange,
} from './zones';

test.each([
  [108, 1],
  [109, 2],
  [150, 2],
  [151, 3],
  [300, 6],
  [301, 7],
])('%i W at FTP 200 is in zone %i', (powerW, expectedZone) => {
  expect(getPowerZoneIndex(powerW, 200, DEFAULT_POWER_ZONE_BOUNDS_PCT) + 1).toBe(expectedZone);
});

test.each([
  [119, 1],
  [120, 2],
  [179, 4],
  [180, 5],
])('%i bpm at a maximum of 200 is in zone %i', (hr, expectedZone) => {
  expect(getHrZoneIndex(hr, 200, DEFAULT_HR_ZONE_BOUNDS_PCT) + 1).toBe(expectedZone);
});

test.each([
  [388, 1],
  [387, 2],
  [300, 4],
  [297, 5],
])('%i s/km at a threshold of 300 is in zone %i', (paceSecPerKm, expectedZone) => {
  expect(getPaceZoneIndex(paceSecPerKm, 300) + 1).toBe(expectedZone);
});

describe.each([150, 187, 233])('the displayed ranges at a threshold of %i', (threshold) => {
  function expectEndsInOwnZone(ranges: ZoneRange[], getZoneIndex: (value: number) => number) {
    const endZones = ranges.map(({ min, max }) => [min ?? 0, max ?? 9999].map(getZoneIndex));
    expect(endZones).toEqual(ranges.map((_, index) => [index, index]));
  }

  test('agree with the power zones', () => {
    expectEndsInOwnZone(getPowerZoneRangesW(threshold, DEFAULT_POWER_ZONE_BOUNDS_PCT), (powerW) =>
      getPowerZoneIndex(powerW, threshold, DEFAULT_POWER_ZONE_BOUNDS_PCT),
    );
  });

  test('agree with the heart-rate zones', () => {
    expectEndsInOwnZone(getHrZoneRangesBpm(threshold, DEFAULT_HR_ZONE_BOUNDS_PCT), (hr) =>
      getHrZoneIndex(hr, threshold, DEFAULT_HR_ZONE_BOUNDS_PCT),
    );
  });

  test('agree with the pace zones', () => {
    expectEndsInOwnZone(getPaceZoneRangesSecPerKm(threshold), (pace) =>
      getPaceZoneIndex(pace, threshold),
    );
  });
});
