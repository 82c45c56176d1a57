import { useNavigation } from '@react-navigation/native';
import { groupMedalsByActivity, isNewMedal } from '@tornante/core/history/medal';
import type { LocalDate } from '@tornante/core/time/localDate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionTitle } from '../../../components/common/SectionTitle';
import { MedalCard } from '../../../components/medals/MedalCard';
import { MedalCarousel } from '../../../components/medals/MedalCarousel';
import { useResource } from '../../../hooks/useResource';
import { historyStatusStore } from '../../../stores/historyStore';
import { SPACING } from '../../../theme/tokens';

export function NewMedals({ today }: { today: LocalDate }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useResource(historyStatusStore);
  const medals = status.status === 'ready' ? status.data.recentMedals : [];
  const groups = groupMedalsByActivity(medals.filter((medal) => isNewMedal(medal, today)));
  if (groups.length === 0) return null;

  const openActivity = (activityId: string): void =>
    navigation.navigate('ActivityDetail', { activityId });
  return (
    <View style={styles.section}>
      <SectionTitle
        title={t('history.home.newMedals')}
        action={{ label: t('common.seeAll'), onPress: () => navigation.navigate('Medals') }}
      />
      {groups.length > 1 ? (
        <MedalCarousel groups={groups} onOpenActivity={openActivity} />
      ) : (
        <MedalCard medals={groups[0].medals} onPress={() => openActivity(groups[0].activityId)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, marginTop: SPACING.sm },
});
