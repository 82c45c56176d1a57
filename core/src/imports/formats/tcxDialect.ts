import { AppError } from '../../api/AppError';
import { assertActivityCount } from '../importLimits';
import type { RawField, RawSample } from '../normalizeSamples';
import { NO_DEVICE_TOTALS } from '../recording';
import { createParsedActivity, createRawSample, type ParsedActivity } from './parsedActivity';
import type { XmlDialect } from './xmlDialect';
import { parseXmlNumber, parseXmlTimestamp } from './xmlValues';

const FIELDS_BY_ELEMENT = new Map<string, RawField>([
  ['latitudedegrees', 'lat'],
  ['longitudedegrees', 'lng'],
  ['altitudemeters', 'altM'],
  ['distancemeters', 'distanceM'],
  // The only Value element inside a Trackpoint is that of HeartRateBpm.
  ['value', 'hr'],
  ['cadence', 'cadence'],
  ['runcadence', 'cadence'],
  ['speed', 'speedMPerSec'],
  ['watts', 'powerW'],
]);

function addLapTotal(
  { deviceTotals }: ParsedActivity,
  total: 'movingSec' | 'distanceM',
  text: string,
): void {
  deviceTotals[total] = (deviceTotals[total] ?? 0) + (parseXmlNumber(text) ?? 0);
}

export function createTcxDialect(): XmlDialect {
  const activities: ParsedActivity[] = [];
  let activity: ParsedActivity | null = null;
  let sample: RawSample | null = null;
  let hasCourse = false;

  return {
    openElement(name, attributes) {
      if (name === 'trackpoint') {
        sample = createRawSample();
      } else if (name === 'lap') {
        activity?.lapStartsEpochSec.push(parseXmlTimestamp(attributes.StartTime).epochSec);
      } else if (name === 'activity') {
        activity = { ...createParsedActivity('tcx'), sportLabel: attributes.Sport ?? '' };
        assertActivityCount(activities.push(activity));
      } else if (name === 'course') {
        hasCourse = true;
      }
    },

    closeElement(name, text, parentName) {
      if (activity === null) return;
      if (sample === null) {
        if (parentName === 'lap' && name === 'totaltimeseconds') {
          addLapTotal(activity, 'movingSec', text);
        } else if (parentName === 'lap' && name === 'distancemeters') {
          addLapTotal(activity, 'distanceM', text);
        } else if (parentName === 'creator' && name === 'name') {
          activity.creator = text;
        } else if (name === 'activity') {
          activity = null;
        }
      } else if (name === 'trackpoint') {
        activity.samples.push(sample);
        sample = null;
      } else if (name === 'time') {
        const { epochSec, utcOffsetMin } = parseXmlTimestamp(text);
        sample.epochSec = epochSec;
        activity.utcOffsetMin ??= utcOffsetMin;
      } else {
        const field = FIELDS_BY_ELEMENT.get(name);
        if (field) sample[field] = parseXmlNumber(text);
      }
    },

    listActivities() {
      if (activities.length === 0 && hasCourse) {
        throw new AppError('fileIsCourse', 'The TCX file has a Course and no Activity');
      }
      // The lap totals of a truncated file include samples that it no longer holds.
      if (activity) activity.deviceTotals = { ...NO_DEVICE_TOTALS };
      return activities;
    },
  };
}
