import { useNavigation } from '@react-navigation/native';
import type { Climb } from '@tornante/core/analysis/activityAnalysis';
import type { Activity } from '@tornante/core/history/activity';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { IconDisc } from '../../../components/common/IconDisc';
import { MetricInfo } from '../../../components/common/MetricInfo';
import type { Stat } from '../../../components/common/StatBlock';
import { StatGrid } from '../../../components/common/StatGrid';
import { Touchable } from '../../../components/common/Touchable';
import { useFormatters } from '../../../hooks/useFormatters';
import { getGradeColor } from '../../../theme/colorUtils';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { useTheme } from '../../../theme/useTheme';
import { CollapsedRows } from './CollapsedRows';

const COLLAPSED_CLIMB_COUNT = 3;

interface ClimbRowProps {
  climb: Climb;
  number: number;
  onOpenRace?: () => void;
}

function ClimbRow({ climb, number, onOpenRace }: ClimbRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const formatters = useFormatters();
  const heading = t('activities.climbs.heading', {
    length: formatters.formatLength(climb.lengthM).text,
    grade: formatters.formatGrade(climb.avgGradePct),
  });
  const position = t('activities.climbs.position', {
    gain: formatters.formatHeight(climb.gainM).text,
    start: formatters.formatDistance(climb.startDistanceM, 1).text,
  });
  const vam = formatters.formatHeight(climb.vamMPerHour);
  const powerStat = {
    label: t('activities.intervals.power'),
    ...formatters.formatPower(climb.avgPowerW),
  };
  const stats: Stat[] = [
    { label: t('activities.climbs.score'), value: formatters.formatNumber(climb.climbScore) },
    { label: t('activities.climbs.time'), value: formatters.formatClock(climb.elapsedSec) },
    ...(climb.avgPowerW === null ? [] : [powerStat]),
    { label: t('activities.climbs.vam', { unit: vam.unit }), value: vam.value },
  ];
  const summary = [heading, position, ...stats.map((stat) => `${stat.label} ${stat.value}`)];
  const Container = onOpenRace ? Touchable : View;
  return (
    <Container
      accessible
      aria-label={t('activities.climbs.label', { number, summary: summary.join(', ') })}
      {...(onOpenRace && {
        onPress: onOpenRace,
        accessibilityHint: t('activities.climbs.raceHint'),
      })}
      style={styles.row}
    >
      <View style={styles.header}>
        <IconDisc
          icon="trending-up"
          size={36}
          fillColor={getGradeColor(colors, climb.avgGradePct)}
        />
        <View style={styles.titles}>
          <AppText variant="rowTitle">{heading}</AppText>
          <AppText variant="detail" color="textSecondary">
            {position}
          </AppText>
        </View>
        {onOpenRace && (
          <View style={styles.link}>
            <AppText variant="label" color="primaryText">
              {t('activities.climbs.race')}
            </AppText>
            <Icon name="chevron-forward" size={14} color={colors.primaryText} />
          </View>
        )}
      </View>
      <StatGrid stats={stats} columnCount={stats.length} size="small" />
    </Container>
  );
}

export function ClimbsCard({ activity }: { activity: Activity }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (activity.climbs.length === 0) return null;

  const openRace = (climbIndex: number): void =>
    navigation.navigate('ClimbRace', { activityId: activity.id, climbIndex });
  return (
    <Card
      padding="compact"
      title={t('activities.climbs.title')}
      trailing={<MetricInfo metric="climbScore" />}
    >
      <CollapsedRows
        collapsedCount={COLLAPSED_CLIMB_COUNT}
        rows={activity.climbs.map((climb, index) => {
          const canRace = activity.unrankedReason === null && climb.startCell !== null;
          return (
            <ClimbRow
              key={climb.startIdx}
              climb={climb}
              number={index + 1}
              onOpenRace={canRace ? () => openRace(index) : undefined}
            />
          );
        })}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  row: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.inset,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  titles: { flex: 1 },
  link: { flexDirection: 'row', alignItems: 'center' },
}));
