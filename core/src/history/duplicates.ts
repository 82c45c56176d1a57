import { RECORDING_FORMATS, type Recording, type RecordingFormat } from '../imports/recording';
import type { RecordedSpan } from './yearSummary';

const MIN_OVERLAP_FRACTION = 0.8;

export interface RecordingQuality {
  channelCount: number;
  format: RecordingFormat;
  durationSec: number;
}

export function getRecordedSpan({ sport, startAt, stream, deviceTotals }: Recording): RecordedSpan {
  return {
    sport,
    startEpochSec: Math.round(Date.parse(startAt) / 1000),
    durationSec: stream.tSec.at(-1) ?? deviceTotals.movingSec ?? 0,
  };
}

export function getRecordingQuality(recording: Recording): RecordingQuality {
  const { lat, altM, powerW, hr, cadence, distanceM } = recording.stream;
  const measuredPowerW = recording.isPowerEstimated ? null : powerW;
  const channels = [lat, altM, measuredPowerW, hr, cadence, distanceM];
  return {
    channelCount: channels.filter((channel) => channel !== null).length,
    format: recording.format,
    durationSec: getRecordedSpan(recording).durationSec,
  };
}

/** The same sport, overlapping 80% of both spans. The same file therefore always matches. */
export function areDuplicateSpans(a: RecordedSpan, b: RecordedSpan): boolean {
  const overlapSec =
    Math.min(a.startEpochSec + a.durationSec, b.startEpochSec + b.durationSec) -
    Math.max(a.startEpochSec, b.startEpochSec);
  return (
    a.sport === b.sport &&
    overlapSec >= MIN_OVERLAP_FRACTION * Math.max(a.durationSec, b.durationSec)
  );
}

/** More channels win, then the format, then the longer recording. A tie keeps `stored`. */
export function isBetterRecording(candidate: RecordingQuality, stored: RecordingQuality): boolean {
  const advantage =
    candidate.channelCount - stored.channelCount ||
    RECORDING_FORMATS.indexOf(stored.format) - RECORDING_FORMATS.indexOf(candidate.format) ||
    candidate.durationSec - stored.durationSec;
  return advantage > 0;
}
