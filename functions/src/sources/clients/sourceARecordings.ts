import { normalizeSamples, type RawSample } from '@tornante/core/imports/normalizeSamples';
import type { Recording } from '@tornante/core/imports/recording';
import { secondsInDay } from 'date-fns/constants';
import { getUnixTime } from 'date-fns/getUnixTime';
import { z } from 'zod';

import { externalInstantSchema, parseValue } from './responseParsing';
import {
  ACTIVITY_KINDS,
  buildSummaryRecording,
  decodeDownload,
  durationSchema,
  totalSchema,
  type ActivityKind,
  type ActivitySummary,
} from './summaryRecording';

const KIND_BY_SPORT_TYPE = new Map<string, ActivityKind>([
  ['Ride', ACTIVITY_KINDS.ride],
  ['GravelRide', ACTIVITY_KINDS.ride],
  ['MountainBikeRide', ACTIVITY_KINDS.ride],
  ['Handcycle', ACTIVITY_KINDS.ride],
  ['Velomobile', ACTIVITY_KINDS.ride],
  ['VirtualRide', ACTIVITY_KINDS.indoorRide],
  ['EBikeRide', ACTIVITY_KINDS.eBikeRide],
  ['EMountainBikeRide', ACTIVITY_KINDS.eBikeRide],
  ['Run', ACTIVITY_KINDS.run],
  ['TrailRun', ACTIVITY_KINDS.run],
  ['VirtualRun', ACTIVITY_KINDS.indoorRun],
  ['Walk', ACTIVITY_KINDS.walk],
  ['Hike', ACTIVITY_KINDS.walk],
]);

const summarySchema = z.object({
  name: z.string().nullish(),
  sport_type: z.string(),
  start_date: externalInstantSchema,
  /** In seconds. */
  utc_offset: z.number().gt(-secondsInDay).lt(secondsInDay).nullable().catch(null),
  distance: totalSchema,
  moving_time: durationSchema,
  total_elevation_gain: totalSchema,
  manual: z.boolean().nullish(),
  trainer: z.boolean().nullish(),
  /** False if the source estimated the power. */
  device_watts: z.boolean().nullish(),
});

const valueStreamSchema = z.object({ data: z.array(z.number().nullable()) }).optional();

/** Keyed by type. Some responses list the streams in an array instead. */
export const streamSetSchema = z.preprocess(
  (body) =>
    Array.isArray(body) ? Object.fromEntries(body.map((item) => [item?.type, item])) : body,
  z.object({
    time: z.object({ data: z.array(z.number()) }).optional(),
    latlng: z.object({ data: z.array(z.array(z.number().nullable()).nullable()) }).optional(),
    distance: valueStreamSchema,
    altitude: valueStreamSchema,
    heartrate: valueStreamSchema,
    cadence: valueStreamSchema,
    watts: valueStreamSchema,
  }),
);
export type StreamSet = z.output<typeof streamSetSchema>;

/** Null for a sport that the app lacks. */
export function parseSummary(entry: unknown): ActivitySummary | null {
  const fields = parseValue(summarySchema, entry, 'The activity');
  const kind = KIND_BY_SPORT_TYPE.get(fields.sport_type);
  if (!kind) return null;
  return {
    ...kind,
    name: fields.name ?? null,
    startAt: fields.start_date,
    utcOffsetMin: fields.utc_offset === null ? null : Math.round(fields.utc_offset / 60),
    isVirtual: kind.isVirtual || fields.trainer === true,
    isManual: fields.manual === true,
    isPowerEstimated: fields.device_watts === false,
    deviceTotals: {
      distanceM: fields.distance,
      movingSec: fields.moving_time,
      elevGainM: fields.total_elevation_gain,
    },
  };
}

function listSamples(startAt: string, streams: StreamSet): RawSample[] {
  const startEpochSec = getUnixTime(startAt);
  return (streams.time?.data ?? []).map((tSec, index) => ({
    epochSec: startEpochSec + tSec,
    lat: streams.latlng?.data[index]?.[0],
    lng: streams.latlng?.data[index]?.[1],
    distanceM: streams.distance?.data[index],
    altM: streams.altitude?.data[index],
    hr: streams.heartrate?.data[index],
    cadence: streams.cadence?.data[index],
    powerW: streams.watts?.data[index],
  }));
}

export function buildRecordings(summary: ActivitySummary, streams: StreamSet | null): Recording[] {
  if (!streams) return [buildSummaryRecording(summary)];
  return decodeDownload(summary, () => [
    {
      ...summary,
      ...normalizeSamples(listSamples(summary.startAt, streams)),
      format: 'sourceStreams',
      // The source's moving time omits standstills, while ours is timer time, as in a file.
      deviceTotals: { ...summary.deviceTotals, movingSec: null },
    },
  ]);
}
