import { FitEncoder, type FitEncoderField } from 'fit-file-parser/encoder';

import type { Sport } from '../../users/user';
import type { Cue, Route } from '../route';
import { estimateDurationSec } from '../routeDuration';
import { buildRouteTrack, findNearestPointIndex, type RouteTrack } from '../routeTrack';
import {
  createAltitudeField,
  createDegreesField,
  createDistanceField,
  createDurationField,
  createEnumField,
  createNameField,
  createUint16Field,
  createUint32Field,
} from './fitFields';
import { TURN_DIRECTIONS } from './turnDirection';

// Numbers of the FIT profile.
const MESSAGE = { fileId: 0, lap: 19, record: 20, event: 21, course: 31, coursePoint: 32 };
const FIELD = {
  timestamp: 253,
  messageIndex: 254,
  fileId: { type: 0, manufacturer: 1, product: 2, timeCreated: 4 },
  course: { sport: 4, name: 5 },
  lap: {
    startTime: 2,
    startLat: 3,
    startLng: 4,
    endLat: 5,
    endLng: 6,
    elapsedTime: 7,
    timerTime: 8,
    distance: 9,
    ascent: 21,
    descent: 22,
  },
  event: { event: 0, eventType: 1 },
  record: { lat: 0, lng: 1, altitude: 2, distance: 5 },
  coursePoint: { timestamp: 1, lat: 2, lng: 3, distance: 4, type: 5, name: 6 },
};
const COURSE_FILE_TYPE = 6;
const DEVELOPMENT_MANUFACTURER = 255;
const TIMER_EVENT = 0;
const EVENT_TYPE = { start: 0, stopDisableAll: 9 };
const FIT_SPORTS: Record<Sport, number> = { ride: 2, run: 1, walk: 11 };
const POINT_TYPE = { generic: 0, left: 6, right: 7, straight: 8 };

/** Many head units stop prompting after this many course points. */
const HEAD_UNIT_POINT_LIMIT = 200;

interface TimedTrack extends RouteTrack {
  /** FIT seconds, strictly ascending. */
  timestamps: number[];
}

/** Paces the track evenly over the estimated duration, with at least a second between records. */
function buildTimedTrack(route: Route): TimedTrack {
  const track = buildRouteTrack(route);
  const startTimestamp = FitEncoder.toFitTimestamp(new Date(route.updatedAt));
  const secPerMeter = estimateDurationSec(route, route.sport) / route.distanceM;
  let timestamp = startTimestamp - 1;
  const timestamps = track.distanceM.map((distanceM) => {
    timestamp = Math.max(timestamp + 1, startTimestamp + Math.round(distanceM * secPerMeter));
    return timestamp;
  });
  return { ...track, timestamps };
}

/** A route with too many cues gives up those that need no turn. A turn is never dropped. */
function selectCues(cues: Cue[]): Cue[] {
  if (cues.length <= HEAD_UNIT_POINT_LIMIT) return cues;
  return cues.filter(({ maneuver }) => !['start', 'straight', 'finish'].includes(maneuver));
}

function buildLapFields(route: Route, track: TimedTrack): FitEncoderField[] {
  const lastIndex = track.timestamps.length - 1;
  const durationSec = track.timestamps[lastIndex] - track.timestamps[0];
  return [
    createUint32Field(FIELD.timestamp, track.timestamps[0]),
    createUint32Field(FIELD.lap.startTime, track.timestamps[0]),
    createDegreesField(FIELD.lap.startLat, track.lat[0]),
    createDegreesField(FIELD.lap.startLng, track.lng[0]),
    createDegreesField(FIELD.lap.endLat, track.lat[lastIndex]),
    createDegreesField(FIELD.lap.endLng, track.lng[lastIndex]),
    createDurationField(FIELD.lap.elapsedTime, durationSec),
    createDurationField(FIELD.lap.timerTime, durationSec),
    createDistanceField(FIELD.lap.distance, track.distanceM[lastIndex]),
    createUint16Field(FIELD.lap.ascent, route.elevGainM),
    createUint16Field(FIELD.lap.descent, route.elevLossM),
  ];
}

function buildTimerFields(timestamp: number, eventType: number): FitEncoderField[] {
  return [
    createUint32Field(FIELD.timestamp, timestamp),
    createEnumField(FIELD.event.event, TIMER_EVENT),
    createEnumField(FIELD.event.eventType, eventType),
  ];
}

function buildRecordFields(track: TimedTrack, index: number): FitEncoderField[] {
  return [
    createUint32Field(FIELD.timestamp, track.timestamps[index]),
    createDegreesField(FIELD.record.lat, track.lat[index]),
    createDegreesField(FIELD.record.lng, track.lng[index]),
    createAltitudeField(FIELD.record.altitude, track.altM[index]),
    createDistanceField(FIELD.record.distance, track.distanceM[index]),
  ];
}

/** Head units match a course point to the track by its time, position and distance. */
function buildCoursePointFields(track: TimedTrack, index: number, cue: Cue): FitEncoderField[] {
  return [
    createUint32Field(FIELD.coursePoint.timestamp, track.timestamps[index]),
    createDegreesField(FIELD.coursePoint.lat, track.lat[index]),
    createDegreesField(FIELD.coursePoint.lng, track.lng[index]),
    createDistanceField(FIELD.coursePoint.distance, track.distanceM[index]),
    createEnumField(FIELD.coursePoint.type, POINT_TYPE[TURN_DIRECTIONS[cue.maneuver]]),
    createNameField(FIELD.coursePoint.name, cue.label),
  ];
}

/** Writes each course point after its record, so that timestamps ascend through the file. */
function writeTrack(encoder: FitEncoder, track: TimedTrack, cues: Cue[]): void {
  const recordDefinitionSlot = 1;
  const coursePointDefinitionSlot = 2;
  const pointIndices = cues.map(({ distM }) => findNearestPointIndex(track, distM));
  let cueIndex = 0;
  for (let index = 0; index < track.timestamps.length; index++) {
    encoder.writeMessage(MESSAGE.record, buildRecordFields(track, index), recordDefinitionSlot);
    for (; pointIndices[cueIndex] === index; cueIndex++) {
      const fields = [
        ...buildCoursePointFields(track, index, cues[cueIndex]),
        createUint16Field(FIELD.messageIndex, cueIndex),
      ];
      encoder.writeMessage(MESSAGE.coursePoint, fields, coursePointDefinitionSlot);
    }
  }
}

/** A FIT course with a record per track point and a course point per cue. */
export function encodeFitCourse(route: Route): Uint8Array {
  const track = buildTimedTrack(route);
  const startTimestamp = track.timestamps[0];
  const endTimestamp = track.timestamps[track.timestamps.length - 1];
  const encoder = new FitEncoder();
  encoder.writeMessage(MESSAGE.fileId, [
    createEnumField(FIELD.fileId.type, COURSE_FILE_TYPE),
    createUint16Field(FIELD.fileId.manufacturer, DEVELOPMENT_MANUFACTURER),
    createUint16Field(FIELD.fileId.product, 0),
    createUint32Field(FIELD.fileId.timeCreated, startTimestamp),
  ]);
  encoder.writeMessage(MESSAGE.course, [
    createEnumField(FIELD.course.sport, FIT_SPORTS[route.sport]),
    createNameField(FIELD.course.name, route.name),
  ]);
  encoder.writeMessage(MESSAGE.lap, buildLapFields(route, track));
  encoder.writeMessage(MESSAGE.event, buildTimerFields(startTimestamp, EVENT_TYPE.start));
  writeTrack(encoder, track, selectCues(route.cues));
  encoder.writeMessage(MESSAGE.event, buildTimerFields(endTimestamp, EVENT_TYPE.stopDisableAll));
  return encoder.close();
}
