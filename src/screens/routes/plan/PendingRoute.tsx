import type { ReactElement } from 'react';

import { ErrorState } from '../../../components/common/ErrorState';
import { Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { Skeleton, SkeletonBlock, SkeletonLine } from '../../../components/common/Skeleton';
import type { ResourceView } from '../../../hooks/useResource';
import { RADII } from '../../../theme/tokens';

interface PendingRouteProps {
  title: string;
  resource: ResourceView<unknown>;
}

/** The screen of a saved route that is loading or has failed to load. */
export function PendingRoute({ title, resource }: PendingRouteProps): ReactElement {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      {resource.status === 'error' ? (
        <ErrorState error={resource.error} onRetry={resource.refresh} />
      ) : (
        <Skeleton>
          <SkeletonBlock height={240} radius={RADII.sheet} />
          <SkeletonBlock height={28} width="70%" />
          <SkeletonLine width="40%" />
          <SkeletonBlock height={44} />
          <SkeletonBlock height={128} />
        </Skeleton>
      )}
    </Screen>
  );
}
