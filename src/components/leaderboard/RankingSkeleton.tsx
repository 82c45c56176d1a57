import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { Card } from '../common/Card';
import { Skeleton, SkeletonBlock, SkeletonCircle, SkeletonLine } from '../common/Skeleton';
import { PEDESTAL_HEIGHTS, PODIUM_COLUMN_ORDER } from './LeaderboardPodium';

export function RankingSkeleton({ rowCount = 3 }: { rowCount?: number }): ReactElement {
  return (
    <Skeleton>
      <Card padding="compact" style={styles.podium}>
        {PODIUM_COLUMN_ORDER.map((index) => (
          <View key={index} style={styles.column}>
            <SkeletonCircle size={index === 0 ? 64 : 52} />
            <SkeletonLine width="70%" />
            <SkeletonLine width="50%" />
            <SkeletonBlock height={PEDESTAL_HEIGHTS[index]} />
          </View>
        ))}
      </Card>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonCircle size={36} />
          <View style={styles.name}>
            <SkeletonLine width="65%" />
          </View>
          <SkeletonLine width={56} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  podium: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.xs },
  name: { flex: 1 },
});
