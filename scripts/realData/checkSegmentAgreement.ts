import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { computeCumulativeDistancesM } from '@tornante/core/geometry/coordinate';
import { extractTrack } from '@tornante/core/geometry/track';
import { decodeActivityFile } from '@tornante/core/imports/decodeActivityFile';
import type { Recording } from '@tornante/core/imports/recording';
import { findBestEffort, matchSegment } from '@tornante/core/segments/matchSegment';
import { buildSegment, type Segment } from '@tornante/core/segments/segment';
import { z } from 'zod';

const STRETCH_LENGTH_M = 2000;
const MAX_DISAGREEMENT_SEC = 1;

const expectedFilesSchema = z.array(
  z.object({ file: z.string(), outcome: z.string(), startAt: z.string().nullish() }),
);

/** The names of the files that hold the same activity, which their equal `startAt` shows. */
async function listCopies(directory: string): Promise<string[][]> {
  const expectedJson = await readFile(path.join(directory, 'expected.json'), 'utf8');
  const fileNamesByStart = new Map<string, string[]>();
  for (const { file, outcome, startAt } of expectedFilesSchema.parse(JSON.parse(expectedJson))) {
    if (outcome !== 'imported' || !startAt) continue;
    fileNamesByStart.set(startAt, [...(fileNamesByStart.get(startAt) ?? []), file]);
  }
  return [...fileNamesByStart.values()].filter((fileNames) => fileNames.length > 1);
}

/** Consecutive stretches of the track, without the first and the last one. */
function cutSegments({ stream }: Recording): Segment[] {
  const track = extractTrack(stream);
  const stretchIndexes = computeCumulativeDistancesM(track).map((distanceM) =>
    Math.floor(distanceM / STRETCH_LENGTH_M),
  );
  return [...new Set(stretchIndexes)].slice(1, -1).map((stretchIndex) =>
    buildSegment(
      track.filter((_, index) => stretchIndexes[index] === stretchIndex),
      stream,
    ),
  );
}

async function checkCopies(directory: string, fileNames: string[]): Promise<string[]> {
  const recordings = await Promise.all(
    fileNames.map(
      async (name) => decodeActivityFile(await readFile(path.join(directory, name)))[0],
    ),
  );
  const segments = cutSegments(recordings[0]);
  const failures = segments.flatMap((segment, index) => {
    const timesSec = recordings.map(
      ({ stream, startAt }) =>
        findBestEffort(matchSegment(segment, extractTrack(stream), startAt))?.elapsedSec ?? NaN,
    );
    return Math.max(...timesSec) - Math.min(...timesSec) <= MAX_DISAGREEMENT_SEC
      ? []
      : `${fileNames.join(', ')}: stretch ${index + 1} must agree within ${MAX_DISAGREEMENT_SEC} s, got ${timesSec.join(', ')}`;
  });
  const verdict = failures.length > 0 ? 'FAIL' : 'ok  ';
  console.log(`${verdict} ${segments.length} stretches of ${fileNames.join(', ')}`);
  return failures;
}

/**
 * Times every 2 km stretch in each copy of an activity that `directory` holds in several files.
 * Returns a message for every stretch that a copy misses or times differently.
 */
export async function checkSegmentAgreement(directory: string): Promise<string[]> {
  const failures: string[] = [];
  for (const fileNames of await listCopies(directory)) {
    failures.push(...(await checkCopies(directory, fileNames)));
  }
  return failures;
}
