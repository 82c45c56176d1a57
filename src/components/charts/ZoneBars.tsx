import { formatClock } from '@tornante/core/units/numberFormat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';

export interface ZoneTime {
  name: string;
  /** The zone's bounds, such as "138–188 W". */
  range: string;
  durationSec: number;
  color: string;
}

/** Time in each zone, from zone 1 down. Bars are scaled to the longest. */
export function ZoneBars({ zones }: { zones: ZoneTime[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const durationsSec = zones.map((zone) => zone.durationSec);
  const maxSec = Math.max(1, ...durationsSec);
  const totalSec = durationsSec.reduce((sum, durationSec) => sum + durationSec, 0);
  return (
    <View style={styles.list}>
      {zones.map(({ name, range, durationSec, color }, index) => {
        const percent = Math.round((durationSec / Math.max(1, totalSec)) * 100);
        const duration = formatClock(durationSec);
        const number = index + 1;
        const summary = t('components.zoneSummary', { number, name, range, duration, percent });
        return (
          <View key={name} accessible aria-label={summary} style={styles.row}>
            <View style={[styles.badge, { backgroundColor: color }]}>
              <AppText variant="caption" color="onPrimary" style={styles.badgeText}>
                {t('components.zoneNumber', { number })}
              </AppText>
            </View>
            <View style={styles.fill}>
              <View style={styles.line}>
                <AppText variant="label" style={styles.fill}>
                  {name}
                  <AppText variant="caption" color="textTertiary">{`  ${range}`}</AppText>
                </AppText>
                <AppText variant="label" style={styles.figure}>
                  {duration}
                </AppText>
              </View>
              <View style={styles.line}>
                <View style={styles.fill}>
                  <ProgressBar progress={durationSec / maxSec} color={color} isCompact />
                </View>
                <AppText
                  variant="caption"
                  color="textSecondary"
                  align="right"
                  style={styles.percent}
                >
                  {`${percent}%`}
                </AppText>
              </View>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing, radii }) => ({
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  badge: { minWidth: 28, alignItems: 'center', paddingVertical: 6, borderRadius: radii.tag },
  badgeText: { fontWeight: '800' },
  fill: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  figure: { fontVariant: ['tabular-nums'] },
  percent: { minWidth: 34, fontVariant: ['tabular-nums'] },
}));
