import type { Activity } from '@tornante/core/history/activity';
import type { LocalDate } from '@tornante/core/time/localDate';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { ActivityRow } from '../../../components/activities/ActivityRow';
import { ListFooter } from '../../../components/common/ListFooter';
import { ListGroup } from '../../../components/common/ListGroup';
import { PullToRefresh } from '../../../components/common/PullToRefresh';
import { LIST_CONTENT_STYLE } from '../../../components/common/Screen';
import { useActivityPages } from '../../../hooks/useActivityPages';
import { useOpenActivity } from '../../../hooks/useOpenActivity';
import { formatDay } from '../../../i18n/dateFormat';
import type { ActivityFilter } from '../../../services/activityService';
import { SPACING } from '../../../theme/tokens';

function groupByDate(activities: Activity[]): [LocalDate, Activity[]][] {
  const activitiesByDate = new Map<LocalDate, Activity[]>();
  for (const activity of activities) {
    const sameDateActivities = activitiesByDate.get(activity.localDate) ?? [];
    activitiesByDate.set(activity.localDate, [...sameDateActivities, activity]);
  }
  return [...activitiesByDate];
}

interface ActivityListProps {
  filter: ActivityFilter;
  firstPage: Activity[];
  isRefreshing: boolean;
  onRefresh: () => void;
}

export function ActivityList({
  filter,
  firstPage,
  isRefreshing,
  onRefresh,
}: ActivityListProps): ReactElement {
  const { t } = useTranslation();
  const openActivity = useOpenActivity();
  const { activities, hasMore, error, loadMore, retry } = useActivityPages(filter, firstPage);
  const days = useMemo(() => groupByDate(activities), [activities]);

  return (
    <FlatList
      aria-label={t('activities.list.label')}
      data={days}
      keyExtractor={([localDate]) => localDate}
      renderItem={({ item: [localDate, dayActivities] }) => (
        <ListGroup title={formatDay(localDate)}>
          {dayActivities.map((activity) => (
            <ActivityRow
              key={activity.id}
              activity={activity}
              hasDate={false}
              onPress={() => openActivity(activity)}
            />
          ))}
        </ListGroup>
      )}
      onEndReached={loadMore}
      ListFooterComponent={
        <ListFooter
          hasMore={hasMore}
          error={error}
          onRetry={retry}
          endLabel={t('activities.list.count', { count: activities.length })}
        />
      }
      refreshControl={<PullToRefresh refreshing={isRefreshing} onRefresh={onRefresh} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { ...LIST_CONTENT_STYLE, gap: SPACING.lg } });
