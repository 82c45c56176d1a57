import { useNavigation } from '@react-navigation/native';
import { groupMedalsByActivity, type Medal, type MedalKind } from '@tornante/core/history/medal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Card } from '../../../components/common/Card';
import { EmptyState } from '../../../components/common/EmptyState';
import { ErrorState } from '../../../components/common/ErrorState';
import { LIST_CONTENT_STYLE, Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import {
  Skeleton,
  SkeletonBlock,
  SkeletonCircle,
  SkeletonLine,
} from '../../../components/common/Skeleton';
import { MedalCard } from '../../../components/medals/MedalCard';
import { useResource } from '../../../hooks/useResource';
import { useSportWording } from '../../../hooks/useSportWording';
import { medalStore } from '../../../stores/historyStore';
import { RADII, SPACING } from '../../../theme/tokens';
import { useImportAction } from '../useImportAction';
import { MedalTally } from './MedalTally';

function MedalList({ medals }: { medals: Medal[] }): ReactElement {
  const navigation = useNavigation();
  const [selectedKind, setSelectedKind] = useState<MedalKind | null>(null);
  const selectedMedals = medals.filter((medal) => medal.kind === selectedKind);
  // The last medal of the selected kind can go while the screen is open.
  const isFiltered = selectedMedals.length > 0;
  return (
    <FlatList
      data={groupMedalsByActivity(isFiltered ? selectedMedals : medals)}
      keyExtractor={(group) => group.activityId}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <MedalTally
          medals={medals}
          selectedKind={isFiltered ? selectedKind : null}
          onSelectKind={setSelectedKind}
        />
      }
      renderItem={({ item }) => (
        <MedalCard
          medals={item.medals}
          onPress={() => navigation.navigate('ActivityDetail', { activityId: item.activityId })}
        />
      )}
    />
  );
}

function MedalsSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={236} radius={RADII.card} />
      {[116, 36, 76].map((height) => (
        <Card key={height} padding="compact">
          <View style={styles.skeletonHeader}>
            <SkeletonCircle size={44} />
            <SkeletonLine width="40%" />
          </View>
          <SkeletonBlock height={height} />
        </Card>
      ))}
    </Skeleton>
  );
}

export function MedalsScreen(): ReactElement {
  const { t } = useTranslation();
  const context = useSportWording();
  const importAction = useImportAction();
  const medals = useResource(medalStore);
  const header = <ScreenHeader title={t('history.medals.title')} />;

  if (medals.status === 'ready' && medals.data.length > 0) {
    return (
      <Screen header={header} isScrollable={false}>
        <MedalList medals={medals.data} />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      {medals.status === 'loading' && <MedalsSkeleton />}
      {medals.status === 'error' && <ErrorState error={medals.error} onRetry={medals.refresh} />}
      {medals.status === 'ready' && (
        <EmptyState
          icon="medal-outline"
          title={t('history.medals.emptyTitle')}
          description={t('history.medals.emptyDescription', { context })}
          action={importAction}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { ...LIST_CONTENT_STYLE, gap: SPACING.md },
  skeletonHeader: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
