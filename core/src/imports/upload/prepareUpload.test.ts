import { gunzipSync } from 'node:zlib';

import fc from 'fast-check';
import { zipSync } from 'fflate';

import { buildSteadyRecording } from '../../../../dev/recordings/buildSteadyRecording';
import { encodeFitActivity } from '../../../../dev/recordings/encodeFitActivity';
import { encodeGpxActivity } from '../../../../dev/recordings/encodeGpxActivity';
import { createMutationArbitrary } from '../../../../test/support/byteMutations';
import { AppError } from '../../api/AppError';
import { createMemorySource, type ByteSource } from './byteSource';
import { prepareUpload, type ImportCandidate } from './prepareUpload';

const ride = buildSteadyRecording({ durationSec: 600 });
const fit = encodeFitActivity(ride);
const gpx = encodeGpxActivity(ride);

function createCandidate(source: ByteSource): ImportCandidate {
  return { name: 'chosen', archiveDepth: 0, open: async () => source };
}

/** The bytes to upload by file name, with every archive expanded. */
async function collectUploads(candidate: ImportCandidate): Promise<Record<string, Buffer>> {
  const upload = await prepareUpload(candidate);
  if (upload.kind === 'file') return { [candidate.name]: Buffer.from(upload.bytes) };
  return Object.assign({}, ...(await Promise.all(upload.candidates.map(collectUploads))));
}

function prepareBytes(bytes: Uint8Array) {
  return collectUploads(createCandidate(createMemorySource(bytes)));
}

test('FIT is sent as it is', async () => {
  expect(await prepareBytes(fit)).toEqual({ chosen: Buffer.from(fit) });
});

test('XML is gzipped', async () => {
  expect(gunzipSync((await prepareBytes(gpx)).chosen)).toEqual(Buffer.from(gpx));
});

test('an oversized file is refused after reading only its first bytes', async () => {
  const readBytes = jest.fn(async () => fit.subarray(0, 1024));

  const upload = prepareUpload(createCandidate({ byteCount: 2 ** 30, readBytes }));

  await expect(upload).rejects.toMatchObject({ code: 'fileTooLarge', parameters: { limitMb: 12 } });
  expect(readBytes.mock.calls).toEqual([[0, 1024]]);
});

test('daily health data is refused on the device', async () => {
  const fileTypeOffset = 30;
  const monitoringFit = fit.slice().fill(32, fileTypeOffset, fileTypeOffset + 1);

  await expect(prepareBytes(monitoringFit)).rejects.toMatchObject({ code: 'fileNotActivity' });
});

describe('a zip archive', () => {
  test('yields its activity files and nothing else', async () => {
    const archive = zipSync({
      'activities/1.FIT': fit,
      'activities/2.gpx': gpx,
      'media/photo.jpg': fit,
      'profile.csv': gpx,
      '__MACOSX/activities/._1.FIT': fit,
    });

    expect(Object.keys(await prepareBytes(archive))).toEqual(['1.FIT', '2.gpx']);
  });

  test('yields deflated XML as valid gzip', async () => {
    const uploads = await prepareBytes(zipSync({ 'a.gpx': gpx }));

    expect(gunzipSync(uploads['a.gpx'])).toEqual(Buffer.from(gpx));
  });

  test.each([0, 6] as const)('yields the files of a nested archive at level %i', async (level) => {
    const archive = zipSync({ 'part1.zip': zipSync({ 'a.fit': fit }) }, { level });

    expect(await prepareBytes(archive)).toEqual({ 'a.fit': Buffer.from(fit) });
  });

  test('is listed without reading a large file that it ignores', async () => {
    const source = createMemorySource(
      zipSync({ 'a.fit': fit, 'video.mp4': new Uint8Array(5e6) }, { level: 0 }),
    );
    const readBytes = jest.spyOn(source, 'readBytes');

    await collectUploads(createCandidate(source));

    expect(readBytes.mock.calls.reduce((sum, [, length]) => sum + length, 0)).toBeLessThan(1e5);
  });

  test('without activity files is refused', async () => {
    await expect(prepareBytes(zipSync({ 'a.txt': gpx }))).rejects.toMatchObject({
      code: 'archiveWithoutActivities',
    });
  });

  test('that was cut off is refused', async () => {
    await expect(prepareBytes(zipSync({ 'a.fit': fit }).subarray(0, 500))).rejects.toMatchObject({
      code: 'fileDamaged',
    });
  });

  test('that is mutated gives uploads or a named refusal', async () => {
    const archive = zipSync(
      { 'a.fit': fit.subarray(0, 99), 'b.gpx': gpx.subarray(0, 99) },
      { mtime: '2026-05-04' },
    );
    await fc.assert(
      fc.asyncProperty(createMutationArbitrary(archive), async (bytes) => {
        await prepareBytes(bytes).catch((error) => expect(error).toBeInstanceOf(AppError));
      }),
      { seed: 3, numRuns: 500 },
    );
  });
});

// fflate cannot write ZIP64, so these archives come from two other writers.
describe('a ZIP64 archive', () => {
  test('yields a file whose size is in the extra field', async () => {
    // Info-ZIP: zip -X -fz archive.zip b.gpx
    const archive = Buffer.from(
      `UEsDBC0AAAAIAOE9Kl5sNjlb//////////8FABQAYi5ncHgBABAAlwAAAAAAAAAUAAAAAAAAALNJL6iwK05Nzs9LURgU
       lI0+yEUAUEsBAh4DLQAAAAgA4T0qXmw2OVsUAAAA/////wUADAAAAAAAAQAAAKSBAAAAAGIuZ3B4AQAIAJcAAAAAAAAA
       UEsGBiwAAAAAAAAAHgMtAAAAAAAAAAAAAQAAAAAAAAABAAAAAAAAAD8AAAAAAAAASwAAAAAAAABQSwYHAAAAAIoAAAAA
       AAAAAQAAAFBLBQYAAAAAAQABAD8AAAD/////AAA=`,
      'base64',
    );

    const uploads = await prepareBytes(archive);

    expect(String(gunzipSync(uploads['b.gpx']))).toBe(`<gpx>${'second '.repeat(20)}</gpx>`);
  });

  test('yields a file at an offset beyond 4 GiB', async () => {
    // Python's zipfile: the bytes before and after the content of v.mp4, which is 4 GiB of zeros.
    const head = Buffer.from(
      'UEsDBC0AAAAAAAAAIQCN7wLS//////////8FABQAdi5tcDQBABAAAAAAAAEAAAAAAAAAAQAAAA==',
      'base64',
    );
    const tail = Buffer.from(
      `UEsDBBQAAAAIAAAAIQBXq9//FgAAABYAAAAFAAAAYS5ncHizSS+osEtMK0ktUjBRcM90stEHCQAAUEsBAi0DLQAAAAAA
       AAAhAI3vAtL//////////wUAFAAAAAAAAAAAAIABAAAAAHYubXA0AQAQAAAAAAABAAAAAAAAAAEAAABQSwECLQMtAAAA
       CAAAACEAV6vf/xYAAAAWAAAABQAMAAAAAAAAAAAAgAH/////YS5ncHgBAAgANwAAAAEAAABQSwYGLAAAAAAAAAAtAC0A
       AAAAAAAAAAACAAAAAAAAAAIAAAAAAAAAhgAAAAAAAABwAAAAAQAAAFBLBgcAAAAA9gAAAAEAAAABAAAAUEsFBgAAAAAC
       AAIAhgAAAP////8AAA==`,
      'base64',
    );
    const tailOffset = head.length + 2 ** 32;
    const readByte = (offset: number) => head[offset] ?? tail[offset - tailOffset] ?? 0;
    const archive = createCandidate({
      byteCount: tailOffset + tail.length,
      readBytes: async (offset, length) =>
        Uint8Array.from({ length }, (_, index) => readByte(offset + index)),
    });

    const uploads = await collectUploads(archive);

    expect(String(gunzipSync(uploads['a.gpx']))).toBe('<gpx>after 4 GiB</gpx>');
  });
});
