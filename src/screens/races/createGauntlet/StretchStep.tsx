import type { Climb } from '@tornante/core/analysis/activityAnalysis';
import { computeBounds } from '@tornante/core/geometry/coordinate';
import { decodePolyline } from '@tornante/core/geometry/polyline';
import { MAX_HIDDEN_DISTANCE_M } from '@tornante/core/privacy/privacyZones';
import { MAX_GAUNTLET_LENGTH_M, MIN_GAUNTLET_LENGTH_M } from '@tornante/core/races/gauntlet';
import {
  findTappedDistanceM,
  getClimbStretch,
  isNearTrackEnds,
  moveStretchEdge,
  type MeasuredTrack,
  type Stretch,
  type StretchEdge,
} from '@tornante/core/races/stretchSelection';
import type { Segment } from '@tornante/core/segments/segment';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ElevationProfile } from '../../../components/charts/ElevationProfile';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Chip } from '../../../components/common/Chip';
import { ChipRow } from '../../../components/common/ChipRow';
import { IconButton } from '../../../components/common/IconButton';
import { Notice } from '../../../components/common/Notice';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { StatGrid } from '../../../components/common/StatGrid';
import { buildEndpointMarkers, buildRouteLines } from '../../../components/map/routeOverlays';
import type { ActivityWithStream } from '../../../hooks/useActivityStream';
import { useFormatters } from '../../../hooks/useFormatters';
import { SPACING } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { FullMapLayout } from '../FullMapLayout';
import { useSegmentStats } from '../useSegmentStats';

const EDGES = ['startM', 'endM'] as const;
const EDGE_STEP_M = 50;

interface StretchStepProps extends ActivityWithStream {
  track: MeasuredTrack;
  stretch: Stretch;
  /** The segment of `stretch`. */
  segment: Segment;
  onChange: (stretch: Stretch) => void;
  onBack: () => void;
  onContinue: () => void;
}

export function StretchStep({
  activity,
  stream,
  track,
  stretch,
  segment,
  onChange,
  onBack,
  onContinue,
}: StretchStepProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatLength, formatGrade } = useFormatters();
  const [edge, setEdge] = useState<StretchEdge>('startM');
  const moveEdge = (targetM: number): void =>
    onChange(moveStretchEdge(track, stretch, edge, targetM));

  const trackCoordinates = useMemo(() => decodePolyline(activity.polyline), [activity.polyline]);
  const segmentCoordinates = decodePolyline(segment.segmentPolyline);
  const trackLine = {
    id: 'track',
    coordinates: trackCoordinates,
    color: colors.textTertiary,
    width: 3,
  };
  const { altM } = stream;
  const altitudesM = useMemo(
    () => altM && track.points.map(({ index }) => altM[index]),
    [altM, track],
  );

  const isTooShort = segment.lengthM < MIN_GAUNTLET_LENGTH_M;
  const isTooLong = segment.lengthM > MAX_GAUNTLET_LENGTH_M;
  function getHint(): string | null {
    if (isTooShort)
      return t('races.create.tooShort', { length: formatLength(MIN_GAUNTLET_LENGTH_M).text });
    if (isTooLong)
      return t('races.create.tooLong', { length: formatLength(MAX_GAUNTLET_LENGTH_M).text });
    if (!isNearTrackEnds(track, stretch)) return null;
    return t('races.create.nearEnds', { distance: formatLength(MAX_HIDDEN_DISTANCE_M).text });
  }
  const hint = getHint();

  function renderClimbChip(climb: Climb, index: number): ReactElement {
    const climbStretch = getClimbStretch(track, climb);
    return (
      <Chip
        key={climb.startIdx}
        icon="trending-up"
        label={t('races.create.climb', {
          number: index + 1,
          grade: formatGrade(climb.avgGradePct),
        })}
        isSelected={climbStretch.startM === stretch.startM && climbStretch.endM === stretch.endM}
        onPress={() => onChange(climbStretch)}
      />
    );
  }

  return (
    <FullMapLayout
      title={t('races.create.title')}
      subtitle={t('races.create.steps.stretch')}
      onBack={onBack}
      map={{
        bounds: computeBounds(trackCoordinates),
        lines: [trackLine, ...buildRouteLines(colors, segmentCoordinates)],
        markers: buildEndpointMarkers(colors, segmentCoordinates),
        onPress: (tap) => moveEdge(findTappedDistanceM(track, tap, stretch[edge])),
        accessibilityLabel: t('races.create.map'),
      }}
      footer={
        <Button
          label={t('common.continue')}
          isDisabled={isTooShort || isTooLong}
          onPress={onContinue}
          style={styles.continueButton}
        />
      }
    >
      <StatGrid stats={useSegmentStats(segment)} />
      <View style={styles.edgeRow}>
        <IconButton
          icon="remove"
          variant="inset"
          label={t(`races.create.earlier.${edge}`)}
          onPress={() => moveEdge(stretch[edge] - EDGE_STEP_M)}
        />
        <SegmentedControl
          label={t('races.create.tapMoves')}
          options={EDGES.map((value) => ({ value, label: t(`races.create.edges.${value}`) }))}
          value={edge}
          onChange={setEdge}
          style={styles.edgeChoice}
        />
        <IconButton
          icon="add"
          variant="inset"
          label={t(`races.create.later.${edge}`)}
          onPress={() => moveEdge(stretch[edge] + EDGE_STEP_M)}
        />
      </View>
      {altitudesM && (
        <ElevationProfile
          distancesM={track.distancesM}
          elevationsM={altitudesM}
          height={56}
          highlight={{ startX: stretch.startM, endX: stretch.endM }}
          onScrub={moveEdge}
        />
      )}
      {activity.climbs.length > 0 && (
        <ChipRow isInsideGutter>{activity.climbs.map(renderClimbChip)}</ChipRow>
      )}
      {hint ? (
        <Notice tone="warning" icon="warning" message={hint} />
      ) : (
        <AppText variant="detail" color="textSecondary" align="center">
          {t('races.create.stretchHint')}
        </AppText>
      )}
    </FullMapLayout>
  );
}

const styles = StyleSheet.create({
  edgeRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  edgeChoice: { flex: 1 },
  continueButton: { marginTop: SPACING.md },
});
