import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/common/Card';
import { Skeleton, SkeletonBlock, SkeletonLine } from '../../../components/common/Skeleton';
import { RADII, SPACING } from '../../../theme/tokens';

function ChartCardSkeleton({ chartHeight }: { chartHeight: number }): ReactElement {
  return (
    <Card>
      <SkeletonLine width="40%" />
      <View style={styles.figures}>
        {[0, 1, 2].map((index) => (
          <SkeletonBlock key={index} width="28%" height={52} />
        ))}
      </View>
      <SkeletonBlock height={chartHeight} />
    </Card>
  );
}

export function HomeSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={138} radius={RADII.card} />
      <ChartCardSkeleton chartHeight={240} />
      <ChartCardSkeleton chartHeight={76} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', justifyContent: 'space-between', marginTop: SPACING.sm },
});
