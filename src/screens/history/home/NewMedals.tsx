import { useNavigation } from '@react-navigation/native';
import { groupMedalsByActivity, isNewMedal } from '@tornante/core/history/medal';
import type { LocalDate } from '@tornante/core/time/localDate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SectionTitle } from '../../../components/common/SectionTitle';
import { MedalCard } from '../../../components/medals/MedalCard';
import { useResource } from '../../../hooks/useResource';
import { historyStatusStore } from '../../../stores/historyStore';
import { SPACING } from '../../../theme/tokens';

const CARD_WIDTH = 256;

export function NewMedals({ today }: { today: LocalDate }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useResource(historyStatusStore);
  const medals = status.status === 'ready' ? status.data.recentMedals : [];
  const groups = groupMedalsByActivity(medals.filter((medal) => isNewMedal(medal, today)));
  if (groups.length === 0) return null;

  const isCarousel = groups.length > 1;
  const cards = groups.map(({ activityId, medals: activityMedals }) => (
    <MedalCard
      key={activityId}
      medals={activityMedals}
      isCompact={isCarousel}
      onPress={() => navigation.navigate('ActivityDetail', { activityId })}
      style={isCarousel && styles.card}
    />
  ));
  return (
    <View style={styles.section}>
      <SectionTitle
        title={t('history.home.newMedals')}
        action={{ label: t('common.seeAll'), onPress: () => navigation.navigate('Medals') }}
      />
      {isCarousel ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          snapToInterval={CARD_WIDTH + SPACING.md}
          decelerationRate="fast"
          style={styles.carousel}
          contentContainerStyle={styles.cards}
        >
          {cards}
        </ScrollView>
      ) : (
        cards
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, marginTop: SPACING.sm },
  carousel: { marginHorizontal: -SPACING.gutter },
  cards: { gap: SPACING.md, paddingHorizontal: SPACING.gutter },
  card: { width: CARD_WIDTH },
});
