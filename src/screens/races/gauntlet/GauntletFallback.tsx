import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../../components/common/ErrorState';
import { Skeleton, SkeletonBlock, SkeletonLine } from '../../../components/common/Skeleton';
import { UnavailableState } from '../../../components/common/UnavailableState';
import { TRACK_MAP_HEIGHT } from '../../../components/map/TrackMap';
import type { ResourceView } from '../../../hooks/useResource';
import { RADII } from '../../../theme/tokens';
import { isRefusal } from '../FullMapFallback';

/** The content of the Gauntlet screen while it is loading, has failed to load, or is gone. */
export function GauntletFallback({ resource }: { resource: ResourceView<unknown> }): ReactElement {
  const { t } = useTranslation();
  if (resource.status !== 'error') {
    return (
      <Skeleton>
        <SkeletonBlock height={TRACK_MAP_HEIGHT} radius={RADII.card} />
        <SkeletonBlock height={28} width="65%" />
        <SkeletonLine width="45%" />
        <SkeletonBlock height={100} radius={RADII.card} />
        <SkeletonBlock height={220} radius={RADII.card} />
      </Skeleton>
    );
  }
  if (!isRefusal(resource.error))
    return <ErrorState error={resource.error} onRetry={resource.refresh} />;
  return (
    <UnavailableState
      icon="flag-outline"
      title={t('races.gauntlet.missingTitle')}
      description={t('races.gauntlet.missingDescription')}
    />
  );
}
