import { deflateSync, inflateSync } from 'fflate';

import type { Stream, TimeRange } from './recording';
import {
  buildChannels,
  CHANNEL_SCALES,
  STREAM_CHANNELS,
  type StreamChannel,
} from './streamChannels';

/**
 * Format 1 is this byte, then a deflated sequence of columns: `tSec`, each of `STREAM_CHANNELS`
 * (empty if absent), the pause boundaries and the lap starts. A column is its length and then one
 * varint per value: 0 for NaN, otherwise 1 + the zigzag-encoded difference from the prediction.
 */
const FORMAT_VERSION = 1;

/** These change steadily, so the prediction repeats the previous step. Others repeat the value. */
const STEADY_CHANNELS: StreamChannel[] = ['distanceM', 'lat', 'lng'];

const MISSING_VALUE_CODE = 0;

// The varint and zigzag functions multiply and divide because shifts stop at 32 bits.
function writeVarint(bytes: number[], value: number): void {
  let rest = value;
  for (; rest >= 128; rest = Math.floor(rest / 128)) bytes.push(128 + (rest % 128));
  bytes.push(rest);
}

function createVarintReader(bytes: Uint8Array): () => number {
  let offset = 0;
  return () => {
    for (let value = 0, factor = 1; offset < bytes.length; factor *= 128) {
      const byte = bytes[offset++];
      if (byte < 128) return value + byte * factor;
      value += (byte - 128) * factor;
    }
    throw new RangeError(`Stream data ends inside a value at offset ${offset}`);
  };
}

function encodeZigzag(value: number): number {
  return value < 0 ? -2 * value - 1 : 2 * value;
}

function decodeZigzag(code: number): number {
  return code & 1 ? -(code + 1) / 2 : code / 2;
}

function writeColumn(
  bytes: number[],
  values: Float64Array | number[],
  scale = 1,
  isSteady = false,
): void {
  writeVarint(bytes, values.length);
  let previous = 0;
  let step = 0;
  for (const value of values) {
    if (Number.isNaN(value)) {
      bytes.push(MISSING_VALUE_CODE);
      continue;
    }
    const scaled = Math.round(value * scale);
    writeVarint(bytes, 1 + encodeZigzag(scaled - previous - step));
    if (isSteady) step = scaled - previous;
    previous = scaled;
  }
}

function readColumn(readVarint: () => number, scale = 1, isSteady = false): Float64Array {
  const values = new Float64Array(readVarint());
  let previous = 0;
  let step = 0;
  for (let index = 0; index < values.length; index++) {
    const code = readVarint();
    if (code === MISSING_VALUE_CODE) {
      values[index] = NaN;
      continue;
    }
    const scaled = previous + step + decodeZigzag(code - 1);
    values[index] = scaled / scale;
    if (isSteady) step = scaled - previous;
    previous = scaled;
  }
  return values;
}

function pairBoundaries(boundariesSec: Float64Array): TimeRange[] {
  return Array.from({ length: boundariesSec.length / 2 }, (_, index) => ({
    startSec: boundariesSec[2 * index],
    endSec: boundariesSec[2 * index + 1],
  }));
}

export function encodeStream(stream: Stream): Uint8Array {
  const bytes: number[] = [];
  writeColumn(bytes, stream.tSec);
  for (const channel of STREAM_CHANNELS) {
    const isSteady = STEADY_CHANNELS.includes(channel);
    writeColumn(bytes, stream[channel] ?? [], CHANNEL_SCALES[channel], isSteady);
  }
  const pauseBoundariesSec = stream.pauses.flatMap(({ startSec, endSec }) => [startSec, endSec]);
  writeColumn(bytes, pauseBoundariesSec);
  writeColumn(bytes, stream.lapStartsSec);

  const deflated = deflateSync(new Uint8Array(bytes), { level: 3 });
  const encoded = new Uint8Array(1 + deflated.length);
  encoded[0] = FORMAT_VERSION;
  encoded.set(deflated, 1);
  return encoded;
}

export function decodeStream(encoded: Uint8Array): Stream {
  if (encoded[0] !== FORMAT_VERSION) {
    throw new RangeError(`Stream format version must be ${FORMAT_VERSION}, got ${encoded[0]}`);
  }
  const readVarint = createVarintReader(inflateSync(encoded.subarray(1)));
  return {
    tSec: readColumn(readVarint),
    ...buildChannels((channel) => {
      const isSteady = STEADY_CHANNELS.includes(channel);
      const values = readColumn(readVarint, CHANNEL_SCALES[channel], isSteady);
      return values.length > 0 ? values : null;
    }),
    pauses: pairBoundaries(readColumn(readVarint)),
    lapStartsSec: Array.from(readColumn(readVarint)),
  };
}
