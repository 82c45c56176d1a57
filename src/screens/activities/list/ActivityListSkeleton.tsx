import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/common/Card';
import {
  Skeleton,
  SkeletonBlock,
  SkeletonCircle,
  SkeletonLine,
} from '../../../components/common/Skeleton';
import { SPACING } from '../../../theme/tokens';

const DAY_COUNT = 5;

export function ActivityListSkeleton(): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: DAY_COUNT }, (_, index) => (
        <View key={index} style={styles.day}>
          <SkeletonLine width={96} />
          <Card padding="compact" style={styles.row}>
            <SkeletonBlock width={56} height={56} />
            <View style={styles.lines}>
              <SkeletonLine width="70%" />
              <SkeletonLine width="90%" />
            </View>
            <SkeletonCircle size={42} />
          </Card>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  day: { gap: 10, paddingVertical: SPACING.xxs },
  row: { flexDirection: 'row', alignItems: 'center' },
  lines: { flex: 1, gap: SPACING.sm },
});
