import { gzipSync } from 'fflate';

import { buildSteadyRecording } from '../../../dev/recordings/buildSteadyRecording';
import { buildThresholds } from '../../../dev/recordings/buildThresholds';
import { encodeFitActivity } from '../../../dev/recordings/encodeFitActivity';
import { encodeGpxActivity } from '../../../dev/recordings/encodeGpxActivity';
import { encodeTcxActivity } from '../../../dev/recordings/encodeTcxActivity';
import { analyzeRecording } from '../analysis/analyzeRecording';
import { decodeActivityFile } from './decodeActivityFile';
import { MAX_FIT_BYTES, MAX_XML_BYTES } from './importLimits';

const ride = buildSteadyRecording({
  durationSec: 120,
  powerW: 250,
  hr: 150,
  cadence: 90,
  gradePct: 2,
});

function expectRefusal(bytes: Uint8Array, code: string, parameters = {}) {
  expect(() => decodeActivityFile(bytes)).toThrow(expect.objectContaining({ code, parameters }));
}

describe.each([
  ['fit', encodeFitActivity(ride)],
  ['tcx', encodeTcxActivity(ride)],
  ['gpx', encodeGpxActivity(ride)],
])('%s', (format, bytes) => {
  test('gives the numbers of the ride', () => {
    const [recording] = decodeActivityFile(bytes);

    expect({
      format: recording.format,
      ...analyzeRecording(recording, buildThresholds()),
    }).toMatchObject({
      format,
      sport: 'ride',
      startAt: '2026-05-04T08:00:00.000Z',
      movingSec: 120,
      distanceM: expect.closeTo(960, 0),
      elevGainM: 19,
      npW: 250,
      avgHr: 150,
      avgCadence: 90,
    });
  });

  test('decodes the same when gzipped', () => {
    expect(decodeActivityFile(gzipSync(bytes))).toEqual(decodeActivityFile(bytes));
  });

  test('imports the intact samples of a truncated file', () => {
    const [{ stream }] = decodeActivityFile(bytes.subarray(0, bytes.length >> 1));

    expect(stream.tSec.length).toBeGreaterThan(50);
    expect(new Set(stream.powerW)).toEqual(new Set([250]));
  });
});

describe('refusals', () => {
  test('an empty file', () => {
    expectRefusal(new Uint8Array(), 'fileEmpty');
  });

  test.each(['time,watts\n0,200', '<html><body>Sign in</body></html>', 'PK\x03\x04'])(
    '%j',
    (text) => {
      expectRefusal(Buffer.from(text), 'fileFormatUnsupported');
    },
  );

  test('damaged gzip data', () => {
    expectRefusal(gzipSync(encodeGpxActivity(ride)).fill(0xff, 10, 40), 'fileDamaged');
  });

  test('a FIT file over 12 MB', () => {
    expectRefusal(Buffer.concat([encodeFitActivity(ride)], MAX_FIT_BYTES + 1), 'fileTooLarge', {
      limitMb: 12,
    });
  });

  test('a small gzip file that expands past 100 MB', () => {
    const member = gzipSync(Buffer.alloc(MAX_XML_BYTES / 100, '<gpx>'));

    expectRefusal(Buffer.concat(Array(2000).fill(member)), 'fileTooLarge', { limitMb: 100 });
  });

  test.each([0, 10])('more than 150,000 samples, with %i MB of other content', (otherMb) => {
    const points = '<trkpt><time>2026-05-04T08:00Z</time></trkpt>'.repeat(150_001);
    const gpx = `<gpx><trk>${points}</trk>${' '.repeat(otherMb * 2 ** 20)}</gpx>`;

    expectRefusal(Buffer.from(gpx), 'tooManySamples', { limit: 150_000 });
  });

  test('more than 50 activities', () => {
    const tcx = `<TrainingCenterDatabase>${'<Activity/>'.repeat(51)}</TrainingCenterDatabase>`;

    expectRefusal(Buffer.from(tcx), 'tooManyActivities', { limit: 50 });
  });

  test('elements nested without end', () => {
    expectRefusal(Buffer.from(`<gpx>${'<a>'.repeat(100_000)}`), 'fileDamaged');
  });
});
