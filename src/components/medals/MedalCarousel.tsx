import type { Medal } from '@tornante/core/history/medal';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { MedalCard } from './MedalCard';

const CARD_WIDTH = 256;

interface MedalCarouselProps {
  groups: { activityId: string; medals: Medal[] }[];
  onOpenActivity?: (activityId: string) => void;
}

/** A card per activity, scrolling sideways across the screen's gutters. */
export function MedalCarousel({ groups, onOpenActivity }: MedalCarouselProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={CARD_WIDTH + SPACING.md}
      decelerationRate="fast"
      style={styles.carousel}
      contentContainerStyle={styles.cards}
    >
      {groups.map(({ activityId, medals }) => (
        <MedalCard
          key={activityId}
          isCompact
          medals={medals}
          onPress={onOpenActivity && (() => onOpenActivity(activityId))}
          style={styles.card}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  carousel: { marginHorizontal: -SPACING.gutter },
  cards: { gap: SPACING.md, paddingHorizontal: SPACING.gutter },
  card: { width: CARD_WIDTH },
});
