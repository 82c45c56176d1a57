import type { Coordinate } from '@tornante/core/geometry/coordinate';

import { SetupError } from '../../dev/backend/prerequisites';

/** Samples along one side of a cell. Valhalla reads only the 1 arc-second size. */
export const ONE_ARC_SECOND_SIZE = 3601;
const THREE_ARC_SECOND_SIZE = 1201;

export const VOID_SAMPLE = -32768;
const MAX_VOID_SHARE = 0.2;
const ALTITUDE_RANGE_M = { min: -499, max: 9000 };

/** One square degree of SRTM samples in meters, row by row from the north-west corner. */
export interface ElevationGrid {
  size: number;
  samples: Int16Array;
}

/** The SRTM name of the cell that holds a coordinate, such as `N42E001`. */
export function getCellName({ lat, lng }: Coordinate): string {
  const latitude = String(Math.abs(Math.floor(lat))).padStart(2, '0');
  const longitude = String(Math.abs(Math.floor(lng))).padStart(3, '0');
  return `${lat < 0 ? 'S' : 'N'}${latitude}${lng < 0 ? 'W' : 'E'}${longitude}`;
}

function checkSamples(samples: Int16Array, fileName: string): void {
  let voidCount = 0;
  for (const sample of samples) {
    if (sample === VOID_SAMPLE) voidCount++;
    else if (sample < ALTITUDE_RANGE_M.min || sample > ALTITUDE_RANGE_M.max) {
      throw new SetupError(
        `${fileName} holds an altitude of ${sample} m; expected big-endian 16-bit samples from ${ALTITUDE_RANGE_M.min} to ${ALTITUDE_RANGE_M.max} m`,
      );
    }
  }
  if (voidCount > samples.length * MAX_VOID_SHARE) {
    const voidPct = Math.round((voidCount / samples.length) * 100);
    throw new SetupError(
      `${fileName} has no data for ${voidPct}% of its samples; use a void-filled file`,
    );
  }
  if (samples.every((sample) => sample === 0)) {
    throw new SetupError(`${fileName} holds only zeros`);
  }
}

export function decodeHgt(bytes: Uint8Array, fileName: string): ElevationGrid {
  const size = Math.sqrt(bytes.length / 2);
  if (size !== ONE_ARC_SECOND_SIZE && size !== THREE_ARC_SECOND_SIZE) {
    throw new SetupError(
      `${fileName} has ${bytes.length} bytes; expected ${2 * ONE_ARC_SECOND_SIZE ** 2} (1 arc-second) or ${2 * THREE_ARC_SECOND_SIZE ** 2} (3 arc-seconds)`,
    );
  }
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const samples = new Int16Array(size * size);
  for (let index = 0; index < samples.length; index++) samples[index] = view.getInt16(2 * index);
  checkSamples(samples, fileName);
  return { size, samples };
}

export function encodeHgt({ samples }: ElevationGrid): Uint8Array {
  const view = new DataView(new ArrayBuffer(samples.byteLength));
  for (let index = 0; index < samples.length; index++) view.setInt16(2 * index, samples[index]);
  return new Uint8Array(view.buffer);
}

/** Interpolates across each run of voids in one row or column; a run at an end repeats its neighbor. */
function fillLine({ size, samples }: ElevationGrid, firstIndex: number, stride: number): void {
  const getIndex = (position: number): number => firstIndex + position * stride;
  let before = -1;
  for (let after = 0; after <= size; after++) {
    if (after < size && samples[getIndex(after)] === VOID_SAMPLE) continue;
    if (before < 0 && after === size) return;
    const beforeM = samples[getIndex(before < 0 ? after : before)];
    const afterM = samples[getIndex(after === size ? before : after)];
    for (let position = before + 1; position < after; position++) {
      const fraction = (position - before) / (after - before);
      samples[getIndex(position)] = Math.round(beforeM + (afterM - beforeM) * fraction);
    }
    before = after;
  }
}

/** Valhalla would put a road that crosses a void at -500 m. Changes `grid` in place. */
export function fillVoids(grid: ElevationGrid): void {
  for (let row = 0; row < grid.size; row++) fillLine(grid, row * grid.size, 1);
  // Only rows without any sample are left.
  if (!grid.samples.includes(VOID_SAMPLE)) return;
  for (let column = 0; column < grid.size; column++) fillLine(grid, column, grid.size);
}

/** Bilinear resampling of a grid without voids. */
export function resampleGrid({ size, samples }: ElevationGrid, outputSize: number): ElevationGrid {
  const output = new Int16Array(outputSize * outputSize);
  const scale = (size - 1) / (outputSize - 1);
  for (let row = 0; row < outputSize; row++) {
    const top = Math.min(Math.floor(row * scale), size - 2);
    const rowFraction = row * scale - top;
    for (let column = 0; column < outputSize; column++) {
      const left = Math.min(Math.floor(column * scale), size - 2);
      const columnFraction = column * scale - left;
      const upperIndex = top * size + left;
      const lowerIndex = upperIndex + size;
      const upperM =
        samples[upperIndex] + (samples[upperIndex + 1] - samples[upperIndex]) * columnFraction;
      const lowerM =
        samples[lowerIndex] + (samples[lowerIndex + 1] - samples[lowerIndex]) * columnFraction;
      output[row * outputSize + column] = Math.round(upperM + (lowerM - upperM) * rowFraction);
    }
  }
  return { size: outputSize, samples: output };
}
