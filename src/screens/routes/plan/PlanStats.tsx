import type { RoutePlan } from '@tornante/core/routes/route';
import { estimateDurationSec } from '@tornante/core/routes/routeDuration';
import type { Sport } from '@tornante/core/users/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatGrid } from '../../../components/common/StatGrid';
import { useFormatters } from '../../../hooks/useFormatters';

export function PlanStats({ plan, sport }: { plan: RoutePlan; sport: Sport }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatHeight, formatDuration } = useFormatters();
  return (
    <StatGrid
      stats={[
        { label: t('routes.plan.distance'), ...formatDistance(plan.distanceM) },
        { label: t('routes.plan.ascent'), ...formatHeight(plan.elevGainM) },
        {
          label: t('routes.plan.duration'),
          value: formatDuration(estimateDurationSec(plan, sport)),
        },
      ]}
    />
  );
}
