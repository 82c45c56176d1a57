import { listMetrics, type LeaderboardMetric } from '@tornante/core/social/leaderboard';
import type { Sport } from '@tornante/core/users/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/common/Chip';
import { ChipRow } from '../../../components/common/ChipRow';

interface MetricChipsProps {
  sport: Sport;
  metric: LeaderboardMetric;
  onChange: (metric: LeaderboardMetric) => void;
}

export function MetricChips({ sport, metric, onChange }: MetricChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipRow isInsideGutter>
      {listMetrics(sport).map((option) => (
        <Chip
          key={option}
          label={t(`social.board.metric.${option}`)}
          isSelected={option === metric}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipRow>
  );
}
