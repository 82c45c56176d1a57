import type { Activity } from '@tornante/core/history/activity';
import { isFootSport } from '@tornante/core/users/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatCadence } from '../../../components/activities/cadence';
import { Card } from '../../../components/common/Card';
import { HeroFigure } from '../../../components/common/HeroFigure';
import type { Stat } from '../../../components/common/StatBlock';
import { StatGrid } from '../../../components/common/StatGrid';
import { useFormatters } from '../../../hooks/useFormatters';
import { getWordingContext } from '../../../i18n/sportWording';

export function SummaryCard({ activity }: { activity: Activity }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { sport, distanceM, movingSec, avgHr, avgCadence } = activity;
  const context = getWordingContext(sport);
  const isOnFoot = isFootSport(sport);
  const speedMps = distanceM / movingSec;

  const distance = {
    label: t('activities.stats.distance', { context }),
    ...formatters.formatDistance(distanceM),
  };
  const movingTime = {
    label: t('activities.stats.movingTime'),
    value: formatters.formatClock(movingSec),
  };
  const stats: Stat[] = [];
  if (distanceM > 0) {
    stats.push(
      movingTime,
      isOnFoot
        ? { label: t('activities.stats.avgPace'), ...formatters.formatSpeedAsPace(speedMps) }
        : { label: t('activities.stats.avgSpeed'), ...formatters.formatSpeed(speedMps) },
      { label: t('activities.stats.elevation'), ...formatters.formatHeight(activity.elevGainM) },
    );
  }
  stats.push({
    label: t('activities.stats.elapsedTime'),
    value: formatters.formatClock(activity.elapsedSec),
  });
  if (avgHr !== null) {
    stats.push({ label: t('activities.stats.avgHr'), ...formatters.formatHeartRate(avgHr) });
  }
  if (avgCadence !== null) {
    stats.push({ label: t('activities.stats.cadence'), ...formatCadence(avgCadence, isOnFoot) });
  }

  return (
    <Card padding="compact">
      <HeroFigure {...(distanceM > 0 ? distance : movingTime)} />
      <StatGrid stats={stats} columnCount={stats.length === 4 ? 2 : 3} />
    </Card>
  );
}
