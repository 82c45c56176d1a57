import { setTimeout as delay } from 'node:timers/promises';

import type { Recording } from '@tornante/core/imports/recording';
import type { Response } from 'express';

import { simulatePlan } from '../../region/trainingPlan';
import type { StandInAccount, StandInActivity } from './standInAccount';

const MAX_CACHED_RECORDING_COUNT = 200;
const HOLD_POLL_INTERVAL_MS = 50;

const recordingCache = new Map<string, Recording>();

/** Activities that differ only in id and start share one simulation. */
export function getRecording({ id, startAt, ...content }: StandInActivity): Recording {
  const cacheKey = JSON.stringify(content);
  const recording = recordingCache.get(cacheKey) ?? simulatePlan({ ...content, startAt });
  if (recordingCache.size >= MAX_CACHED_RECORDING_COUNT) recordingCache.clear();
  recordingCache.set(cacheKey, recording);
  return { ...recording, startAt };
}

export function computeTotals({ stream }: Recording): { distanceM: number; movingSec: number } {
  return { distanceM: stream.distanceM?.at(-1) ?? 0, movingSec: stream.tSec.length };
}

/** Answers a request for an activity's samples, subject to the account's faults. */
export async function sendDownload(
  response: Response,
  account: StandInAccount,
  activity: StandInActivity | undefined,
  encodeRecording: (recording: Recording) => object,
): Promise<void> {
  const downloadNumber = ++account.counters.downloadCount;
  while (downloadNumber > (account.faults.holdAfterDownloadCount ?? Infinity) && !response.closed) {
    await delay(HOLD_POLL_INTERVAL_MS);
  }
  if (!activity || activity.variant === 'manual')
    response.status(404).json({ message: 'Not Found' });
  else if (activity.variant === 'failing') response.status(500).send('Internal Server Error');
  else if (activity.variant === 'corrupt') response.json({ time: 'corrupt' });
  else response.send(encodeRecording(getRecording(activity)));
}
