import { MAX_HIDDEN_DISTANCE_M } from '@tornante/core/privacy/privacyZones';
import { UPLOAD_GRACE_HOURS, type Gauntlet, type GauntletKey } from '@tornante/core/races/gauntlet';
import type { GauntletAttempt } from '@tornante/core/races/raceCallables';
import { formatClock } from '@tornante/core/units/numberFormat';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { BottomSheet } from '../../../components/common/BottomSheet';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { EmptyState } from '../../../components/common/EmptyState';
import { ErrorState } from '../../../components/common/ErrorState';
import { IconDisc } from '../../../components/common/IconDisc';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { ListSkeleton } from '../../../components/common/ListSkeleton';
import { useFormatters } from '../../../hooks/useFormatters';
import { useResource, type ResourceView } from '../../../hooks/useResource';
import { formatDateTime } from '../../../i18n/dateFormat';
import { getWordingContext } from '../../../i18n/sportWording';
import { gauntletAttemptsStore } from '../../../stores/gauntletStore';

function AttemptList({ attempts }: { attempts: ResourceView<GauntletAttempt[]> }): ReactElement {
  const { t } = useTranslation();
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
          />
        );
      })}
    </ListGroup>
  );
}

/** The rules, and a sheet that says what became of each of the viewer's activities. */
export function RulesCard({ gauntlet }: { gauntlet: Gauntlet }): ReactElement {
  const { t } = useTranslation();
  const { formatLength } = useFormatters();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const key: GauntletKey = { groupId: gauntlet.groupId, gauntletId: gauntlet.id };
  const attempts = useResource(gauntletAttemptsStore, isSheetVisible ? key : null);
  const context = getWordingContext(gauntlet.sport);
  return (
    <Card title={t('races.gauntlet.rulesTitle')}>
      <AppText variant="detail" color="textSecondary">
        {t('races.gauntlet.rules', {
          context,
          hours: UPLOAD_GRACE_HOURS,
          distance: formatLength(MAX_HIDDEN_DISTANCE_M).text,
        })}
      </AppText>
      <Button
        label={t('races.gauntlet.checkAttempts', { context })}
        variant="secondary"
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('races.gauntlet.attemptsTitle')}
        onClose={() => setIsSheetVisible(false)}
      >
        <AttemptList attempts={attempts} />
      </BottomSheet>
    </Card>
  );
}
