import { computePowerRecords, suggestFtp } from '@tornante/core/history/bests';
import { getRecentPeriodStart } from '@tornante/core/history/fitness';
import { selectRowsBetween } from '@tornante/core/history/summaryRow';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/common/Card';
import { EmptyState } from '../../../components/common/EmptyState';
import { ErrorState } from '../../../components/common/ErrorState';
import { Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { Skeleton, SkeletonBlock, SkeletonLine } from '../../../components/common/Skeleton';
import { useToday } from '../../../hooks/useNow';
import { useResource } from '../../../hooks/useResource';
import type { PowerHistory } from '../../../services/historyService';
import { powerHistoryStore } from '../../../stores/historyStore';
import { useUser } from '../../../stores/sessionStore';
import { useImportAction } from '../useImportAction';
import { BestsTable } from './BestsTable';
import { FtpOffer } from './FtpOffer';
import { PowerCurveCard } from './PowerCurveCard';
import { POWER_UNITS, type PowerUnit } from './powerUnit';

function PowerBestsContent({ allTime, recentRows }: PowerHistory): ReactElement {
  const { t } = useTranslation();
  const { ftpW } = useUser();
  const today = useToday();
  const importAction = useImportAction();
  const [unit, setUnit] = useState<PowerUnit>('watts');
  const recent = useMemo(
    () => computePowerRecords(selectRowsBetween(recentRows, getRecentPeriodStart(today), today)),
    [recentRows, today],
  );

  if (allTime.bests.length === 0) {
    return (
      <EmptyState
        icon="flash-outline"
        title={t('history.powerBests.emptyTitle')}
        description={t('history.powerBests.emptyDescription')}
        action={importAction}
      />
    );
  }

  // Recent rides say more about today's FTP than an old best does.
  const ftpSuggestion = suggestFtp(recent.bests.length > 0 ? recent.bests : allTime.bests, ftpW);
  return (
    <>
      <SegmentedControl
        label={t('history.powerBests.unit')}
        options={POWER_UNITS.map((value) => ({ value, label: t(`history.powerBests.${value}`) }))}
        value={unit}
        onChange={setUnit}
      />
      <PowerCurveCard allTimeCurve={allTime.curve} recentCurve={recent.curve} unit={unit} />
      {ftpSuggestion && <FtpOffer {...ftpSuggestion} />}
      <BestsTable bestsByPeriod={{ allTime: allTime.bests, recent: recent.bests }} unit={unit} />
    </>
  );
}

function PowerBestsSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={44} />
      {[260, 320].map((height) => (
        <Card key={height}>
          <SkeletonLine width="40%" />
          <SkeletonBlock height={height} />
        </Card>
      ))}
    </Skeleton>
  );
}

export function PowerBestsScreen(): ReactElement {
  const { t } = useTranslation();
  const history = useResource(powerHistoryStore);
  return (
    <Screen header={<ScreenHeader title={t('history.powerBests.title')} />}>
      {history.status === 'loading' && <PowerBestsSkeleton />}
      {history.status === 'error' && <ErrorState error={history.error} onRetry={history.refresh} />}
      {history.status === 'ready' && <PowerBestsContent {...history.data} />}
    </Screen>
  );
}
