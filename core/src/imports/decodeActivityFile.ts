import { classifySport } from '../analysis/speedClassification';
import { AppError, hasErrorCode } from '../api/AppError';
import { sumValues } from '../numeric/statistics';
import { detectFileFormat } from './fileFormat';
import { gunzipActivityFile } from './formats/gunzip';
import type { ParsedActivity } from './formats/parsedActivity';
import { parseFit } from './formats/parseFit';
import { parseXml } from './formats/parseXml';
import { describeSport, normalizeSportLabel } from './formats/sportLabel';
import {
  assertActivityCount,
  assertByteCount,
  assertSampleCount,
  MAX_FIT_BYTES,
  MAX_XML_BYTES,
} from './importLimits';
import { normalizeSamples } from './normalizeSamples';
import type { Recording } from './recording';

const MAX_SPORT_LABEL_LENGTH = 40;

function parseContent(content: Uint8Array): ParsedActivity[] {
  if (content.length === 0) throw new AppError('fileEmpty', 'The file has no content');
  const format = detectFileFormat(content);
  if (format === 'fit') {
    assertByteCount(content.length, MAX_FIT_BYTES);
    return parseFit(content);
  }
  if (format === 'xml') {
    assertByteCount(content.length, MAX_XML_BYTES);
    return parseXml(content);
  }
  throw new AppError('fileFormatUnsupported', `Expected FIT or XML content, got ${format}`);
}

function decompressFile(bytes: Uint8Array): Uint8Array {
  return detectFileFormat(bytes) === 'gzip' ? gunzipActivityFile(bytes) : bytes;
}

function buildRecording(activity: ParsedActivity): Recording {
  const { format, utcOffsetMin, deviceTotals } = activity;
  const sportLabel = activity.sportLabel.trim().slice(0, MAX_SPORT_LABEL_LENGTH);
  const { sport, isVirtual, isEBike } = describeSport(sportLabel, activity.creator);
  // FIT takes its sports from a fixed list, while an unknown word in XML can mean anything.
  if (sport === 'unsupported' || (sport === null && format === 'fit' && sportLabel !== '')) {
    throw new AppError('sportUnsupported', `Sport "${sportLabel}" is not a ride, run or walk`, {
      // FIT adds a sub-sport after a space, as in "swimming lap_swimming".
      sport: normalizeSportLabel(format === 'fit' ? sportLabel.split(' ')[0] : sportLabel),
    });
  }
  const { startAt, stream } = normalizeSamples(activity.samples, activity);
  return {
    format,
    sport: sport ?? classifySport(stream),
    name: activity.name,
    startAt,
    utcOffsetMin,
    isVirtual,
    isEBike,
    isManual: false,
    isPowerEstimated: false,
    deviceTotals,
    stream,
  };
}

/**
 * The rides, runs and walks in a FIT, GPX or TCX file, plain or gzipped: at least one. Throws an
 * AppError that names the cause otherwise. For the server only, as it loads the parsers.
 */
export function decodeActivityFile(bytes: Uint8Array): Recording[] {
  const activities = parseContent(decompressFile(bytes));
  assertActivityCount(activities.length);
  assertSampleCount(sumValues(activities.map(({ samples }) => samples.length)));
  const recordings: Recording[] = [];
  let refusal: AppError | undefined;
  for (const activity of activities) {
    try {
      recordings.push(buildRecording(activity));
    } catch (error) {
      // The swim of a triathlon does not stop its ride and run from importing.
      if (!hasErrorCode(error, 'sportUnsupported', 'noSamples')) throw error;
      refusal ??= error;
    }
  }
  if (recordings.length > 0) return recordings;
  throw refusal ?? new AppError('noSamples', 'The file holds no activity');
}
