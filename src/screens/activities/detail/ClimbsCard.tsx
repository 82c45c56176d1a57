import { useNavigation } from '@react-navigation/native';
import type { Climb } from '@tornante/core/analysis/activityAnalysis';
import type { Activity } from '@tornante/core/history/activity';
import { cropStream } from '@tornante/core/imports/cropStream';
import type { Stream } from '@tornante/core/imports/recording';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ElevationProfile } from '../../../components/charts/ElevationProfile';
import { GradeLegend } from '../../../components/charts/GradeLegend';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { MetricInfo } from '../../../components/common/MetricInfo';
import type { Stat } from '../../../components/common/StatBlock';
import { StatGrid } from '../../../components/common/StatGrid';
import { Touchable } from '../../../components/common/Touchable';
import { useFormatters } from '../../../hooks/useFormatters';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { useTheme } from '../../../theme/useTheme';
import { CollapsedRows } from './CollapsedRows';

const COLLAPSED_CLIMB_COUNT = 3;

function ClimbProfile({ climb, stream }: { climb: Climb; stream: Stream }): ReactElement | null {
  const { startIdx, endIdx } = climb;
  const { distanceM, altM } = useMemo(
    () => cropStream(stream, { startSec: stream.tSec[startIdx], endSec: stream.tSec[endIdx] }),
    [stream, startIdx, endIdx],
  );
  if (!distanceM || !altM) return null;
  return <ElevationProfile distancesM={distanceM} elevationsM={altM} height={64} hasGradeColors />;
}

interface ClimbRowProps {
  climb: Climb;
  stream: Stream | null;
  number: number;
  onOpenRace?: () => void;
}

function ClimbRow({ climb, stream, number, onOpenRace }: ClimbRowProps): ReactElement {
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
        <View style={styles.titles}>
          <AppText variant="heading">{heading}</AppText>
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
      {stream && <ClimbProfile climb={climb} stream={stream} />}
      <StatGrid stats={stats} columnCount={stats.length} size="small" />
    </Container>
  );
}

interface ClimbsCardProps {
  activity: Activity;
  /** Uncropped, for the profiles. Null until it has loaded. */
  stream: Stream | null;
}

export function ClimbsCard({ activity, stream }: ClimbsCardProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (activity.climbs.length === 0) return null;

  const openRace = (climbIndex: number): void =>
    navigation.navigate('ClimbRace', { activityId: activity.id, climbIndex });
  const rows = activity.climbs.map((climb, index) => {
    const canRace = activity.unrankedReason === null && climb.startCell !== null;
    return (
      <ClimbRow
        key={climb.startIdx}
        climb={climb}
        stream={stream}
        number={index + 1}
        onOpenRace={canRace ? () => openRace(index) : undefined}
      />
    );
  });
  const hardestClimbs = [...activity.climbs]
    .sort((first, second) => second.climbScore - first.climbScore)
    .slice(0, COLLAPSED_CLIMB_COUNT);
  return (
    <Card
      padding="compact"
      title={t('activities.climbs.title')}
      trailing={<MetricInfo metric="climbScore" />}
    >
      {stream && <GradeLegend />}
      <CollapsedRows
        rows={rows}
        previewRows={rows.filter((_, index) => hardestClimbs.includes(activity.climbs[index]))}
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
