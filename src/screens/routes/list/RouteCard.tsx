import type { RouteSummary } from '@tornante/core/routes/route';
import { estimateDurationSec } from '@tornante/core/routes/routeDuration';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RouteThumbnail } from '../../../components/activities/RouteThumbnail';
import { SPORT_ICONS } from '../../../components/activities/sportIcons';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { useFormatters } from '../../../hooks/useFormatters';
import { SPACING } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { describeRouteKind } from '../plan/describeRouteKind';
import { SurfaceBar } from '../plan/SurfaceBar';

export const ROUTE_THUMBNAIL_SIZE = 84;

export function RouteCard({
  route,
  onPress,
}: {
  route: RouteSummary;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDistance, formatHeight, formatDuration } = useFormatters();
  const distance = formatDistance(route.distanceM).text;
  const ascent = formatHeight(route.elevGainM).text;
  const duration = formatDuration(estimateDurationSec(route, route.sport));
  const subtitle = `${describeRouteKind(route)} · ${duration}`;
  const labelParts = [route.name, subtitle, distance, `${t('routes.plan.ascent')} ${ascent}`];
  return (
    <Card padding="none" onPress={onPress} accessibilityLabel={labelParts.join(', ')}>
      <View style={styles.row}>
        <RouteThumbnail
          polyline={route.previewPolyline}
          width={ROUTE_THUMBNAIL_SIZE}
          strokeWidth={2.5}
        />
        <View style={styles.texts}>
          <AppText variant="rowTitle" numberOfLines={2}>
            {route.name}
          </AppText>
          <View style={styles.iconText}>
            <Icon name={SPORT_ICONS[route.sport]} size={13} color={colors.textSecondary} />
            <AppText
              variant="detail"
              color="textSecondary"
              numberOfLines={1}
              style={styles.subtitle}
            >
              {subtitle}
            </AppText>
          </View>
          <View style={styles.figures}>
            <AppText variant="figureSmall">{distance}</AppText>
            <View style={styles.iconText}>
              <Icon name="trending-up" size={14} color={colors.metric.elevation} />
              <AppText variant="figureSmall">{ascent}</AppText>
            </View>
          </View>
          <SurfaceBar breakdown={route.surfaceBreakdown} height={4} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: SPACING.md },
  texts: { flex: 1, gap: SPACING.xxs, paddingEnd: SPACING.xs },
  iconText: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  subtitle: { flexShrink: 1 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    marginTop: SPACING.xxs,
    marginBottom: 6,
  },
});
