import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { SPACING } from '../../theme/tokens';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { LeaderboardPodium } from './LeaderboardPodium';
import { PODIUM_SIZE, type RankingItem } from './rankingItem';
import { RankingRow } from './RankingRow';

interface RankingProps {
  /** Best first. */
  items: RankingItem[];
  onPressItem?: (item: RankingItem) => void;
  /** At the top of the card. */
  header?: ReactNode;
}

/** A card with a podium and the remaining rows. It is not virtualized. */
export function Ranking({ items, onPressItem, header }: RankingProps): ReactElement {
  const rowItems = items.slice(PODIUM_SIZE);
  return (
    <Card padding="none">
      <View style={styles.podium}>
        {header}
        <LeaderboardPodium items={items.slice(0, PODIUM_SIZE)} onPressItem={onPressItem} />
      </View>
      {rowItems.length > 0 && (
        <>
          <Divider />
          <View style={styles.rows}>
            {rowItems.map((item) => (
              <Animated.View key={item.id} layout={LinearTransition}>
                <RankingRow item={item} onPress={onPressItem} />
              </Animated.View>
            ))}
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  podium: { gap: SPACING.lg, padding: SPACING.lg, paddingBottom: 0 },
  rows: { padding: 6 },
});
