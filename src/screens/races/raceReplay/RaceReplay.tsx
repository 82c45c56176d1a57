import { interpolateSeries } from '@tornante/core/numeric/sortedSearch';
import { findDecidingStretch } from '@tornante/core/replay/decidingStretch';
import { computeCheckpointGapsSec, getRacerDistanceM } from '@tornante/core/replay/raceTimeline';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { ElevationProfile } from '../../../components/charts/ElevationProfile';
import { useSegmentSummary } from '../../../components/gauntlets/useSegmentSummary';
import { SPACING } from '../../../theme/tokens';
import { FullMapLayout } from '../FullMapLayout';
import { PlaybackControls } from '../playback/PlaybackControls';
import { usePlayback } from '../playback/usePlayback';
import { DecidingStretchCard } from './DecidingStretchCard';
import { GapChart } from './GapChart';
import { GhostPicker } from './GhostPicker';
import { RaceOrder } from './RaceOrder';
import { RacePosition } from './RacePosition';
import { StartModeButton } from './StartModeButton';
import { useRaceLineup, type RaceField } from './useRaceLineup';
import { useRaceMap } from './useRaceMap';

/** The chart's share of the window's height, which keeps it whole on a small phone. */
const CHART_HEIGHT_FRACTION = 0.125;

interface RaceReplayProps {
  title: string;
  field: RaceField;
  /** The picker's heading above the efforts of others. */
  othersTitle: string;
  /** Shown below the chart, such as when there is nobody to race. */
  notice: ReactNode;
  /** In place of the picker while there is nobody to pick. */
  emptyAction?: ReactNode;
}

/** The replay of a climb race or a Gauntlet. */
export function RaceReplay({
  title,
  field,
  othersTitle,
  notice,
  emptyAction,
}: RaceReplayProps): ReactElement {
  const { t } = useTranslation();
  const { segment, reference } = field;
  const summary = useSegmentSummary(segment);
  const lineup = useRaceLineup(field);
  const { racers, timeline, rival, startMode } = lineup;
  const playback = usePlayback(timeline.durationSec);
  const { timeSec } = playback;
  const stretch = useMemo(
    () =>
      rival
        ? findDecidingStretch(segment, computeCheckpointGapsSec(timeline, racers.indexOf(rival)))
        : null,
    [segment, timeline, racers, rival],
  );
  const markedStretch = stretch?.isWholeSegment ? null : stretch;
  const map = useRaceMap(segment, lineup, markedStretch, timeSec);

  function seekToDistance(distanceM: number): void {
    const { checkpointDistancesM, racerTimesSec } = timeline;
    playback.seekTo(interpolateSeries(checkpointDistancesM, racerTimesSec[0], distanceM));
  }

  function playFromDistance(distanceM: number): void {
    seekToDistance(distanceM);
    playback.setIsPlaying(true);
  }

  const chartProps = {
    height: Math.round(useWindowDimensions().height * CHART_HEIGHT_FRACTION),
    cursor: useDerivedValue(() => getRacerDistanceM(timeline, 0, timeSec.get())),
    onScrub: seekToDistance,
  };

  return (
    <FullMapLayout
      title={title}
      subtitle={startMode ? `${summary} · ${t(`races.race.startModes.${startMode}`)}` : summary}
      map={map}
      noMapMessage={t('races.gauntlet.courseErased')}
      footer={<PlaybackControls playback={playback} />}
    >
      <View style={styles.header}>
        <View style={styles.titleRow}>
          <RacePosition segment={segment} timeline={timeline} playback={playback} />
          {startMode && <StartModeButton startMode={startMode} onChange={lineup.setStartMode} />}
          {field.candidates.length > 0 ? (
            <GhostPicker othersTitle={othersTitle} candidates={field.candidates} lineup={lineup} />
          ) : (
            emptyAction
          )}
        </View>
        <RaceOrder lineup={lineup} playback={playback} />
      </View>
      {rival && (
        <>
          <GapChart segment={segment} lineup={lineup} stretch={markedStretch} {...chartProps} />
          <DecidingStretchCard
            reference={reference}
            rival={rival}
            stretch={stretch}
            onPlayFrom={playFromDistance}
          />
        </>
      )}
      {!rival && segment.altitudesM && (
        <ElevationProfile
          distancesM={timeline.checkpointDistancesM}
          elevationsM={segment.altitudesM}
          hasGradeColors
          {...chartProps}
        />
      )}
      {notice}
    </FullMapLayout>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
