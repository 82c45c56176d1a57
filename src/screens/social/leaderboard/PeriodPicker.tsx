import {
  LEADERBOARD_PERIODS,
  type LeaderboardPeriod,
} from '@tornante/core/social/leaderboardPeriod';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TitlePicker } from '../TitlePicker';

interface PeriodPickerProps {
  period: LeaderboardPeriod;
  onChange: (period: LeaderboardPeriod) => void;
}

export function PeriodPicker({ period, onChange }: PeriodPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TitlePicker
      label={t('social.board.periodLabel')}
      value={t(`social.currentPeriod.${period}`)}
      choices={LEADERBOARD_PERIODS.map((option) => ({
        label: t(`social.currentPeriod.${option}`),
        isSelected: option === period,
        onPress: () => onChange(option),
      }))}
    />
  );
}
