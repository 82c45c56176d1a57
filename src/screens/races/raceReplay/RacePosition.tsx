import { getRacerDistanceM, type RaceTimeline } from '@tornante/core/replay/raceTimeline';
import { computeGradePct, type Segment } from '@tornante/core/segments/segment';
import type { Quantity } from '@tornante/core/units/unitFormatters';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { useFormatters } from '../../../hooks/useFormatters';
import { useReadoutTimeSec, type Playback } from '../playback/usePlayback';

const GRADE_RADIUS_M = 50;

interface RacePositionProps {
  segment: Segment;
  timeline: RaceTimeline;
  playback: Playback;
}

/** How far the reference has come, and the grade there. */
export function RacePosition({ segment, timeline, playback }: RacePositionProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatHeight, formatLength, formatGrade, unitLabels } = useFormatters();
  const length = formatLength(segment.lengthM);
  // A short segment is given in metres or feet, and the position follows its unit.
  const formatPosition = (positionM: number): Quantity =>
    length.unit === unitLabels.distance ? formatDistance(positionM, 1) : formatHeight(positionM);
  const distanceM = getRacerDistanceM(timeline, 0, useReadoutTimeSec(playback));
  const gradePct = computeGradePct(
    segment,
    Math.max(0, distanceM - GRADE_RADIUS_M),
    Math.min(segment.lengthM, distanceM + GRADE_RADIUS_M),
  );
  return (
    <View accessible style={styles.position}>
      <AppText variant="heading" numberOfLines={1} adjustsFontSizeToFit style={styles.figures}>
        {t('races.race.position', {
          distance: formatPosition(distanceM).value,
          length: length.text,
        })}
      </AppText>
      {gradePct !== null && (
        <AppText variant="caption" color="textSecondary" style={styles.figures}>
          {t('races.race.gradeHere', { grade: formatGrade(gradePct) })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  position: { flex: 1 },
  figures: { fontVariant: ['tabular-nums'] },
});
