import type { Route } from '@tornante/core/routes/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPORT_ICONS } from '../../../components/activities/sportIcons';
import { AppText } from '../../../components/common/AppText';
import { Divider } from '../../../components/common/Divider';
import { Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { Tag } from '../../../components/common/Tag';
import { useFormatters } from '../../../hooks/useFormatters';
import { useResource } from '../../../hooks/useResource';
import type { ScreenProps } from '../../../navigation/paramLists';
import { routeStore } from '../../../stores/routeStore';
import { SPACING } from '../../../theme/tokens';
import { describeRouteKind } from '../plan/describeRouteKind';
import { RouteFallback } from '../plan/RouteFallback';
import { PlanDetails } from '../plan/PlanDetails';
import { PlanStats } from '../plan/PlanStats';
import { usePlanView } from '../plan/usePlanView';
import { RouteActionBar } from './RouteActionBar';
import { RouteDetailMap } from './RouteDetailMap';
import { RouteMenu } from './RouteMenu';

export function RouteDetailScreen({ route }: ScreenProps<'RouteDetail'>): ReactElement {
  const { t } = useTranslation();
  const resource = useResource(routeStore, route.params.routeId);
  if (resource.status === 'ready') return <RouteDetail route={resource.data} />;
  return <RouteFallback title={t('routes.detail.title')} resource={resource} />;
}

function RouteDetail({ route }: { route: Route }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const view = usePlanView(route);
  const summary = (
    <>
      <View style={styles.titles}>
        <AppText role="heading" variant="title">
          {route.name}
        </AppText>
        <View style={styles.facts}>
          <Tag label={describeRouteKind(route)} icon={SPORT_ICONS[route.sport]} />
          <AppText variant="detail" color="textSecondary">
            {t('routes.detail.savedOn', { date: formatDate(route.updatedAt) })}
          </AppText>
        </View>
      </View>
      <PlanStats plan={route} sport={route.sport} />
      <Divider />
    </>
  );
  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader title={t('routes.detail.title')} trailing={<RouteMenu route={route} />} />
      }
      bottomBar={<RouteActionBar route={route} />}
    >
      <RouteDetailMap view={view} />
      <PlanDetails plan={route} view={view} header={summary} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  titles: { gap: SPACING.sm, paddingTop: SPACING.lg },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});
