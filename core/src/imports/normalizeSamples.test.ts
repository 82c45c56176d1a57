import { normalizeSamples, type RawSample } from './normalizeSamples';

function buildSamples(
  count: number,
  getValues: (index: number) => Partial<RawSample> = () => ({}),
) {
  return Array.from({ length: count }, (_, index) => ({ epochSec: index, ...getValues(index) }));
}

function buildTimedSamples(epochSecs: number[]) {
  return epochSecs.map((epochSec) => ({ epochSec }));
}

describe('time', () => {
  test('samples that share a second are merged', () => {
    const { stream } = normalizeSamples([
      { epochSec: 0, hr: 120 },
      { epochSec: 0.5, powerW: 200 },
      { epochSec: 1, hr: 121, powerW: 210 },
    ]);

    expect([...(stream.hr ?? []), ...(stream.powerW ?? [])]).toEqual([120, 121, 200, 210]);
  });

  test('samples out of order are sorted, and the earliest is the start', () => {
    const { startAt, stream } = normalizeSamples(buildTimedSamples([62, 60, 61]));

    expect([startAt, ...stream.tSec]).toEqual(['1970-01-01T00:01:00.000Z', 0, 1, 2]);
  });

  test('a sample that a faulty clock puts years away is dropped', () => {
    const { stream } = normalizeSamples(buildTimedSamples([0, 1, 63_000_000, 2]));

    expect([...stream.tSec]).toEqual([0, 1, 2]);
  });

  test('a recording that continues after a month keeps both parts', () => {
    const samples = buildSamples(200, (index) => ({
      epochSec: index + (index < 100 ? 0 : 2_600_000),
    }));

    expect(normalizeSamples(samples).stream.pauses).toEqual([{ startSec: 100, endSec: 2_600_100 }]);
  });

  test('samples from before the clock was set move up to the rest', () => {
    const samples = buildSamples(200, (index) => ({
      epochSec: index + (index < 60 ? 0 : 1_000_000_000),
    }));

    const { startAt, stream } = normalizeSamples(samples);

    expect([startAt, stream.tSec.at(-1)]).toEqual(['2001-09-09T01:46:40.000Z', 199]);
  });

  test('fewer than two distinct seconds are refused', () => {
    expect(() => normalizeSamples(buildTimedSamples([5, 5, NaN]))).toThrow(
      expect.objectContaining({ code: 'noSamples' }),
    );
  });
});

describe('pauses', () => {
  test('a gap over 5 s in a 1 Hz recording is a pause', () => {
    const { stream } = normalizeSamples(buildTimedSamples([0, 1, 2, 7, 8, 14, 15]));

    expect(stream.pauses).toEqual([{ startSec: 9, endSec: 14 }]);
  });

  test('smart recording pauses only at a gap over 30 s', () => {
    const { stream } = normalizeSamples(buildTimedSamples([0, 4, 10, 40, 45, 76]));

    expect(stream.pauses).toEqual([{ startSec: 46, endSec: 76 }]);
  });

  test('a recording with a sample a minute has no pauses', () => {
    expect(normalizeSamples(buildTimedSamples([0, 60, 120, 185])).stream.pauses).toEqual([]);
  });

  test('timer stops take precedence over gaps', () => {
    const timerStops = [{ startSec: 2, endSec: 3 }];

    const { stream } = normalizeSamples(buildTimedSamples([0, 1, 2, 3, 4, 30]), { timerStops });

    expect(stream.pauses).toEqual(timerStops);
  });
});

describe('sensor faults', () => {
  test('power above 2,500 W is missing', () => {
    const { stream } = normalizeSamples(
      buildSamples(3, (index) => ({ powerW: [2500, 2501, 0][index] })),
    );

    expect([...(stream.powerW ?? [])]).toEqual([2500, NaN, 0]);
  });

  test('a sensor that reports only 0 is absent', () => {
    const { stream } = normalizeSamples(
      buildSamples(3, () => ({ powerW: 0, hr: 0, lat: 0, lng: 0 })),
    );

    expect(stream).toMatchObject({ powerW: null, hr: null, lat: null, lng: null });
  });

  test('a stray first position is removed', () => {
    const { stream } = normalizeSamples(
      buildSamples(4, (index) => ({ lat: index === 0 ? 0 : 46, lng: 10 })),
    );

    expect([...(stream.lat ?? [])]).toEqual([NaN, 46, 46, 46]);
  });

  test('an altitude spike is removed', () => {
    const { stream } = normalizeSamples(
      buildSamples(5, (index) => ({ altM: index === 2 ? 3000 : 200 })),
    );

    expect([...(stream.altM ?? [])]).toEqual([200, 200, NaN, 200, 200]);
  });
});

describe('distance', () => {
  function getTotalM(samples: RawSample[]) {
    return normalizeSamples(samples).stream.distanceM?.at(-1);
  }

  test('an odometer that restarts with a lap keeps counting', () => {
    expect(getTotalM(buildSamples(100, (index) => ({ distanceM: 10 * (index % 50) })))).toBe(980);
  });

  test('an odometer spike adds nothing', () => {
    const odometerM = [0, 10, 90_000, 30, 40];

    expect(getTotalM(buildSamples(5, (index) => ({ distanceM: odometerM[index] })))).toBe(20);
  });

  test.each([
    ['is missing', null],
    ['stands still', 200],
  ])('the distance of a tunnel in which the odometer %s is spread over its time', (_, tunnelM) => {
    const { stream } = normalizeSamples(
      buildSamples(100, (index) => ({
        distanceM: index > 20 && index < 80 ? tunnelM : 10 * index,
      })),
    );

    expect(stream.distanceM?.[50]).toBe(500);
  });

  test('positions give the distance without an odometer', () => {
    // 0.001° of latitude is 111.2 m.
    expect(getTotalM(buildSamples(11, (index) => ({ lat: 46 + index / 10_000, lng: 10 })))).toBe(
      111.2,
    );
  });

  test('speed gives the distance without positions', () => {
    expect(getTotalM(buildSamples(11, () => ({ speedMPerSec: 3 })))).toBe(30);
  });
});
