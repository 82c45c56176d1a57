import { secondsInHour } from 'date-fns/constants';

import { AppError } from '../../api/AppError';
import type { RawField, RawSample } from '../normalizeSamples';
import { splitIntoRuns } from '../outliers';
import { createParsedActivity, createRawSample, type ParsedActivity } from './parsedActivity';
import type { XmlDialect } from './xmlDialect';
import { parseXmlNumber, parseXmlTimestamp } from './xmlValues';

/** GPX has no sensor elements of its own; these are the names that the common extensions use. */
const FIELDS_BY_ELEMENT = new Map<string, RawField>([
  ['ele', 'altM'],
  ['hr', 'hr'],
  ['heartrate', 'hr'],
  ['cad', 'cadence'],
  ['cadence', 'cadence'],
  ['power', 'powerW'],
  ['powerinwatts', 'powerW'],
  ['watts', 'powerW'],
]);

/** Some programs start a new track after each pause; a longer break separates two activities. */
const MAX_TRACK_BREAK_SEC = 6 * secondsInHour;

function isSeparateActivity(previous: ParsedActivity, next: ParsedActivity): boolean {
  const breakSec =
    next.samples[0].epochSec - previous.samples[previous.samples.length - 1].epochSec;
  return Math.abs(breakSec) > MAX_TRACK_BREAK_SEC || previous.sportLabel !== next.sportLabel;
}

export function createGpxDialect(): XmlDialect {
  const tracks: ParsedActivity[] = [];
  let track = createParsedActivity('gpx');
  let sample: RawSample | null = null;
  let pointCount = 0;
  let creator = '';
  let documentName: string | null = null;

  return {
    openElement(name, attributes) {
      if (name === 'trkpt' || name === 'rtept') pointCount++;
      if (name === 'trkpt') {
        sample = createRawSample();
        sample.lat = parseXmlNumber(attributes.lat);
        sample.lng = parseXmlNumber(attributes.lon);
      } else if (name === 'trk') {
        track = createParsedActivity('gpx');
      } else if (name === 'gpx') {
        creator = attributes.creator ?? '';
      }
    },

    closeElement(name, text, parentName) {
      if (sample === null) {
        if (name === 'name' && parentName === 'trk') track.name = text;
        if (name === 'name' && parentName === 'metadata') documentName = text;
        if (name === 'type' && parentName === 'trk') track.sportLabel = text;
      } else if (name === 'trkpt') {
        if (!Number.isNaN(sample.epochSec) && track.samples.push(sample) === 1) tracks.push(track);
        sample = null;
      } else if (name === 'time') {
        const { epochSec, utcOffsetMin } = parseXmlTimestamp(text);
        sample.epochSec = epochSec;
        track.utcOffsetMin ??= utcOffsetMin;
      } else {
        const field = FIELDS_BY_ELEMENT.get(name);
        if (field) sample[field] = parseXmlNumber(text);
      }
    },

    listActivities() {
      if (tracks.length === 0 && pointCount > 1) {
        throw new AppError('fileIsCourse', `None of ${pointCount} GPX points has a track time`);
      }
      return splitIntoRuns(tracks, isSeparateActivity).map((parts) => ({
        ...parts[0],
        name: parts[0].name ?? documentName,
        creator,
        samples: parts.length === 1 ? parts[0].samples : parts.flatMap(({ samples }) => samples),
      }));
    },
  };
}
