import { computeBounds } from '@tornante/core/geometry/coordinate';
import { interpolateSeries } from '@tornante/core/numeric/sortedSearch';
import { measureSegmentLine, sliceLine } from '@tornante/core/segments/segment';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ElevationProfile } from '../../../components/charts/ElevationProfile';
import { Button } from '../../../components/common/Button';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { useSegmentSummary } from '../../../components/gauntlets/useSegmentSummary';
import { buildEndpointMarkers, buildRouteLines } from '../../../components/map/routeOverlays';
import { SPACING } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { FullMapLayout } from '../FullMapLayout';
import { PlaybackControls } from '../playback/PlaybackControls';
import { usePlayback } from '../playback/usePlayback';
import { GhostMarker, RacerMarker } from '../RacerMarker';
import { GhostPicker } from './GhostPicker';
import { compareRacers, RaceAnalysis } from './RaceAnalysis';
import { RaceLanes } from './RaceLanes';
import { RacePosition } from './RacePosition';
import { useRaceLineup, type RaceField } from './useRaceLineup';
import { useRacerMotions } from './useRacerMotions';

const START_MODES = ['clock', 'together'] as const;

interface RaceReplayProps {
  title: string;
  field: RaceField;
  /** The picker's heading above the efforts of others. */
  othersTitle: string;
  /** Shown below the lanes, such as when there is nobody to race. */
  notice: ReactNode;
}

/** The replay of a climb race or a Gauntlet. */
export function RaceReplay({ title, field, othersTitle, notice }: RaceReplayProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { segment, reference } = field;
  const summary = useSegmentSummary(segment);
  const lineup = useRaceLineup(field);
  const { racers, timeline, rival, startMode } = lineup;
  const playback = usePlayback(timeline.durationSec);
  const line = useMemo(() => measureSegmentLine(segment), [segment]);
  const motions = useRacerMotions(timeline, line, playback.timeSec);
  const comparison = useMemo(
    () => rival && compareRacers(segment, reference, rival),
    [segment, reference, rival],
  );
  const stretch = comparison?.stretch?.isWholeSegment === false ? comparison.stretch : null;

  const overlays = useMemo(() => {
    const coordinates = sliceLine(line, 0, segment.lengthM);
    const stretchLines = stretch
      ? [
          {
            id: 'stretch',
            coordinates: sliceLine(line, stretch.startM, stretch.endM),
            color: colors.map.highlight,
            width: 7,
          },
        ]
      : [];
    return {
      bounds: computeBounds(coordinates),
      lines: [...buildRouteLines(colors, coordinates), ...stretchLines],
      markers: buildEndpointMarkers(colors, coordinates),
    };
  }, [line, segment, stretch, colors]);

  // Reversed, so that the reference is drawn on top.
  const layers = racers.map((racer, index) => ({ ...racer, ...motions[index], index })).reverse();
  const movingMarkers = layers.map(({ id, index, displayName, color, position }) => ({
    id: `${id}${color}`,
    position,
    view:
      index === 0 ? (
        <RacerMarker name={displayName} color={color} />
      ) : (
        <GhostMarker name={displayName} color={color} ghostIndex={index - 1} />
      ),
  }));

  return (
    <FullMapLayout
      title={title}
      subtitle={startMode ? `${summary} · ${t(`races.race.startModes.${startMode}`)}` : summary}
      map={{ ...overlays, movingMarkers, accessibilityLabel: t('races.replay.map') }}
      footer={<PlaybackControls playback={playback} />}
    >
      <View>
        <View style={styles.titleRow}>
          <RacePosition segment={segment} timeline={timeline} playback={playback} />
          {field.candidates.length > 0 && (
            <Button
              label={t('races.race.chooseGhosts')}
              accessibilityLabel={t('races.race.chooseGhostsLabel')}
              icon="people"
              variant="secondary"
              size="small"
              onPress={() => setIsPickerVisible(true)}
            />
          )}
        </View>
        <RaceLanes
          lineup={lineup}
          motions={motions}
          playback={playback}
          lengthM={segment.lengthM}
        />
      </View>
      {notice}
      {comparison && <RaceAnalysis comparison={comparison} cursorM={motions[0].distanceM} />}
      {startMode && (
        <SegmentedControl
          label={t('races.race.startMode')}
          options={START_MODES.map((value) => ({
            value,
            label: t(`races.race.startModes.${value}`),
          }))}
          value={startMode}
          onChange={lineup.setStartMode}
        />
      )}
      {segment.altitudesM && (
        <ElevationProfile
          distancesM={timeline.checkpointDistancesM}
          elevationsM={segment.altitudesM}
          height={80}
          hasGradeColors
          highlight={stretch && { startX: stretch.startM, endX: stretch.endM }}
          markers={layers.map(({ distanceM, color }) => ({ x: distanceM, color }))}
          onScrub={(scrubM) =>
            playback.seekTo(
              interpolateSeries(timeline.checkpointDistancesM, timeline.racerTimesSec[0], scrubM),
            )
          }
        />
      )}
      <GhostPicker
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        othersTitle={othersTitle}
        field={field}
        lineup={lineup}
      />
    </FullMapLayout>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginBottom: SPACING.xs,
  },
});
