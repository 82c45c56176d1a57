import { isDeepStrictEqual } from 'node:util';

import { AppError } from '@tornante/core/api/AppError';
import type { Activity } from '@tornante/core/history/activity';
import type { ImportOutcome } from '@tornante/core/history/activityCallables';
import { isBetterRecording } from '@tornante/core/history/duplicates';
import { MAX_STREAM_BYTE_COUNT } from '@tornante/core/history/streamDocument';
import type { User } from '@tornante/core/users/user';

import type { StoredActivity } from './activityDocuments';
import { runActivityTransaction, type ActivityTransaction } from './activityTransaction';
import { analyzeActivity } from './analyzeActivity';
import { findDuplicateId, matchesRecording } from './findDuplicate';
import {
  mergeMetadata,
  prepareRecording,
  replaceRecording,
  type IncomingRecording,
  type RecordingItem,
} from './incomingRecording';
import { findIdsBySourceKey } from './sourceKeys';
import { readTombstonesNear, type Tombstone } from './tombstones';

export type { RecordingItem };

/** Together these keep a transaction well under Firestore's 10 MiB. */
export const MAX_BATCH_RECORDING_COUNT = 100;
const MAX_BATCH_STREAM_BYTE_COUNT = 4_000_000;

export interface StoreOptions {
  /** Dates recordings that state no UTC offset. Defaults to the user's time zone. */
  timeZone?: string;
  /** Defers medals and scores until `finishHistoryImport`. */
  isHistoryImport?: boolean;
  /** A rejected item fails the call, and nothing of its batch is stored. */
  isAtomic?: boolean;
}

export type StoreResult =
  | { outcome: ImportOutcome; activity: Activity }
  /** A source's activity that the user has deleted here. */
  | { outcome: 'deleted' }
  | { outcome: 'rejected'; error: AppError };

/** What earlier imports and deletions say about the source activities of a batch. */
interface SourceLookup {
  activityIdsByKey: Map<string, string>;
  tombstoneIdsByKey: Map<string, string>;
  tombstones: Tombstone[];
}

async function readSourceLookup(
  { user: { authSubject: uid }, transaction }: ActivityTransaction,
  batch: IncomingRecording[],
): Promise<SourceLookup> {
  const inputs = batch.map(({ input }) => input).filter((input) => input.sourceId !== null);
  const sourceKeys = inputs.flatMap((input) => input.sourceKeys);
  const spans = inputs.map((input) => input.recordedSpan);
  const [activityIdsByKey, tombstoneIdsByKey, tombstones] = await Promise.all([
    findIdsBySourceKey(uid, 'activities', sourceKeys, transaction),
    findIdsBySourceKey(uid, 'tombstones', sourceKeys, transaction),
    readTombstonesNear(uid, spans, transaction),
  ]);
  return { activityIdsByKey, tombstoneIdsByKey, tombstones };
}

function wasDeleted({ input }: IncomingRecording, lookup: SourceLookup): boolean {
  return input.sourceKeys.some(
    (key) =>
      lookup.tombstoneIdsByKey.has(key) ||
      lookup.tombstones.some((tombstone) => matchesRecording(input.recordedSpan, tombstone)),
  );
}

async function storeDuplicate(
  activities: ActivityTransaction,
  incoming: IncomingRecording,
  stored: StoredActivity,
): Promise<StoreResult> {
  const merged = mergeMetadata(stored, incoming.input);
  if (isBetterRecording(incoming.input.recordingQuality, stored.recordingQuality)) {
    const input = replaceRecording(merged, incoming);
    const activity = await analyzeActivity(activities.user, input, incoming.stream);
    await activities.saveActivity(activity, stored);
    activities.saveStream(activity, incoming.streamData);
    return { outcome: 'replaced', activity };
  }
  if (isDeepStrictEqual(merged, stored)) return { outcome: 'duplicate', activity: stored };

  const stream = await activities.readStream(stored.id);
  const activity = await analyzeActivity(activities.user, merged, stream);
  await activities.saveActivity(activity, stored);
  return { outcome: 'duplicate', activity };
}

async function storeRecording(
  activities: ActivityTransaction,
  incoming: IncomingRecording,
  lookup: SourceLookup,
): Promise<StoreResult> {
  const { input, stream, streamData } = incoming;
  if (streamData.length > MAX_STREAM_BYTE_COUNT) {
    const message = `The stream has ${streamData.length} bytes; the limit is ${MAX_STREAM_BYTE_COUNT}`;
    throw new AppError('streamTooLarge', message);
  }

  const knownId = input.sourceKeys.map((key) => lookup.activityIdsByKey.get(key)).at(0);
  const duplicateId = knownId ?? (await findDuplicateId(activities, input.recordedSpan));
  const stored = duplicateId === null ? null : await activities.readActivity(duplicateId);
  if (stored && knownId) return { outcome: 'duplicate', activity: stored };
  if (stored) return storeDuplicate(activities, incoming, stored);
  if (wasDeleted(incoming, lookup)) return { outcome: 'deleted' };

  const activity = await analyzeActivity(activities.user, input, stream);
  await activities.saveActivity(activity, null);
  activities.saveStream(activity, streamData);
  for (const key of input.sourceKeys) lookup.activityIdsByKey.set(key, activity.id);
  return { outcome: 'created', activity };
}

async function storeBatch(
  activities: ActivityTransaction,
  batch: IncomingRecording[],
  isAtomic: boolean,
): Promise<StoreResult[]> {
  const lookup = await readSourceLookup(activities, batch);
  const results: StoreResult[] = [];
  for (const incoming of batch) {
    try {
      results.push(await storeRecording(activities, incoming, lookup));
    } catch (error) {
      if (isAtomic || !(error instanceof AppError)) throw error;
      results.push({ outcome: 'rejected', error });
    }
  }
  return results;
}

function splitIntoBatches(recordings: IncomingRecording[]): IncomingRecording[][] {
  const batches: IncomingRecording[][] = [];
  let byteCount = 0;
  for (const recording of recordings) {
    const batch = batches.at(-1);
    byteCount += recording.streamData.length;
    if (
      batch &&
      batch.length < MAX_BATCH_RECORDING_COUNT &&
      byteCount <= MAX_BATCH_STREAM_BYTE_COUNT
    ) {
      batch.push(recording);
    } else {
      batches.push([recording]);
      byteCount = recording.streamData.length;
    }
  }
  return batches;
}

/** The store step of every import. Returns one result per item, and is safe to repeat. */
export async function storeRecordings(
  user: User,
  items: RecordingItem[],
  { timeZone = user.timeZone, isHistoryImport = false, isAtomic = false }: StoreOptions = {},
): Promise<StoreResult[]> {
  const recordings = items.map((item) => prepareRecording(user.authSubject, item, timeZone));
  const results: StoreResult[] = [];
  for (const batch of splitIntoBatches(recordings)) {
    const batchResults = await runActivityTransaction(
      user,
      (activities) => storeBatch(activities, batch, isAtomic),
      { isSettlementDeferred: isHistoryImport },
    );
    results.push(...batchResults);
  }
  return results;
}
