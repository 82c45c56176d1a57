import { hasErrorCode } from '@tornante/core/api/AppError';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '../../../components/common/ErrorState';
import { Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { Skeleton, SkeletonBlock, SkeletonLine } from '../../../components/common/Skeleton';
import { UnavailableState } from '../../../components/common/UnavailableState';
import type { ResourceView } from '../../../hooks/useResource';
import { SPACING } from '../../../theme/tokens';

interface RouteFallbackProps {
  title: string;
  resource: ResourceView<unknown>;
}

/** The screen of a saved route that is loading, gone or has failed to load. */
export function RouteFallback({ title, resource }: RouteFallbackProps): ReactElement {
  const { t } = useTranslation();

  function renderContent(): ReactElement {
    if (resource.status !== 'error') return <RouteSkeleton />;
    if (hasErrorCode(resource.error, 'notFound')) {
      return <UnavailableState icon="map-outline" title={t('routes.detail.goneTitle')} />;
    }
    return <ErrorState error={resource.error} onRetry={resource.refresh} />;
  }

  return <Screen header={<ScreenHeader title={title} />}>{renderContent()}</Screen>;
}

function RouteSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={300} width="auto" radius={0} style={styles.map} />
      <SkeletonBlock height={28} width="70%" />
      <SkeletonLine width="40%" />
      <View style={styles.stats}>
        {[0, 1, 2].map((index) => (
          <SkeletonBlock key={index} height={44} width="28%" />
        ))}
      </View>
      <SkeletonBlock height={128} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  map: { marginHorizontal: -SPACING.gutter, marginTop: -SPACING.sm },
  stats: { flexDirection: 'row', justifyContent: 'space-between' },
});
