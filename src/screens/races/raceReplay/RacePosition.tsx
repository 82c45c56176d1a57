import { getRacerDistanceM, type RaceTimeline } from '@tornante/core/replay/raceTimeline';
import { computeGradePct, type Segment } from '@tornante/core/segments/segment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Tag } from '../../../components/common/Tag';
import { useFormatters } from '../../../hooks/useFormatters';
import { SPACING } from '../../../theme/tokens';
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
  const { formatDistance, formatGrade } = useFormatters();
  const distanceM = getRacerDistanceM(timeline, 0, useReadoutTimeSec(playback));
  const gradePct = computeGradePct(
    segment,
    Math.max(0, distanceM - GRADE_RADIUS_M),
    Math.min(segment.lengthM, distanceM + GRADE_RADIUS_M),
  );
  return (
    <View style={styles.row}>
      <AppText variant="heading" style={styles.distance}>
        {t('races.race.position', {
          distance: formatDistance(distanceM, 1).value,
          length: formatDistance(segment.lengthM, 1).text,
        })}
      </AppText>
      {gradePct !== null && <Tag label={formatGrade(gradePct)} style={styles.grade} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  distance: { fontVariant: ['tabular-nums'] },
  grade: { alignSelf: 'center' },
});
