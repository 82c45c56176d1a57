import { computeBounds, type Coordinate } from '@tornante/core/geometry/coordinate';
import { hasSegment } from '@tornante/core/races/gauntlet';
import type { DecidingStretch } from '@tornante/core/replay/decidingStretch';
import { getRacerDistanceM, type RaceTimeline } from '@tornante/core/replay/raceTimeline';
import {
  getLineCoordinate,
  measureSegmentLine,
  sliceLine,
  type MeasuredLine,
  type Segment,
} from '@tornante/core/segments/segment';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDerivedValue, type DerivedValue, type SharedValue } from 'react-native-reanimated';

import { buildEndpointMarkers, buildRouteLines } from '../../../components/map/routeOverlays';
import { useTheme } from '../../../theme/useTheme';
import type { FullMap } from '../FullMapLayout';
import { GhostMarker, RacerMarker } from '../RacerMarker';
import type { RaceLineup } from './useRaceLineup';

/** Null while the race has no racer with `racerIndex`. */
function useRacerPosition(
  timeline: RaceTimeline,
  line: MeasuredLine | null,
  timeSec: SharedValue<number>,
  racerIndex: number,
): DerivedValue<Coordinate | null> {
  return useDerivedValue(() =>
    line && racerIndex < timeline.racerTimesSec.length
      ? getLineCoordinate(line, getRacerDistanceM(timeline, racerIndex, timeSec.get()))
      : null,
  );
}

/** The course with `stretch` and a moving marker per racer. Null if the course has been erased. */
export function useRaceMap(
  segment: Segment,
  { racers, timeline, rival }: RaceLineup,
  stretch: DecidingStretch | null,
  timeSec: SharedValue<number>,
): FullMap | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const line = useMemo(() => (hasSegment(segment) ? measureSegmentLine(segment) : null), [segment]);
  // One for the reference and one for each of the four ghosts, since hooks cannot run in a loop.
  const positions = [
    useRacerPosition(timeline, line, timeSec, 0),
    useRacerPosition(timeline, line, timeSec, 1),
    useRacerPosition(timeline, line, timeSec, 2),
    useRacerPosition(timeline, line, timeSec, 3),
    useRacerPosition(timeline, line, timeSec, 4),
  ];

  const overlays = useMemo(() => {
    if (!line) return null;
    const coordinates = sliceLine(line, 0, segment.lengthM);
    const lines = buildRouteLines(colors, coordinates);
    if (stretch && rival) {
      const stretchCoordinates = sliceLine(line, stretch.startM, stretch.endM);
      lines.push({ id: 'stretch', coordinates: stretchCoordinates, color: rival.color, width: 7 });
    }
    const markers = buildEndpointMarkers(colors, coordinates);
    return { bounds: computeBounds(coordinates), lines, markers };
  }, [line, segment, stretch, rival, colors]);

  // Reversed, so that the reference is drawn on top.
  const movingMarkers = racers
    .map(({ id, displayName, color }, index) => ({
      id: `${id}${color}`,
      position: positions[index],
      view:
        index === 0 ? (
          <RacerMarker name={displayName} color={color} />
        ) : (
          <GhostMarker name={displayName} color={color} ghostIndex={index - 1} />
        ),
    }))
    .reverse();
  return overlays && { ...overlays, movingMarkers, accessibilityLabel: t('races.replay.map') };
}
