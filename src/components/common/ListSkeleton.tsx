import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { ListGroup } from './ListGroup';
import { Skeleton, SkeletonBlock, SkeletonCircle, SkeletonLine } from './Skeleton';

interface ListSkeletonProps {
  rowCount?: number;
  leading?: 'thumbnail' | 'avatar';
}

export function ListSkeleton({
  rowCount = 5,
  leading = 'thumbnail',
}: ListSkeletonProps): ReactElement {
  return (
    <Skeleton>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            {leading === 'avatar' ? (
              <SkeletonCircle size={40} />
            ) : (
              <SkeletonBlock width={56} height={56} />
            )}
            <View style={styles.lines}>
              <SkeletonLine width="55%" />
              <SkeletonLine width="85%" />
            </View>
          </View>
        ))}
      </ListGroup>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  lines: { flex: 1, gap: SPACING.sm },
});
