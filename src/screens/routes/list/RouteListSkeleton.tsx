import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/common/Card';
import { Skeleton, SkeletonBlock, SkeletonLine } from '../../../components/common/Skeleton';
import { SPACING } from '../../../theme/tokens';
import { ROUTE_THUMBNAIL_SIZE } from './RouteCard';

const CARD_COUNT = 3;

export function RouteListSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.list}>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} padding="none" style={styles.card}>
          <SkeletonBlock width={ROUTE_THUMBNAIL_SIZE} height={ROUTE_THUMBNAIL_SIZE} />
          <View style={styles.lines}>
            <SkeletonLine width="70%" />
            <SkeletonLine width="50%" />
            <SkeletonLine width="60%" />
            <SkeletonBlock height={4} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  card: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: SPACING.md },
  lines: { flex: 1, gap: SPACING.sm },
});
