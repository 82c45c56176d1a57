import { createHash } from 'node:crypto';

import { NO_ANALYSIS_EDITS } from '@tornante/core/analysis/activityAnalysis';
import type { SourceProvider } from '@tornante/core/history/activity';
import { cleanActivityName } from '@tornante/core/history/activityName';
import { getRecordedSpan, getRecordingQuality } from '@tornante/core/history/duplicates';
import type { Recording, Stream } from '@tornante/core/imports/recording';
import { encodeStream } from '@tornante/core/imports/streamCodec';
import { getUtcOffsetMin } from '@tornante/core/time/localDate';

import { queryActivities } from './activityDocuments';
import { isValidCrop, type ActivityInput } from './analyzeActivity';
import { getSourceKey } from './sourceKeys';

const STREAM_VERSION_LENGTH = 16;

export interface RecordingSource {
  provider: SourceProvider;
  externalId: string;
  isPrivate: boolean;
}

export interface RecordingItem {
  recording: Recording;
  /** Absent for a file that the user imports by hand. */
  source?: RecordingSource;
}

/** A recording with everything that can be prepared outside the transaction. */
export interface IncomingRecording {
  /** The activity that it becomes unless it is a duplicate. */
  input: ActivityInput;
  stream: Stream;
  streamData: Uint8Array;
}

export function prepareRecording(
  uid: string,
  { recording, source }: RecordingItem,
  timeZone: string,
): IncomingRecording {
  const { stream, ...metadata } = recording;
  const streamData = encodeStream(stream);
  const name = cleanActivityName(metadata.name);
  const input: ActivityInput = {
    id: queryActivities(uid).doc().id,
    userId: uid,
    name,
    sourceId: source?.provider ?? null,
    externalId: source?.externalId ?? null,
    sourceKeys: source ? [getSourceKey(source.provider, source.externalId)] : [],
    utcOffsetMin: metadata.utcOffsetMin ?? getUtcOffsetMin(new Date(metadata.startAt), timeZone),
    isPrivate: source?.isPrivate ?? false,
    recording: { ...metadata, name },
    recordedSpan: getRecordedSpan(recording),
    recordingQuality: getRecordingQuality(recording),
    edits: NO_ANALYSIS_EDITS,
    score: null,
    scoreParts: null,
    streamVersion: createHash('sha256')
      .update(streamData)
      .digest('hex')
      .slice(0, STREAM_VERSION_LENGTH),
  };
  return { input, stream, streamData };
}

/**
 * `stored` with what either copy knows about the activity: a name, a source, and that it is
 * private, virtual or by e-bike.
 */
export function mergeMetadata(stored: ActivityInput, duplicate: ActivityInput): ActivityInput {
  return {
    ...stored,
    name: stored.name ?? duplicate.name,
    sourceId: stored.sourceId ?? duplicate.sourceId,
    externalId: stored.externalId ?? duplicate.externalId,
    sourceKeys: [...new Set([...stored.sourceKeys, ...duplicate.sourceKeys])],
    isPrivate: stored.isPrivate || duplicate.isPrivate,
    recording: {
      ...stored.recording,
      isVirtual: stored.recording.isVirtual || duplicate.recording.isVirtual,
      isEBike: stored.recording.isEBike || duplicate.recording.isEBike,
    },
  };
}

/** `stored` with the incoming recording. It keeps its ID and edits; the crop keeps its instants. */
export function replaceRecording(
  stored: ActivityInput,
  { input, stream }: IncomingRecording,
): ActivityInput {
  const shiftSec = stored.recordedSpan.startEpochSec - input.recordedSpan.startEpochSec;
  const crop = stored.edits.crop && {
    startSec: Math.max(0, stored.edits.crop.startSec + shiftSec),
    endSec: stored.edits.crop.endSec + shiftSec,
  };
  const { isVirtual, isEBike } = stored.recording;
  return {
    ...stored,
    recording: { ...input.recording, isVirtual, isEBike },
    recordedSpan: input.recordedSpan,
    recordingQuality: input.recordingQuality,
    streamVersion: input.streamVersion,
    utcOffsetMin: input.recording.utcOffsetMin ?? stored.utcOffsetMin,
    edits: { ...stored.edits, crop: crop && isValidCrop(stream, crop) ? crop : null },
  };
}
