import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPORT_ICONS } from '../../components/activities/sportIcons';
import { EmptyState } from '../../components/common/EmptyState';
import { ErrorState } from '../../components/common/ErrorState';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollableState } from '../../components/common/ScrollableState';
import { SyncButton } from '../../components/sources/SyncButton';
import { SyncProgress } from '../../components/sources/SyncProgress';
import { useToday } from '../../hooks/useNow';
import { useResource } from '../../hooks/useResource';
import { getWordingContext } from '../../i18n/sportWording';
import { firstActivityPageStore, listCachedMatches } from '../../stores/activityListStore';
import { useIsOffline } from '../../stores/networkStore';
import { useUser } from '../../stores/sessionStore';
import { SPACING } from '../../theme/tokens';
import { ActivityFilters, NO_FILTERS } from './list/ActivityFilters';
import { ActivityList } from './list/ActivityList';
import { ActivityListSkeleton } from './list/ActivityListSkeleton';
import { resolveDateRange } from './list/datePresets';

export function ActivitiesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const isOffline = useIsOffline();
  const today = useToday();
  const [selection, setSelection] = useState(NO_FILTERS);
  const filter = useMemo(
    () => ({ sport: selection.sport, ...resolveDateRange(selection.dates, today) }),
    [selection, today],
  );
  const firstPage = useResource(firstActivityPageStore, filter);
  const offlineMatches = isOffline ? listCachedMatches(filter) : [];
  const activities = firstPage.status === 'ready' ? firstPage.data : offlineMatches;
  const importAction = {
    label: t('activities.list.import'),
    isDisabled: isOffline,
    onPress: () => navigation.navigate('ImportFiles'),
  };

  function renderPlaceholder(): ReactElement {
    if (firstPage.status === 'loading') return <ActivityListSkeleton />;
    if (firstPage.status === 'error') {
      return <ErrorState error={firstPage.error} onRetry={firstPage.refresh} />;
    }
    if (selection.sport !== null || selection.dates !== 'anyTime') {
      return (
        <EmptyState
          icon="funnel-outline"
          title={t('activities.list.noMatchTitle')}
          description={t('activities.list.noMatchDescription')}
          action={{
            label: t('activities.list.clearFilters'),
            variant: 'secondary',
            onPress: () => setSelection(NO_FILTERS),
          }}
        />
      );
    }
    return (
      <EmptyState
        icon={SPORT_ICONS[user.sport]}
        title={t('activities.list.emptyTitle')}
        description={t('activities.list.emptyDescription', {
          context: getWordingContext(user.sport),
        })}
        action={{ ...importAction, icon: 'folder-open' }}
      />
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          variant="large"
          title={t('common.tabs.activities')}
          trailing={
            <>
              <SyncButton />
              <IconButton icon="add" variant="inset" {...importAction} />
            </>
          }
        />
      }
    >
      <ActivityFilters selection={selection} onChange={setSelection} />
      <SyncProgress style={styles.syncProgress} />
      {activities.length > 0 ? (
        <ActivityList
          key={JSON.stringify(filter)}
          filter={filter}
          firstPage={activities}
          isRefreshing={firstPage.isRefreshing}
          onRefresh={firstPage.refresh}
        />
      ) : (
        <ScrollableState>{renderPlaceholder()}</ScrollableState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  syncProgress: { marginHorizontal: SPACING.gutter, marginVertical: SPACING.sm },
});
