import { LEADERBOARD_PERIODS } from '@tornante/core/social/leaderboardPeriod';
import type { ProfilePeriod, SportSummary } from '@tornante/core/social/memberProfile';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPORT_ICONS } from '../../../components/activities/sportIcons';
import { Card } from '../../../components/common/Card';
import { Chip } from '../../../components/common/Chip';
import { ChipRow } from '../../../components/common/ChipRow';
import { Divider } from '../../../components/common/Divider';
import { HeroFigure } from '../../../components/common/HeroFigure';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { StatGrid } from '../../../components/common/StatGrid';
import { useFormatters } from '../../../hooks/useFormatters';
import { SPACING } from '../../../theme/tokens';
import { WeeklyDistanceBars } from './WeeklyDistanceBars';

const PERIODS: ProfilePeriod[] = [...LEADERBOARD_PERIODS, 'allTime'];

export function TotalsCard({ summaries }: { summaries: SportSummary[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatDuration, formatHeight, formatNumber } = useFormatters();
  const [chosenSport, setChosenSport] = useState(summaries[0].sport);
  const [period, setPeriod] = useState<ProfilePeriod>('month');
  const summary = summaries.find(({ sport }) => sport === chosenSport) ?? summaries[0];
  const totals = summary.totalsByPeriod[period];
  const { value, unit } = formatDistance(totals.distanceM);

  return (
    <View style={styles.section}>
      {summaries.length > 1 && (
        <ChipRow isInsideGutter>
          {summaries.map(({ sport }) => (
            <Chip
              key={sport}
              icon={SPORT_ICONS[sport]}
              label={t(`social.sport.${sport}`)}
              isSelected={sport === summary.sport}
              onPress={() => setChosenSport(sport)}
            />
          ))}
        </ChipRow>
      )}
      <Card padding="compact">
        <SegmentedControl
          variant="tabs"
          label={t('social.board.periodLabel')}
          options={PERIODS.map((option) => ({
            value: option,
            label: t(`social.period.${option}`),
          }))}
          value={period}
          onChange={setPeriod}
        />
        <HeroFigure value={value} unit={unit} label={t(`social.currentPeriod.${period}`)} />
        <StatGrid
          stats={[
            {
              label: t(`social.profile.activities.${summary.sport}`),
              value: formatNumber(totals.activityCount),
            },
            { label: t('social.profile.movingTime'), value: formatDuration(totals.movingSec) },
            { label: t('social.board.metric.elevation'), ...formatHeight(totals.elevGainM) },
          ]}
        />
        <Divider />
        <WeeklyDistanceBars weeks={summary.weeklyDistances} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.xs } });
