import type { Stream } from './recording';

/** The optional columns of a Stream. The stored format depends on this order. */
export const STREAM_CHANNELS = [
  'distanceM',
  'lat',
  'lng',
  'altM',
  'powerW',
  'hr',
  'cadence',
] as const;
export type StreamChannel = (typeof STREAM_CHANNELS)[number];

/** Each channel holds multiples of 1 / scale, so that storing a stream loses nothing. */
export const CHANNEL_SCALES: Record<StreamChannel, number> = {
  distanceM: 10,
  lat: 1e6,
  lng: 1e6,
  altM: 10,
  powerW: 1,
  hr: 1,
  cadence: 1,
};

/** Builds all channels of a Stream, calling `createChannel` in `STREAM_CHANNELS` order. */
export function buildChannels(
  createChannel: (channel: StreamChannel) => Float64Array | null,
): Pick<Stream, StreamChannel> {
  const entries = STREAM_CHANNELS.map((channel) => [channel, createChannel(channel)]);
  return Object.fromEntries(entries) as Pick<Stream, StreamChannel>;
}

/** The stream of an activity that was entered by hand. */
export function createEmptyStream(): Stream {
  return { tSec: new Float64Array(), ...buildChannels(() => null), pauses: [], lapStartsSec: [] };
}

/** The indexes at which `values` is not NaN. */
export function listPresentIndexes(values: Float64Array): Int32Array {
  const indexes = new Int32Array(values.length);
  let count = 0;
  for (let index = 0; index < values.length; index++) {
    if (!Number.isNaN(values[index])) indexes[count++] = index;
  }
  return indexes.subarray(0, count);
}

/** The values at the ascending `indexes`, for reading only: consecutive ones are not copied. */
export function selectValues(values: Float64Array, indexes: ArrayLike<number>): Float64Array {
  const endIndex = indexes[0] + indexes.length;
  if (indexes[indexes.length - 1] === endIndex - 1) return values.subarray(indexes[0], endIndex);
  const selected = new Float64Array(indexes.length);
  for (let position = 0; position < indexes.length; position++) {
    selected[position] = values[indexes[position]];
  }
  return selected;
}
