import { useNavigation } from '@react-navigation/native';
import type { GauntletAttempt } from '@tornante/core/races/raceCallables';
import { formatClock } from '@tornante/core/units/numberFormat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/common/EmptyState';
import { ErrorState } from '../../../components/common/ErrorState';
import { IconDisc } from '../../../components/common/IconDisc';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { ListSkeleton } from '../../../components/common/ListSkeleton';
import type { ResourceView } from '../../../hooks/useResource';
import { formatDateTime } from '../../../i18n/dateFormat';

/** What became of each of the viewer's activities near the segment. */
export function AttemptList({
  attempts,
}: {
  attempts: ResourceView<GauntletAttempt[]>;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (attempts.status === 'loading') return <ListSkeleton rowCount={2} leading="avatar" />;
  if (attempts.status === 'error')
    return <ErrorState error={attempts.error} onRetry={attempts.refresh} />;
  if (attempts.data.length === 0) {
    return (
      <EmptyState
        icon="search"
        tone="neutral"
        title={t('races.gauntlet.noAttemptsTitle')}
        description={t('races.gauntlet.noAttempts')}
      />
    );
  }
  return (
    <ListGroup>
      {attempts.data.map(({ activityId, startAt, outcome, elapsedSec }) => {
        const isCounted = outcome === 'counted' || outcome === 'pending';
        return (
          <ListRow
            key={activityId}
            leading={
              <IconDisc
                icon={isCounted ? 'checkmark' : 'close'}
                tone={isCounted ? 'success' : 'warning'}
                size={36}
              />
            }
            title={formatDateTime(startAt)}
            description={t(`races.gauntlet.outcomes.${outcome}`)}
            value={elapsedSec === null ? undefined : formatClock(elapsedSec)}
            onPress={() => navigation.navigate('ActivityDetail', { activityId })}
          />
        );
      })}
    </ListGroup>
  );
}
