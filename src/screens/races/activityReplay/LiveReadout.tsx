import { getActivityReadout, type ActivityTimeline } from '@tornante/core/replay/activityTimeline';
import { MISSING_VALUE } from '@tornante/core/units/numberFormat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatCadence } from '../../../components/activities/cadence';
import { AppText } from '../../../components/common/AppText';
import { HeroFigure } from '../../../components/common/HeroFigure';
import { StatBlock, type Stat } from '../../../components/common/StatBlock';
import { useFormatters } from '../../../hooks/useFormatters';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { useTheme } from '../../../theme/useTheme';
import { useReadoutTimeSec, type Playback } from '../playback/usePlayback';

const MAX_TILE_COUNT = 3;

interface LiveReadoutProps {
  timeline: ActivityTimeline;
  playback: Playback;
  isOnFoot: boolean;
}

/** The values at the replay clock. The first recorded one of speed, power and heart rate leads. */
export function LiveReadout({ timeline, playback, isOnFoot }: LiveReadoutProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { metric } = useTheme().colors;
  const formatters = useFormatters();
  const readout = getActivityReadout(timeline, useReadoutTimeSec(playback));
  const speedMPerSec = readout.speedMPerSec ?? 0;

  const distance =
    readout.distanceM === null ? null : formatters.formatDistance(readout.distanceM, 1);
  const time = { label: t('races.replay.time'), value: formatters.formatClock(readout.elapsedSec) };
  const stats: (Stat | null)[] = [
    timeline.speedMPerSec &&
      (isOnFoot
        ? { label: t('races.replay.pace'), ...formatters.formatSpeedAsPace(speedMPerSec) }
        : { label: t('races.replay.speed'), ...formatters.formatSpeed(speedMPerSec) }),
    timeline.powerW && {
      label: t('races.replay.power'),
      color: metric.power,
      ...formatters.formatPower(readout.powerW),
    },
    timeline.hr && {
      label: t('races.replay.heartRate'),
      color: metric.heartRate,
      ...formatters.formatHeartRate(readout.hr),
    },
    timeline.gradePct && {
      label: t('races.replay.grade'),
      color: metric.elevation,
      value: readout.gradePct === null ? MISSING_VALUE : formatters.formatGrade(readout.gradePct),
    },
    timeline.cadence && {
      label: t('races.replay.cadence'),
      color: metric.cadence,
      ...formatCadence(readout.cadence, isOnFoot),
    },
    timeline.altM && {
      label: t('races.replay.altitude'),
      ...formatters.formatHeight(readout.altM ?? NaN),
    },
  ];
  const [heroStat, ...tileStats] = stats.filter((stat) => stat !== null);

  return (
    <View style={styles.readout}>
      <View style={styles.headline}>
        <View style={styles.hero}>
          <HeroFigure {...(heroStat ?? time)} align="flex-start" />
        </View>
        <View style={styles.totals}>
          {distance && (
            <AppText
              variant="figure"
              aria-label={`${t('races.replay.distance')}: ${distance.text}`}
            >
              {distance.text}
            </AppText>
          )}
          {heroStat && (
            <AppText
              variant="figure"
              color="textSecondary"
              aria-label={`${time.label}: ${time.value}`}
            >
              {time.value}
            </AppText>
          )}
        </View>
      </View>
      {tileStats.length > 0 && (
        <View style={styles.tiles}>
          {tileStats.slice(0, MAX_TILE_COUNT).map((stat) => (
            <StatBlock key={stat.label} {...stat} style={styles.tile} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  readout: { gap: spacing.md },
  headline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  hero: { flex: 1 },
  totals: { alignItems: 'flex-end' },
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.inset,
  },
}));
