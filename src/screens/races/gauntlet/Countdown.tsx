import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { useNow } from '../../../hooks/useNow';
import { createThemedStyles } from '../../../theme/createThemedStyles';

const TICK_INTERVAL_MS = 1000;

export function Countdown({ label, targetAt }: { label: string; targetAt: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow(TICK_INTERVAL_MS);
  const remainingSec = Math.max(0, Math.ceil((Date.parse(targetAt) - now.getTime()) / 1000));
  const parts = [
    { unit: t('races.gauntlet.units.days'), value: Math.floor(remainingSec / secondsInDay) },
    {
      unit: t('races.gauntlet.units.hours'),
      value: Math.floor((remainingSec % secondsInDay) / secondsInHour),
    },
    {
      unit: t('races.gauntlet.units.minutes'),
      value: Math.floor((remainingSec % secondsInHour) / secondsInMinute),
    },
    { unit: t('races.gauntlet.units.seconds'), value: remainingSec % secondsInMinute },
  ];
  // Without the seconds, so that a screen reader can finish the sentence.
  const spokenParts = parts.slice(0, -1).map(({ value, unit }) => `${value} ${unit}`);
  return (
    <View
      accessible
      role="timer"
      aria-label={`${label} ${spokenParts.join(', ')}`}
      style={styles.countdown}
    >
      <AppText variant="overline" color="primaryText" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.parts}>
        {parts.map(({ unit, value }) => (
          <View key={unit} style={styles.part}>
            <AppText variant="figure">{String(value).padStart(2, '0')}</AppText>
            <AppText variant="caption" color="textSecondary">
              {unit}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  countdown: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  label: { flexGrow: 1 },
  parts: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-between' },
  part: { minWidth: 38, alignItems: 'center' },
}));
