import { FitBaseType, FitEncoder } from 'fit-file-parser/encoder';

import { buildSteadyRecording } from '../../../../dev/recordings/buildSteadyRecording';
import { encodeFitActivity } from '../../../../dev/recordings/encodeFitActivity';
import { decodeActivityFile } from '../decodeActivityFile';

const FIT_SPORTS = { generic: 0, running: 1, cycling: 2, swimming: 5, tennis: 8 };

function createEnumField(number: number, value: number) {
  return { number, size: 1, baseType: FitBaseType.Enum, value };
}

function createTimeField(number: number, tSec: number) {
  return { number, size: 4, baseType: FitBaseType.Uint32, value: 1_000_000_000 + tSec };
}

/** One session of 10 samples per sport. */
function encodeSessions(sports: number[], fileType = 4) {
  const encoder = new FitEncoder().writeMessage(0, [createEnumField(0, fileType)]);
  for (let tSec = 0; tSec < 10 * sports.length; tSec++) {
    encoder.writeMessage(20, [createTimeField(253, tSec)]);
  }
  sports.forEach((sport, index) =>
    encoder.writeMessage(18, [createTimeField(2, 10 * index), createEnumField(5, sport)]),
  );
  return encoder.close();
}

test('a triathlon gives its ride and its run', () => {
  const { swimming, cycling, running } = FIT_SPORTS;

  const recordings = decodeActivityFile(encodeSessions([swimming, cycling, running]));

  expect(
    recordings.map(({ sport, startAt, stream }) => [sport, startAt, stream.tSec.length]),
  ).toEqual([
    ['ride', '2021-09-08T01:46:50.000Z', 10],
    ['run', '2021-09-08T01:47:00.000Z', 10],
  ]);
});

test('another sport is refused by name', () => {
  expect(() => decodeActivityFile(encodeSessions([FIT_SPORTS.tennis]))).toThrow(
    expect.objectContaining({ code: 'sportUnsupported', parameters: { sport: 'tennis' } }),
  );
});

test.each([
  [6, 'fileIsCourse'],
  [2, 'fileNotActivity'],
])('file type %i is refused as %s', (fileType, code) => {
  expect(() => decodeActivityFile(encodeSessions([FIT_SPORTS.cycling], fileType))).toThrow(
    expect.objectContaining({ code }),
  );
});

test('a file whose device never wrote the data size imports', () => {
  const bytes = encodeSessions([FIT_SPORTS.cycling]).fill(0, 4, 8);

  expect(decodeActivityFile(bytes)[0].stream.tSec).toHaveLength(10);
});

test('chained files are read to the end', () => {
  const ride = buildSteadyRecording({ durationSec: 60 });
  const run = buildSteadyRecording({
    sport: 'run',
    durationSec: 60,
    startAt: '2026-05-04T09:00:00.000Z',
  });

  const recordings = decodeActivityFile(
    Buffer.concat([ride, run].map((part) => encodeFitActivity(part))),
  );

  expect(recordings.map(({ sport }) => sport)).toEqual(['ride', 'run']);
});

test('fields that the import does not use change nothing', () => {
  const ride = buildSteadyRecording({ durationSec: 60, powerW: 200 });

  const [{ stream }] = decodeActivityFile(encodeFitActivity(ride, { hasUnusedFields: true }));

  expect(stream).toEqual(ride.stream);
});

test('timer stops and laps are read', () => {
  const ride = buildSteadyRecording({ durationSec: 60, lapStartsSec: [40] });
  const pauses = [{ startSec: 10, endSec: 20 }];

  const [{ stream }] = decodeActivityFile(
    encodeFitActivity({ ...ride, stream: { ...ride.stream, pauses } }),
  );

  expect(stream).toMatchObject({ pauses, lapStartsSec: [40] });
});

test.each([
  { isVirtual: true },
  { isEBike: true },
  { utcOffsetMin: -210 },
  { deviceTotals: { distanceM: 500, movingSec: 59, elevGainM: 3 } },
])('%j is read', (metadata) => {
  const bytes = encodeFitActivity(buildSteadyRecording({ durationSec: 60, ...metadata }));

  expect(decodeActivityFile(bytes)).toMatchObject([{ sport: 'ride', ...metadata }]);
});
