import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MapPanel } from '../../components/common/MapPanel';
import { Skeleton, SkeletonBlock, SkeletonLine } from '../../components/common/Skeleton';
import { useBottomInset } from '../../components/common/useBottomInset';
import { createThemedStyles } from '../../theme/createThemedStyles';

export function TerritorySkeleton(): ReactElement {
  const styles = useStyles();
  const marginBottom = useBottomInset();
  return (
    <View style={styles.map}>
      <MapPanel style={[styles.panel, { marginBottom }]}>
        <Skeleton>
          <View style={styles.stats}>
            <SkeletonBlock height={44} width="28%" />
            <SkeletonBlock height={44} width="28%" />
            <SkeletonBlock height={44} width="28%" />
          </View>
          <SkeletonBlock height={8} />
          <SkeletonLine width="60%" />
          <SkeletonLine width="45%" />
        </Skeleton>
      </MapPanel>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  map: {
    flex: 1,
    justifyContent: 'flex-end',
    padding: spacing.md,
    backgroundColor: colors.map.land,
  },
  panel: { padding: spacing.lg, borderRadius: radii.sheet },
  stats: { flexDirection: 'row', justifyContent: 'space-between' },
}));
