import { useNavigation } from '@react-navigation/native';
import { isPremium } from '@tornante/core/users/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { ErrorState } from '../../../components/common/ErrorState';
import { PullToRefresh } from '../../../components/common/PullToRefresh';
import { LIST_CONTENT_STYLE, Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { useResource } from '../../../hooks/useResource';
import { useSportWording } from '../../../hooks/useSportWording';
import { routeListStore } from '../../../stores/routeStore';
import { useUser } from '../../../stores/sessionStore';
import { SPACING } from '../../../theme/tokens';
import { FreeRouteUsage } from './FreeRouteUsage';
import { RouteCard } from './RouteCard';
import { RouteListSkeleton } from './RouteListSkeleton';

export function RoutesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useSportWording();
  const isFreeUser = !isPremium(useUser(), new Date());
  const routeList = useResource(routeListStore);
  const routes = routeList.status === 'ready' ? routeList.data : [];
  const openPlanner = (): void => navigation.navigate('RoutePlanner');

  function renderEmptyList(): ReactElement {
    if (routeList.status === 'loading') return <RouteListSkeleton />;
    if (routeList.status === 'error') {
      return <ErrorState error={routeList.error} onRetry={routeList.refresh} />;
    }
    return (
      <EmptyState
        icon="map-outline"
        title={t('routes.emptyTitle')}
        description={t('routes.emptyDescription', { context })}
        action={{ label: t('routes.planRoute'), icon: 'add', onPress: openPlanner }}
      />
    );
  }

  const isEmpty = routeList.status === 'ready' && routes.length === 0;
  const newRouteButton = !isEmpty && (
    <Button label={t('routes.newRoute')} icon="add" size="small" onPress={openPlanner} />
  );
  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader variant="large" title={t('routes.title')} trailing={newRouteButton} />}
    >
      <FlatList
        data={routes}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <RouteCard
            route={item}
            onPress={() => navigation.navigate('RouteDetail', { routeId: item.id })}
          />
        )}
        ListEmptyComponent={renderEmptyList()}
        ListFooterComponent={
          isFreeUser && routes.length > 0 ? <FreeRouteUsage routeCount={routes.length} /> : null
        }
        refreshControl={
          <PullToRefresh refreshing={routeList.isRefreshing} onRefresh={routeList.refresh} />
        }
        contentContainerStyle={[LIST_CONTENT_STYLE, styles.list]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.md } });
