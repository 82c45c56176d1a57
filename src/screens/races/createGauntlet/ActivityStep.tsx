import { useNavigation } from '@react-navigation/native';
import type { Activity } from '@tornante/core/history/activity';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { ActivityRow } from '../../../components/activities/ActivityRow';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { EmptyState } from '../../../components/common/EmptyState';
import { ErrorState } from '../../../components/common/ErrorState';
import { ListFooter } from '../../../components/common/ListFooter';
import { ListSkeleton } from '../../../components/common/ListSkeleton';
import { LIST_CONTENT_STYLE, Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { ScrollableState } from '../../../components/common/ScrollableState';
import { useActivityPages } from '../../../hooks/useActivityPages';
import { useResource } from '../../../hooks/useResource';
import { EMPTY_FILTER, firstActivityPageStore } from '../../../stores/activityListStore';
import { SPACING } from '../../../theme/tokens';

function canHoldSegment({ polyline, isPrivate, unrankedReason }: Activity): boolean {
  return polyline !== '' && !isPrivate && unrankedReason === null;
}

interface ActivityStepProps {
  onSelect: (activity: Activity) => void;
}

function ActivityChoices({
  firstPage,
  onSelect,
}: ActivityStepProps & { firstPage: Activity[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pages = useActivityPages(EMPTY_FILTER, firstPage);
  const activities = pages.activities.filter(canHoldSegment);
  if (activities.length === 0 && !pages.hasMore) {
    return (
      <ScrollableState>
        <EmptyState
          icon="map-outline"
          title={t('races.create.noActivitiesTitle')}
          description={t('races.create.noActivities')}
          action={{
            label: t('races.create.importFile'),
            onPress: () => navigation.navigate('ImportFiles'),
          }}
        />
      </ScrollableState>
    );
  }
  return (
    <FlatList
      data={activities}
      contentContainerStyle={[LIST_CONTENT_STYLE, styles.list]}
      ListHeaderComponent={
        <AppText color="textSecondary">{t('races.create.activityHint')}</AppText>
      }
      renderItem={({ item }) => (
        <Card padding="none">
          <ActivityRow activity={item} onPress={() => onSelect(item)} />
        </Card>
      )}
      // A page may hold nothing that qualifies, so reaching the end cannot be what loads the next.
      ListFooterComponent={
        pages.error ? (
          <ListFooter hasMore error={pages.error} onRetry={pages.retry} />
        ) : pages.hasMore ? (
          <Button label={t('races.create.loadOlder')} variant="text" onPress={pages.loadMore} />
        ) : null
      }
    />
  );
}

export function ActivityStep({ onSelect }: ActivityStepProps): ReactElement {
  const { t } = useTranslation();
  const firstPage = useResource(firstActivityPageStore, EMPTY_FILTER);
  return (
    <Screen
      header={
        <ScreenHeader title={t('races.create.title')} subtitle={t('races.create.steps.activity')} />
      }
      isScrollable={firstPage.status !== 'ready'}
    >
      {firstPage.status === 'loading' && <ListSkeleton leading="thumbnail" />}
      {firstPage.status === 'error' && (
        <ErrorState error={firstPage.error} onRetry={firstPage.refresh} />
      )}
      {firstPage.status === 'ready' && (
        <ActivityChoices firstPage={firstPage.data} onSelect={onSelect} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.sm } });
