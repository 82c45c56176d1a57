import type { TrackPoint } from '../geometry/track';
import { cropStream } from '../imports/cropStream';
import type { Stream } from '../imports/recording';
import { buildChannels } from '../imports/streamChannels';

function concatenateValues(parts: Float64Array[]): Float64Array {
  return Float64Array.from(parts.flatMap((part) => Array.from(part)));
}

/** Lays the parts end to end: each one starts `step` after the previous one ends. */
function chainValues(parts: Float64Array[], step: number): Float64Array[] {
  let offset = 0;
  return parts.map((part) => {
    const shiftedPart = part.map((value) => value + offset);
    offset = shiftedPart[shiftedPart.length - 1] + step;
    return shiftedPart;
  });
}

/**
 * The samples of the visible `pieces` of `stream` as one stream, with a lap per piece. Time and
 * distance skip what is hidden, because the length of a hidden stretch would locate its end.
 */
export function joinVisiblePieces(stream: Stream, pieces: TrackPoint[][]): Stream {
  const parts = pieces.map((piece) =>
    cropStream(stream, { startSec: piece[0].tSec, endSec: piece[piece.length - 1].tSec }),
  );
  const timesSec = chainValues(
    parts.map(({ tSec }) => tSec),
    1,
  );
  return {
    tSec: concatenateValues(timesSec),
    ...buildChannels((channel) => {
      if (!stream[channel]) return null;
      const values = parts.flatMap((part) => part[channel] ?? []);
      return concatenateValues(channel === 'distanceM' ? chainValues(values, 0) : values);
    }),
    pauses: parts.flatMap(({ pauses }, index) =>
      pauses.map(({ startSec, endSec }) => ({
        startSec: timesSec[index][0] + startSec,
        endSec: timesSec[index][0] + endSec,
      })),
    ),
    lapStartsSec: timesSec.map(([startSec]) => startSec),
  };
}
