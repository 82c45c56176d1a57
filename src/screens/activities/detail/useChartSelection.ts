import type { Coordinate } from '@tornante/core/geometry/coordinate';
import type { Stream } from '@tornante/core/imports/recording';
import { findFloorIndex } from '@tornante/core/numeric/sortedSearch';
import { useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { ChartRange } from '../../../components/charts/chartGeometry';
import { getSampleCoordinate } from '../streamSelection';

interface Scrub {
  x: number;
  anchorX: number;
  isDragging: boolean;
}

export interface ChartSelection {
  cursor: SharedValue<number | null>;
  cursorCoordinate: SharedValue<Coordinate | null>;
  cursorX: number | undefined;
  /** The stretch that was dragged over, with its sample indexes. Null after a tap. */
  range: (ChartRange & { startIdx: number; endIdx: number }) | null;
  isDragging: boolean;
  scrubTo: (x: number, anchorX: number) => void;
  endScrub: () => void;
  clearSelection: () => void;
}

/** The one cursor and range that all charts and the map share. `xs` is the charts' x axis. */
export function useChartSelection(stream: Stream, xs: Float64Array): ChartSelection {
  const cursor = useSharedValue<number | null>(null);
  const cursorCoordinate = useSharedValue<Coordinate | null>(null);
  const [scrub, setScrub] = useState<Scrub | null>(null);

  function getRange({ x, anchorX }: Scrub): ChartSelection['range'] {
    const [startX, endX] = [Math.min(x, anchorX), Math.max(x, anchorX)];
    const [startIdx, endIdx] = [findFloorIndex(xs, startX), findFloorIndex(xs, endX)];
    return endIdx > startIdx ? { startX, endX, startIdx, endIdx } : null;
  }

  return {
    cursor,
    cursorCoordinate,
    cursorX: scrub?.x,
    range: scrub && getRange(scrub),
    isDragging: scrub?.isDragging ?? false,
    scrubTo(x, anchorX) {
      cursor.set(x);
      cursorCoordinate.set(getSampleCoordinate(stream, findFloorIndex(xs, x)));
      setScrub({ x, anchorX, isDragging: true });
    },
    endScrub: () => setScrub((current) => current && { ...current, isDragging: false }),
    clearSelection() {
      cursor.set(null);
      cursorCoordinate.set(null);
      setScrub(null);
    },
  };
}
