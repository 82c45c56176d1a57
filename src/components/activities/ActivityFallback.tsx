import { hasErrorCode } from '@tornante/core/api/AppError';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ResourceView } from '../../hooks/useResource';
import { RADII } from '../../theme/tokens';
import { Card } from '../common/Card';
import { ErrorState } from '../common/ErrorState';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { Skeleton, SkeletonBlock, SkeletonLine } from '../common/Skeleton';
import { UnavailableState } from '../common/UnavailableState';
import { TRACK_MAP_HEIGHT } from '../map/TrackMap';

interface ActivityFallbackProps {
  title: string;
  resource: ResourceView<unknown>;
}

/** The whole screen while its activity is loading, has failed to load, or has been deleted. */
export function ActivityFallback({ title, resource }: ActivityFallbackProps): ReactElement {
  const { t } = useTranslation();

  function renderContent(): ReactElement {
    if (resource.status !== 'error') {
      return (
        <Skeleton>
          <SkeletonBlock height={TRACK_MAP_HEIGHT} radius={RADII.card} />
          <SkeletonBlock height={24} width="60%" />
          <SkeletonLine width="35%" />
          <Card>
            <SkeletonBlock height={52} width="50%" style={styles.hero} />
            <SkeletonBlock height={44} />
            <SkeletonBlock height={44} />
          </Card>
        </Skeleton>
      );
    }
    if (!hasErrorCode(resource.error, 'notFound')) {
      return <ErrorState error={resource.error} onRetry={resource.refresh} />;
    }
    return (
      <UnavailableState
        icon="trash-outline"
        title={t('activities.detail.missingTitle')}
        description={t('activities.detail.missingDescription')}
      />
    );
  }

  return <Screen header={<ScreenHeader title={title} />}>{renderContent()}</Screen>;
}

const styles = StyleSheet.create({ hero: { alignSelf: 'center' } });
