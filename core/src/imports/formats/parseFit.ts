import { secondsInMinute } from 'date-fns/constants';

import { AppError } from '../../api/AppError';
import { assertActivityCount } from '../importLimits';
import type { RawSample } from '../normalizeSamples';
import type { TimeRange } from '../recording';
import {
  decodeFitMessages,
  readEpochSec,
  readNumber,
  readText,
  type FitMessage,
  type FitMessages,
} from './fitMessages';
import { MAX_UTC_OFFSET_MIN, type ParsedActivity } from './parsedActivity';

const COMPRESSED_DISTANCE_UNITS_PER_M = 16;
const COMPRESSED_DISTANCE_MODULUS = 4096;
const UTC_OFFSET_STEP_MIN = 15;

/** Old watches pack a rolling 12-bit distance into the last one and a half bytes of a field. */
function createCompressedDistanceReader(): (field: unknown) => number | null {
  let totalUnits = 0;
  return (field) => {
    if (!Array.isArray(field) || field.every((byte) => byte === null)) return null;
    // The decoder reports a byte of 0xff as null.
    const [, middleByte, highByte] = field.map((byte) => readNumber(byte) ?? 0xff);
    const units = (middleByte >> 4) | (highByte << 4);
    totalUnits += (units - totalUnits) & (COMPRESSED_DISTANCE_MODULUS - 1);
    return totalUnits / COMPRESSED_DISTANCE_UNITS_PER_M;
  };
}

function readSamples(records: FitMessage[]): RawSample[] {
  const readCompressedDistance = createCompressedDistanceReader();
  return records.map((record) => ({
    epochSec: readEpochSec(record.timestamp),
    lat: readNumber(record.position_lat),
    lng: readNumber(record.position_long),
    altM: readNumber(record.enhanced_altitude ?? record.altitude),
    distanceM:
      readNumber(record.distance) ?? readCompressedDistance(record.compressed_speed_distance),
    speedMPerSec: readNumber(record.enhanced_speed ?? record.speed),
    powerW: readNumber(record.power),
    hr: readNumber(record.heart_rate),
    cadence: readNumber(record.cadence),
  }));
}

function readTimerStops(events: FitMessage[]): TimeRange[] {
  const stops: TimeRange[] = [];
  let stopStartSec: number | null = null;
  for (const { event, event_type: eventType, timestamp } of events) {
    const epochSec = readEpochSec(timestamp);
    if (event !== 'timer' || Number.isNaN(epochSec)) continue;
    if (readText(eventType).startsWith('stop')) {
      stopStartSec ??= epochSec;
    } else if (eventType === 'start' && stopStartSec !== null) {
      stops.push({ startSec: stopStartSec, endSec: epochSec });
      stopStartSec = null;
    }
  }
  return stops;
}

function readUtcOffsetMin(activity: FitMessage = {}): number | null {
  const offsetSec = readEpochSec(activity.local_timestamp) - readEpochSec(activity.timestamp);
  const stepCount = Math.round(offsetSec / secondsInMinute / UTC_OFFSET_STEP_MIN);
  const offsetMin = stepCount * UTC_OFFSET_STEP_MIN;
  // Some programs copy UTC into the local timestamp, so an offset of 0 says nothing.
  return offsetMin !== 0 && Math.abs(offsetMin) <= MAX_UTC_OFFSET_MIN ? offsetMin : null;
}

/** Unlike `assertActivityFit`, this also finds a file_id that is not the first message. */
function assertActivityFile(fileType: unknown): void {
  if (fileType === 'course') throw new AppError('fileIsCourse', 'FIT file type is course');
  if (fileType !== undefined && fileType !== 'activity') {
    throw new AppError('fileNotActivity', `FIT file type is ${fileType}`);
  }
}

/** The sub-sport describes the sport only where the sport itself is a broad category. */
function readSportLabel({ sport, sub_sport: subSport }: FitMessage = {}): string {
  return [sport, subSport]
    .map(readText)
    .filter((word) => !['', 'generic', 'all', 'multisport'].includes(word))
    .join(' ');
}

/** A file that was cut off before its session message still has one implicit session. */
function listSessions({ sessions, sports, laps }: FitMessages): FitMessage[] {
  // Some devices write the same session more than once; the last copy is the complete one.
  const sessionsByStart = new Map(
    sessions.map((session) => [readEpochSec(session.start_time), session]),
  );
  sessionsByStart.delete(NaN);
  if (sessionsByStart.size > 1) {
    return [...sessionsByStart].sort(([a], [b]) => a - b).map(([, session]) => session);
  }
  const { sport, sub_sport } = sports[0] ?? laps[0] ?? {};
  return [{ sport, sub_sport, ...sessions[sessions.length - 1] }];
}

/** One activity per session. A session's samples reach up to the start of the next one. */
export function parseFit(bytes: Uint8Array): ParsedActivity[] {
  const messages = decodeFitMessages(bytes);
  const [fileId = {}] = messages.file_ids;
  assertActivityFile(fileId.type);
  const sessions = listSessions(messages);
  assertActivityCount(sessions.length);
  const samples = readSamples(messages.records);
  const timerStops = readTimerStops(messages.events);
  const lapStartsEpochSec = messages.laps.map((lap) => readEpochSec(lap.start_time));

  return sessions.map((session, index) => {
    const nextSession = sessions[index + 1];
    const startSec = index === 0 ? -Infinity : readEpochSec(session.start_time);
    const endSec = nextSession ? readEpochSec(nextSession.start_time) : Infinity;
    const sportLabel = readSportLabel(session);
    return {
      format: 'fit',
      name: null,
      sportLabel,
      creator: readText(fileId.manufacturer),
      utcOffsetMin: readUtcOffsetMin(messages.activity),
      deviceTotals: {
        distanceM: readNumber(session.total_distance),
        movingSec: readNumber(session.total_timer_time),
        elevGainM: readNumber(session.total_ascent),
      },
      samples: samples.filter(({ epochSec }) => epochSec >= startSec && epochSec < endSec),
      timerStops,
      lapStartsEpochSec,
    };
  });
}
